import { formatDistance, HOUR_MS } from '@nearby/core';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { BERLIN, succeeded, testServer } from '../support';
import { clearActivities, everyPage, idsOf, plant, searchPath, titlesFound } from './support';

const server = await testServer();
const [host, viewer] = [await server.signUp(), await server.signUp()];
beforeEach(() => clearActivities(server));

const SYDNEY = { lat: -33.87, lon: 151.21 };
const SEARCHES = [BERLIN, { ...BERLIN, sort: 'nearest' }, { scope: 'global' }];
const inHours = (hours: number) => new Date(server.clock.in(hours * HOUR_MS));
const hourly = (length: number) => Array.from({ length }, (_, n) => ({ startAt: inHours(n + 1) }));
const closest = (query: object) =>
  succeeded(viewer.get(searchPath({ ...query }, '/activities/closest')));

test.each([
  [BERLIN, { lat: 52.52, lon: 13.505 }, '6.8 km'],
  [{ lat: -16.8, lon: 179.99 }, { lat: -16.8, lon: -179.99 }, '2.1 km'],
])('from %o, an activity at %o is listed at %s', async (position, place, distance) => {
  await plant(server, host.id, [place]);
  const found = await everyPage(viewer, position);
  expect(found.map(({ distanceKm }) => formatDistance(distanceKm!))).toEqual([distance]);
});

test('a card is the published activity, with nothing private about its host', async () => {
  const { id } = await server.publish(host);
  const [card] = await everyPage(viewer, BERLIN);
  expect(await succeeded(viewer.get(searchPath(BERLIN, `/activities/${id}`)))).toMatchObject(card!);
  expect(card).toMatchObject({ ...server.activityBody(), host: { id: host.id, trustScore: 50 } });
  expect(JSON.stringify(card)).not.toMatch(/1996|woman|\+1201/);
});

test('Global lists everything by start time, with distances only if given a position', async () => {
  await plant(server, host.id, [
    { title: 'Later', startAt: inHours(2) },
    { title: 'Sooner', startAt: inHours(1), ...SYDNEY },
  ]);
  const query = { scope: 'global', sort: 'nearest', limit: 1 };
  expect(await titlesFound(viewer, query)).toEqual(['Sooner', 'Later']);
  const distances = async (position: object) =>
    (await everyPage(viewer, { ...query, ...position })).map(({ distanceKm }) => distanceKm);
  expect(await distances({})).toEqual([undefined, undefined]);
  expect(await distances(BERLIN)).toEqual([expect.closeTo(16_095, -1), 0]);
});

describe.each(SEARCHES)('searching %o', (search) => {
  test('keeps starts at or after `from` and before `to`', async () => {
    const all = await plant(server, host.id, hourly(4));
    const window = { from: inHours(2).toISOString(), to: inHours(4).toISOString(), limit: 1 };
    const found = await everyPage(viewer, { ...search, ...window });
    expect(idsOf(found).sort()).toEqual(idsOf(all.slice(1, 3)).sort());
  });

  test('takes categories in any case and spacing', async () => {
    const list = (['food', 'music', 'tech'] as const).map((name) => ({
      category: name,
      title: name,
    }));
    await plant(server, host.id, list);
    const found = await titlesFound(viewer, { ...search, category: ' Food, TECH,' });
    expect(found.sort()).toEqual(['food', 'tech']);
  });

  test('neither skips nor repeats when activities go or start between pages', async () => {
    const all = await plant(server, host.id, hourly(8));
    const { items, nextCursor } = await succeeded(viewer.get(searchPath({ ...search, limit: 2 })));
    await server.db.deleteFrom('activities').where('id', '=', items[1].id).execute();
    server.clock.advance(3 * HOUR_MS);
    const rest = await succeeded(viewer.get(searchPath({ ...search, cursor: nextCursor })));
    const unseen = idsOf(all.slice(3)).filter((id) => !idsOf(items).includes(id));
    expect(idsOf(rest.items).sort()).toEqual(unseen.sort());
  });

  test('costs two statements, the session and the page, whatever its size', async () => {
    await plant(server, host.id, hourly(100));
    const prepared = vi.spyOn(server.context.database, 'prepared');
    expect(await everyPage(viewer, { ...search, limit: 100 })).toHaveLength(100);
    expect(prepared).toHaveBeenCalledTimes(2);
    prepared.mockRestore();
  });
});

test('a damaged cursor, or one from another search, is refused', async () => {
  await plant(server, host.id, hourly(2));
  const { nextCursor: cursor } = await succeeded(viewer.get(searchPath({ ...BERLIN, limit: 1 })));
  const [key, ...rest] = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  for (const change of [
    { cursor: 'nonsense' },
    { cursor: cursor.slice(0, -4) },
    { cursor: Buffer.from(JSON.stringify([key + 1, ...rest])).toString('base64url') },
    { sort: 'nearest' },
    { scope: 'global' },
    { radiusKm: 50 },
    { lat: 52.6 },
    { category: 'food' },
    { joinable: true },
  ]) {
    const { status, body } = await viewer.get(searchPath({ ...BERLIN, cursor, ...change }));
    expect([status, Object.keys(body.error.fields)]).toEqual([400, ['cursor']]);
  }
});

test.each([
  ['/activities', 'lat'],
  ['/activities?lat=52', 'lat'],
  ['/activities?lat=91&lon=0', 'lat'],
  ['/activities?lat=0&lon=', 'lon'],
  ['/activities?lat=0&lon=0&radiusKm=4.9', 'radiusKm'],
  ['/activities?lat=0&lon=0&radiusKm=101', 'radiusKm'],
  ['/activities?scope=global&category=knitting', 'category'],
  ['/activities?scope=global&limit=101', 'limit'],
  ['/activities?scope=global&from=tomorrow', 'from'],
  ['/activities/closest?scope=global', 'lat'],
])('%s is refused, naming %s', async (path, field) => {
  const { status, body } = await viewer.get(path);
  expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
});

test('a position a hair from zero is searched as zero', async () => {
  await plant(server, host.id, [{ lat: 0, lon: 0 }]);
  expect(await everyPage(viewer, { lat: 5e-324, lon: 1e-310 })).toMatchObject([{ distanceKm: 0 }]);
});

test('searching needs an account', async () => {
  expect((await server.nobody.get('/activities?scope=global')).status).toBe(401);
});

test.each([1, 600])(
  'the closest of %i matches is found on the far side of the earth',
  async (count) => {
    expect(await closest(BERLIN)).toEqual({ distanceKm: null });
    await plant(server, host.id, [{ category: 'food' }]);
    const southwards = (_: unknown, step: number) => ({
      ...SYDNEY,
      lat: SYDNEY.lat - ((step * 173) % 600) / 100,
    });
    await plant(server, host.id, Array.from({ length: count }, southwards));
    expect(await closest({ ...BERLIN, category: 'outdoors' })).toEqual({
      distanceKm: expect.closeTo(16_095, -1),
    });
    expect(await closest({ ...BERLIN, category: 'music' })).toEqual({ distanceKm: null });
  },
);
