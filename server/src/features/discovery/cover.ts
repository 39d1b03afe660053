// Which geohash cells a search reads. Each precision here has an index.
import { cellsTouching, type Point } from '@nearby/core';

export interface Cover {
  precision: 0 | 3 | 4;
  cells: readonly string[];
}

export const WHOLE_WORLD: Cover = { precision: 0, cells: [''] };

/**
 * Fine cells hold less that lies outside the circle, but every cell has a cost: a scan of its own
 * when merged, a probe when sorted. A circle beyond `widestKm` touches too many at any latitude.
 */
const FINE_LIMITS = {
  merged: { mostCells: 4, widestKm: 20 },
  sorted: { mostCells: 24, widestKm: 50 },
};

export function coverCircle(centre: Point, radiusKm: number, use: keyof typeof FINE_LIMITS): Cover {
  const { mostCells, widestKm } = FINE_LIMITS[use];
  if (radiusKm <= widestKm) {
    const cells = cellsTouching(centre, radiusKm, 4);
    if (cells.length <= mostCells) return { precision: 4, cells };
  }
  return { precision: 3, cells: cellsTouching(centre, radiusKm, 3) };
}
