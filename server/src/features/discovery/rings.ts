// The widening rings that a search in distance order reads, and the box around each.
import { boxReach, EARTH_RADIUS_KM, unitChord, type Point } from '@nearby/core';

export interface Rings {
  /** From the centre outwards, as PostgreSQL writes a box. They may reach past longitude 180. */
  boxes: string[];
  /** Where each ring but the last one ends. That one ends with the search. */
  chords: number[];
  isAcrossMeridian: boolean;
}

/** More rings cost more probes where little is on; wider ones, more sorting in a crowd. */
const WIDENING = 3;
const SMALLEST_KM = 0.8;

/** Rings that earlier pages have used up, as far as `seenChord`, are left out. */
export function ringsAround(centre: Point, radiusKm: number, seenChord = 0): Rings {
  const smallestKm = Math.max(SMALLEST_KM, seenChord * EARTH_RADIUS_KM);
  const inner: number[] = [];
  for (let km = radiusKm / WIDENING; km > smallestKm; km /= WIDENING) inner.unshift(km);

  const boxes = [...inner, radiusKm].map((km) => {
    const { lat, lon } = boxReach(centre, km);
    return `${centre.lon - lon},${centre.lat - lat},${centre.lon + lon},${centre.lat + lat}`;
  });
  const isAcrossMeridian = Math.abs(centre.lon) + boxReach(centre, radiusKm).lon > 180;
  return { boxes, chords: inner.map(unitChord), isAcrossMeridian };
}
