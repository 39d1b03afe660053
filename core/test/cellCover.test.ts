import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boxReach, cellsTouching, geohash, haversineKm } from '../src';
import { destination } from './support/destination';

const within = (min: number, max: number) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);

const centres = fc.record({
  lat: fc.oneof(within(-90, 90), within(88, 90), within(-90, -88), fc.constantFrom(0, 45, 90, -90)),
  lon: fc.oneof(within(-180, 180), within(179, 180), fc.constantFrom(-180, 0, 180)),
});

test.each([
  [57.64911, 10.40744, 'u4pru'],
  [42.605, -5.603, 'ezs42'],
  [90, 180, 'zzzzz'],
  [-90, -180, '00000'],
])('the geohash of %d, %d is %s', (lat, lon, hash) => {
  expect(geohash({ lat, lon }, 5)).toBe(hash);
});

test('every point of a circle lies in one of its cells, and no cell is listed twice', () => {
  const property = fc.property(
    centres,
    within(5, 100),
    fc.constantFrom(3, 4),
    (centre, radiusKm, precision) => {
      const cells = cellsTouching(centre, radiusKm, precision);
      const distinct = new Set(cells);
      const missed = [];
      for (let bearing = 0; bearing < 360; bearing += 3) {
        for (const share of [0.3, 0.7, 1]) {
          const point = destination(centre, radiusKm * share, bearing);
          if (!distinct.has(geohash(point, precision))) missed.push(point);
        }
      }
      expect({ missed, count: distinct.size }).toEqual({ missed: [], count: cells.length });
    },
  );
  fc.assert(property, { seed: 3, numRuns: 400 });
});

test('every point of a circle lies in its box, which is no wider than it must be', () => {
  const property = fc.property(centres, within(0, 5000), (centre, radiusKm) => {
    const reach = boxReach(centre, radiusKm);
    const edge = Array.from({ length: 120 }, (_, step) => destination(centre, radiusKm, step * 3));
    const outside = edge.filter(({ lat, lon }) => {
      const across = Math.abs(lon - centre.lon);
      return Math.abs(lat - centre.lat) > reach.lat || Math.min(across, 360 - across) > reach.lon;
    });
    expect(outside).toEqual([]);
  });
  fc.assert(property, { seed: 4, numRuns: 400 });
  expect(boxReach({ lat: 60, lon: 0 }, 111.195)).toEqual({
    lat: expect.closeTo(1, 3),
    lon: expect.closeTo(2, 2),
  });
});

test('a corner cell that the circle does not reach is left out', () => {
  const centre = { lat: 0.2, lon: 0.2 };
  expect(haversineKm(centre, { lat: 0, lon: 0 })).toBeCloseTo(31.45, 2);
  expect(cellsTouching(centre, 31, 3).sort()).toEqual(['ebp', 'kpb', 's00']);
  expect(cellsTouching(centre, 32, 3).sort()).toEqual(['7zz', 'ebp', 'kpb', 's00']);
});
