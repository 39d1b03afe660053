// Which geohash cells a search reads. Each precision here has an index.
import { cellsTouching, type Point } from '@nearby/core';

export interface Cover {
  precision: 0 | 3 | 4;
  cells: readonly string[];
}

export const WHOLE_WORLD: Cover = { precision: 0, cells: [''] };

/** A wider circle touches too many fine cells at any latitude. */
const WIDEST_FINE_KM = 50;

/** Fine cells hold less that lies outside the circle, but every cell has a cost of its own. */
export function coverCircle(centre: Point, radiusKm: number, mostFineCells: number): Cover {
  if (radiusKm <= WIDEST_FINE_KM) {
    const cells = cellsTouching(centre, radiusKm, 4);
    if (cells.length <= mostFineCells) return { precision: 4, cells };
  }
  return { precision: 3, cells: cellsTouching(centre, radiusKm, 3) };
}
