import {
  AGE_GROUPS,
  ageGroupOn,
  GENDERS,
  HOUR_MS,
  joinRefusal,
  RESTRICTABLE_GENDERS,
  utcDate,
  VIEWER_STATES,
} from '@nearby/core';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { BERLIN, PROFILE, succeeded, testServer } from '../support';
import {
  clearActivities,
  everyPage,
  idsOf,
  plant,
  searchPath,
  takePart,
  titlesFound,
} from './support';

const server = await testServer();
const [host, other, viewer] = [await server.signUp(), await server.signUp(), await server.signUp()];
beforeEach(() => clearActivities(server));

const now = server.clock.now();
const block = (blockerId: string, blockedId: string) =>
  server.db.insertInto('blocks').values({ blockerId, blockedId, createdAt: now }).execute();

/** More than a page of them, all sooner and nearer than the two that stay visible. */
async function plantCrowd(hostId: string) {
  const stays = { title: 'Stays', lat: 52.6, startAt: new Date(server.clock.in(48 * HOUR_MS)) };
  await plant(server, host.id, [stays, stays]);
  return plant(server, hostId, Array(130).fill({ title: 'Crowd' }));
}

describe.each([BERLIN, { ...BERLIN, sort: 'nearest' }, { scope: 'global' }])(
  'searching %o',
  (search) => {
    const titles = () => titlesFound(viewer, { ...search, limit: 1 });

    test.each([
      ['the viewer blocked', () => block(viewer.id, other.id)],
      ['blocked the viewer', () => block(other.id, viewer.id)],
    ])('leaves out a host who %s, but not what the viewer has joined', async (_, makeBlock) => {
      const [joined, left] = await plantCrowd(other.id);
      await makeBlock();
      expect(await titles()).toEqual(['Stays', 'Stays']);
      await takePart(server, viewer.id, joined!.id);
      await takePart(server, viewer.id, left!.id, 'left');
      expect(await titles()).toEqual(['Crowd', 'Stays', 'Stays']);
      expect(await everyPage(host, { ...search, limit: 100 })).toHaveLength(132);
    });

    test('leaves out a suspended host', async () => {
      const { id } = await server.signUp();
      await plantCrowd(id);
      await server.db
        .updateTable('users')
        .set({ status: 'suspended' })
        .where('id', '=', id)
        .execute();
      expect(await titles()).toEqual(['Stays', 'Stays']);
    });

    test('leaves out what is hidden, cancelled or started, even for those who joined', async () => {
      const all = await plant(server, host.id, [
        { status: 'hidden' },
        { status: 'cancelled' },
        { startAt: new Date(server.clock.in(-HOUR_MS)) },
        { startAt: now },
        { startAt: new Date(server.clock.in(1)), title: 'About to start' },
      ]);
      for (const { id } of all) await takePart(server, viewer.id, id);
      expect(await titles()).toEqual(['About to start']);
      const fromThePast = { ...search, from: '2020-01-01T00:00:00Z' };
      expect(await titlesFound(viewer, fromThePast)).toEqual(['About to start']);
    });
  },
);

test('the closest activity is never one that the viewer cannot see', async () => {
  await plantCrowd(other.id);
  await block(other.id, viewer.id);
  const { distanceKm } = await succeeded(viewer.get(searchPath(BERLIN, '/activities/closest')));
  expect(distanceKm).toBeCloseTo(8.9, 1);
});

test('"only ones I can join" keeps exactly those that Join would accept, or that I wait for', async () => {
  const sometimes = <Value>(values: Value[]) => fc.oneof(fc.constant([]), fc.subarray(values));
  const languages = ['en', 'es', 'de'];
  const situations = fc.record({
    state: fc.constantFrom(...VIEWER_STATES),
    joinedCount: fc.constantFrom(2, 3, 4),
    ageGroups: sometimes(AGE_GROUPS),
    genders: sometimes(RESTRICTABLE_GENDERS),
    languages: sometimes(languages),
  });
  const drawn = fc.sample(situations, { seed: 4, numRuns: 150 });
  const planted = await plant(
    server,
    host.id,
    drawn.map(({ state, ...fields }) => fields),
  );
  const all = planted.map((row, index) => ({
    ...row,
    ...drawn[index]!,
    status: 'published' as const,
  }));
  for (const { id, state } of all)
    if (state !== 'none') await takePart(server, viewer.id, id, state);

  const profiles = fc.record({
    birthDate: fc.constantFrom(
      '2002-01-07',
      '2002-01-06',
      '1990-05-01',
      '1975-05-01',
      '1950-05-01',
    ),
    gender: fc.constantFrom(...GENDERS),
    languages: fc.subarray(languages, { minLength: 1 }),
  });
  const awaited = idsOf(all.filter(({ state }) => state === 'waiting'));
  const refusals = new Set<string | undefined>();
  const property = fc.asyncProperty(
    profiles,
    fc.constantFrom('soonest', 'nearest'),
    async (profile, sort) => {
      await succeeded(viewer.put('/me', { ...PROFILE, ...profile }));
      const traits = { ...profile, ageGroup: ageGroupOn(profile.birthDate, utcDate(now)) };
      const verdicts = all
        .map((row) => ({
          id: row.id,
          refusal: joinRefusal(row, { ...traits, state: row.state }, now),
        }))
        .sort((a, b) => (a.id < b.id ? -1 : 1));
      for (const { refusal } of verdicts) refusals.add(refusal?.code);

      const cards = await everyPage(viewer, { ...BERLIN, sort, limit: 100 });
      expect(cards.map((card) => ({ id: card.id, refusal: card.viewer.joinRefusal }))).toEqual(
        verdicts,
      );
      const joinable = await everyPage(viewer, { ...BERLIN, sort, joinable: true });
      const kept = verdicts.filter(({ id, refusal }) => !refusal || awaited.includes(id));
      expect(idsOf(joinable)).toEqual(idsOf(kept));
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 20 });
  expect(refusals).toEqual(new Set([undefined, 'removed', 'restricted', 'full']));
});
