// Every filter at once, against brute force that shares no code with the search.
import { haversineKm, HOUR_MS, LIMITS, matchesSearch, MINUTE_MS, TIMES_OF_DAY } from '@nearby/core';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { destination } from '../../../core/test/support/destination';
import { BERLIN, succeeded, testServer } from '../support';
import { clearActivities, everyPage, idsOf, plant, searchPath, titlesFound } from './support';

const server = await testServer();
const [host, rareHost, viewer] = [
  await server.signUp(),
  await server.signUp(),
  await server.signUp(),
];
const ask = (route: string, query: object) =>
  succeeded(viewer.get(searchPath(query, `/activities/${route}`)));

/** Every so many activities have each word, so that some fill a page by walking and others cannot. */
const WORDS = {
  Everyone: 1.1,
  'beginner’s': 3,
  Pádel: 12,
  paddling: 30,
  ボードゲーム会: 25,
  Origami: 300,
};

/** What is typed, and the words of which each typed word must find one. */
const TYPED: [string, string[][]][] = [
  ['', []],
  ['every', [['Everyone']]],
  ['PADEL', [['Pádel']]],
  ['pa', [['Pádel', 'paddling']]],
  ['beginners, pad', [['beginner’s'], ['Pádel', 'paddling']]],
  ['ゲーム everyone', [['ボードゲーム会'], ['Everyone']]],
  ['ーム会ボ', [[]]],
  ['origami', [['Origami']]],
  ['origami every begin', [['Origami'], ['Everyone'], ['beginner’s']]],
  ['paddling every', [['paddling'], ['Everyone']]],
  ['adel', [[]]],
];

/** Minutes east of UTC, all year. */
const ZONES = { UTC: 0, 'Asia/Kathmandu': 345, 'Etc/GMT+12': -720, 'Pacific/Kiritimati': 840 };

const REGION = { lat: -16.8, lon: 179.95 };
const whole = (max: number) => fc.noBias(fc.integer({ min: 0, max }));

async function scatter(startMs: number) {
  const drawn = fc.record({
    km: whole(40),
    bearing: whole(35),
    hours: whole(24 * 5),
    timezone: fc.constantFrom(...Object.keys(ZONES)),
    category: fc.constantFrom('sports', 'gaming'),
    genders: fc.constantFrom([], [], ['woman'], ['man'], ['woman', 'non_binary']),
  });
  const list = fc
    .sample(drawn, { seed: 1, numRuns: 800 })
    .map(({ km, bearing, hours, ...fields }, n) => ({
      ...fields,
      ...destination(REGION, km + 0.5, bearing * 10),
      title: 'Meeting',
      description: Object.entries(WORDS)
        .flatMap(([word, every]) => (n % every < 1 ? word : []))
        .join(' '),
      // With days between on which nothing is on.
      startAt: new Date(startMs + (hours + (hours > 60 ? 900 : 0)) * HOUR_MS),
      hostId: (n % 50 === 0 ? rareHost : host).id,
    }));
  return (await plant(server, host.id, list)).map((row) => {
    const wall = new Date(+row.startAt + ZONES[row.timezone] * MINUTE_MS);
    const hour = wall.getUTCHours();
    return {
      ...row,
      day: wall.toISOString().slice(0, 10),
      part: hour >= 5 && hour < 12 ? 'morning' : hour >= 12 && hour < 17 ? 'afternoon' : 'evening',
    };
  });
}

