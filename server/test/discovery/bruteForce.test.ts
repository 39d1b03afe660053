import { CATEGORIES, haversineKm, HOUR_MS, MINUTE_MS } from '@nearby/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { destination } from '../../../core/test/support/destination';
import { succeeded, testServer } from '../support';
import { clearActivities, everyPage, idsOf, plant, searchPath } from './support';

const server = await testServer();
const [host, viewer] = [await server.signUp(), await server.signUp()];

const upTo = (max: number) =>
  fc.noBias(fc.integer({ min: 0, max: max * 1000 })).map((n) => n / 1000);
const categories = CATEGORIES.slice(0, 3);

const venues = fc.record({ km: fc.oneof(upTo(12), upTo(50), upTo(140)), bearing: upTo(360) });
const events = fc.record({
  id: fc.noBias(fc.uuid()),
  hours: fc.integer({ min: 1, max: 6 }),
  category: fc.constantFrom(...categories),
});

const searches = fc.record({
  offset: fc.record({ km: fc.oneof(fc.constant(0), upTo(8), upTo(40)), bearing: upTo(360) }),
  radiusKm: fc.oneof(
    fc.constantFrom(5, 25, 100),
    upTo(95).map((km) => 5 + km),
  ),
  sort: fc.constantFrom('soonest', 'nearest'),
  category: fc.subarray(categories),
  // Distance order is found one way within a short window, and another way in a long one or none.
  windowHours: fc.constantFrom(undefined, 4, 4, 500),
  limit: fc.integer({ min: 7, max: 100 }),
});

/** Activities share venues and times, so that both orders have ties. */
async function scatterAround(region: { lat: number; lon: number }, count: number, startMs: number) {
  await clearActivities(server);
  const points = fc.sample(venues, { seed: 1, numRuns: count * 0.75 });
  const list = fc.sample(events, { seed: 2, numRuns: count }).map(({ hours, ...event }, index) => {
    const { km, bearing } = points[index % points.length]!;
    const startAt = new Date(startMs + hours * HOUR_MS);
    return { ...event, ...destination(region, km, bearing), startAt };
  });
  return plant(server, host.id, list);
}

test.each([
  ['the equator and the prime meridian', 0, 0, 200],
  ['Berlin', 52.52, 13.405, 200],
  ['78°N', 78.22, 15.65, 200],
  ['the North Pole', 90, 0, 200],
  ['just off the South Pole', -89.8, 120, 200],
  ['the 180th meridian', -16.8, 180, 200],
  // Past 500 matches, the closest is found another way.
  ['a crowded 180th meridian', 65, -180, 1200],
])('around %s, Nearby equals brute-force haversine', async (_, lat, lon, count) => {
  const startMs = server.clock.now().getTime() + 1000 * HOUR_MS;
  const all = await scatterAround({ lat, lon }, count, startMs);
  let compared = 0;

  const property = fc.asyncProperty(
    searches,
    async ({ offset, category, windowHours, ...query }) => {
      // Keeps the viewer within the requests allowed in a minute.
      server.clock.advance(MINUTE_MS);
      const centre = destination({ lat, lon }, offset.km, offset.bearing);
      const endMs = windowHours ? startMs + 4 * HOUR_MS : Infinity;
      const matching = all
        .filter(({ startAt }) => startAt.getTime() < endMs)
        .filter((activity) => category.length === 0 || category.includes(activity.category))
        .map((activity) => ({ ...activity, km: haversineKm(centre, activity) }));
      const key = query.sort === 'nearest' ? 'km' : 'startAt';
      const expected = matching
        .filter(({ km }) => km <= query.radiusKm)
        .sort((a, b) => Number(a[key]) - Number(b[key]) || (a.id < b.id ? -1 : 1));

      const window = windowHours && {
        from: new Date(endMs - windowHours * HOUR_MS).toISOString(),
        to: new Date(endMs).toISOString(),
      };
      const search = { ...query, ...centre, ...window, category: category.join() };
      expect(idsOf(await everyPage(viewer, search))).toEqual(idsOf(expected));
      const closest = await succeeded(viewer.get(searchPath(search, '/activities/closest')));
      expect(closest.distanceKm).toBeCloseTo(Math.min(...matching.map(({ km }) => km)), 2);
      compared += expected.length;
    },
  );

  await fc.assert(property, { seed: 3, numRuns: 25 });
  expect(compared).toBeGreaterThan(500);
});

test.each([5, 25, 100])('the edge of %i km is exact to a centimetre', async (radiusKm) => {
  await clearActivities(server);
  const centre = { lat: 60.17, lon: 24.94 };
  const ring = (km: number) =>
    Array.from({ length: 24 }, (_, step) => destination(centre, km, step * 15));
  const inside = await plant(server, host.id, ring(radiusKm - 0.00001));
  await plant(server, host.id, ring(radiusKm + 0.00001));
  for (const sort of ['soonest', 'nearest']) {
    const found = await everyPage(viewer, { ...centre, radiusKm, sort });
    expect(idsOf(found).sort()).toEqual(idsOf(inside).sort());
  }
});
