import { CATEGORIES, DAY_MS, REPEATS } from '@nearby/core';
import { expect, test } from 'vitest';
import { renewDemo } from '../../src/app/demo/renewDemo';
import { everyPage } from '../discovery/support';
import { BERLIN, testServer } from '../support';

const server = await testServer();
const town = { ...BERLIN, placeName: 'Berlin', address: 'Berlin', timezone: 'Europe/Berlin' };

// Hundreds of writes are slow on the embedded database, where the browser test runs the demo.
test('the demo fills its fortnight once, and again weeks later without a suspended host', async () => {
  const viewer = await server.signUp();
  const seededAt = server.clock.now();
  async function renewed() {
    await renewDemo(server.context, town, seededAt);
    return everyPage(viewer, { ...BERLIN, limit: 100 });
  }
  const first = await renewed();
  expect(first.length).toBeGreaterThan(140);
  expect(new Set(first.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
  expect(first.filter((card) => !card.hostMeetsRestrictions).map(({ title }) => title)).toEqual([]);
  expect(new Set(first.map(({ repeat }) => repeat))).toEqual(new Set([null, ...REPEATS]));
  expect(first.some(({ approval, joinedCount }) => approval && joinedCount > 1)).toBe(true);
  expect(await renewed()).toEqual(first);

  await server.db
    .updateTable('users')
    .set({ status: 'suspended' })
    .where('displayName', '=', 'Max')
    .execute();
  server.clock.advance(20 * DAY_MS);
  const later = (await renewed()).map(({ title, startAt }) => title + startAt);
  expect(later.length).toBeGreaterThan(135);
  expect(new Set(later).size).toBe(later.length);
});