test('pages, the count, the map, the closest and the offline filter all equal brute force', async () => {
  const startMs = +server.clock.now() + 100 * HOUR_MS;
  const all = await scatter(startMs);
  const saved = await everyPage(viewer, { scope: 'global', limit: 100 });
  const centre = destination(REGION, 1.3, 77);
  const seldom = <Value>(value: fc.Arbitrary<Value>) =>
    fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, value);
  const instants = whole(70).map((hours) => new Date(startMs + hours * HOUR_MS).toISOString());
  const days = fc.oneof(
    { arbitrary: instants.map((instant) => instant.slice(0, 10)), weight: 5 },
    fc.constantFrom('0000-01-01', '9999-12-31'),
  );
  const searches = fc.record({
    scope: fc.constantFrom('nearby', 'nearby', 'global'),
    radiusKm: fc.constantFrom(10, 25, 100),
    sort: fc.constantFrom('soonest', 'nearest'),
    timeOfDay: fc.subarray(TIMES_OF_DAY),
    category: seldom(fc.constant(['sports'])),
    ownGender: seldom(fc.boolean()),
    hostId: seldom(fc.constantFrom(undefined, rareHost.id)),
    from: seldom(instants),
    to: seldom(instants),
    date: seldom(fc.uniqueArray(days, { minLength: 1, maxLength: 2 })),
  });
  let compared = 0;

  const property = fc.asyncProperty(
    fc.constantFrom(...TYPED),
    searches,
    async ([q, wanted], filters) => {
      // Keeps the viewer within the requests allowed in a minute.
      server.clock.advance(MINUTE_MS / 4);
      const { scope, radiusKm, sort, timeOfDay, category, ownGender, hostId, from, to } = filters;
      const anywhere = all
        .filter((a) => wanted.every((words) => words.some((word) => a.description.includes(word))))
        .filter((a) => !timeOfDay?.length || timeOfDay.includes(a.part))
        .filter(
          (a) => (!category || category.includes(a.category)) && (!hostId || a.hostId === hostId),
        )
        .filter((a) => !filters.date || filters.date.includes(a.day))
        .filter((a) => !ownGender || a.genders.join() === 'woman')
        .filter((a) => (!from || a.startAt >= new Date(from)) && (!to || a.startAt < new Date(to)))
        .map((a) => ({ ...a, km: haversineKm(centre, a) }));
      const by = (key: 'km' | 'startAt') =>
        idsOf(
          anywhere
            .filter(({ km }) => scope === 'global' || km <= radiusKm)
            .sort((a, b) => +a[key] - +b[key] || (a.id < b.id ? -1 : 1)),
        );
      const soonest = by('startAt');

      const search = { ...filters, ...centre, q };
      const limit = Math.min(100, 1 + Math.floor(soonest.length / 3));
      const expected = scope === 'nearby' && sort === 'nearest' ? by('km') : soonest;
      expect(idsOf(await everyPage(viewer, { ...search, limit }))).toEqual(expected);
      expect(await ask('count', search)).toEqual({ count: soonest.length, hasMore: false });
      expect(idsOf((await ask('map', search)).items)).toEqual(soonest);
      const { distanceKm } = await ask('closest', search);
      expect(distanceKm ?? Infinity).toBeCloseTo(Math.min(...anywhere.map(({ km }) => km)), 2);
      const seeker = { gender: 'woman', now: server.clock.now() } as const;
      expect(idsOf(saved.filter((card) => matchesSearch(card, search, seeker)))).toEqual(soonest);
      compared += soonest.length;
    },
  );

  // Each way of searching with a word that outlasts the longest walk.
  const examples = [{ scope: 'global' }, { sort: 'soonest' }, { sort: 'nearest' }].map((way) => [
    TYPED[1],
    { scope: 'nearby', radiusKm: 100, ...way },
  ]);
  await fc.assert(property, { seed: 2, numRuns: 70, examples });
  expect(compared).toBeGreaterThan(3000);
});

test('what is typed is text, and an edit is searchable at once', async () => {
  await clearActivities(server);
  const title = `Rock 'n' roll 100% 🎸`;
  const { id } = await server.publish(host, { title, description: '한'.repeat(1000) });
  const found = (q: string, more = {}) => titlesFound(viewer, { ...BERLIN, q, ...more });
  for (const q of [
    "rock 'n'",
    '"roll"',
    '100%',
    '🎸',
    'roll:* & !rock',
    '\\',
    '%',
    '한'.repeat(80),
  ]) {
    expect(await found(q), q).toEqual([title]);
  }
  for (const q of [
    'r_ck',
    'r%k',
    '🎻',
    "'; drop table users; --",
    'rock | jazz',
    'ﷺ'.repeat(80),
    '\0x',
  ]) {
    expect(await found(q), q).toEqual([]);
  }
  const tooLong = await viewer.get(searchPath({ ...BERLIN, q: 'a'.repeat(81) }));
  expect(tooLong.body.error.fields).toEqual({ q: 'The search can have at most 80 characters.' });

  await succeeded(
    host.patch(`/activities/${id}`, { title: 'Jazz', startAt: '2027-07-01T15:00:00Z' }),
  );
  expect([await found('rock'), await found('jazz', { timeOfDay: 'evening' })]).toEqual([
    [],
    ['Jazz'],
  ]);
  await succeeded(host.patch(`/activities/${id}`, { lat: 51.5, lon: -0.1 }));
  expect(await titlesFound(viewer, { q: 'jazz', scope: 'global', timeOfDay: 'afternoon' })).toEqual(
    ['Jazz'],
  );
});

test('the count and the map say when they stop short, and leave out a blocked host', async () => {
  await clearActivities(server);
  await plant(server, rareHost.id, [{}]);
  for (let planted = 0; planted < LIMITS.mapPins; planted += 1000) {
    await plant(server, host.id, Array(1000).fill({}));
  }
  await sql`analyze activities`.execute(server.db);
  expect(await ask('count', BERLIN)).toEqual({ count: LIMITS.counted, hasMore: true });
  expect(await ask('map', BERLIN)).toMatchObject({
    items: { length: LIMITS.mapPins },
    hasMore: true,
  });

  await succeeded(rareHost.post('/blocks', { userId: viewer.id }));
  const { items, hasMore } = await ask('map', BERLIN);
  expect([items.length, hasMore]).toEqual([LIMITS.mapPins, false]);
  expect(items[0]).toEqual({
    id: expect.any(String),
    title: expect.any(String),
    category: 'outdoors',
    ...BERLIN,
  });
  expect(await ask('count', { hostId: rareHost.id })).toEqual({ count: 0, hasMore: false });
});
