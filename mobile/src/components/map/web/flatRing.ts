// Outlines drawn for a globe jump from 180 to -180, which on a flat map is a stripe round the world.
import { wrapLon } from '../geometry';

type Ring = number[][];

/** The same ring with unbroken longitudes, which may then run past ±180. */
export function flatRing(ring: Ring): Ring {
  let previous = ring[0]?.[0] ?? 0;
  const start = previous;
  const points = ring.map(([lon = 0, lat = 0]): [number, number] => {
    previous += wrapLon(lon - previous);
    return [previous, lat];
  });
  // Antarctica's coast ends a full turn from its start, and closes through the pole.
  if (Math.abs(previous - start) > 180) points.push([previous, -90], [start, -90]);

  const middle = points.reduce((sum, [lon]) => sum + lon, 0) / points.length;
  const shift = wrapLon(middle) - middle;
  return points.map(([lon, lat]) => [lon + shift, lat]);
}
