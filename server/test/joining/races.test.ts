// Spots under parallel requests, and when an account goes away at the same moment.
import { HOUR_MS } from '@nearby/core';
import fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import type { Tx } from '../../src/platform/db/database';
import { holdActivity } from '../../src/model/roster/heldActivity';
import { releaseFutureSpots } from '../../src/model/roster/releaseSpots';
import { onPostgres, testServer, type Person } from '../support';
import { inboxTypes, outcome, scene, signUpMany, tally } from '../support/scene';

const server = await testServer();
const { context, db } = server;
const crowd: Person[] = [];
while (crowd.length < 200) crowd.push(...(await signUpMany(server, 20)));

async function countsOf(activityId: string) {
  const { rows } = await sql<{ spots: number; counted: number; joined: number; waiting: number }>`
    select spots, joined_count as counted, count(*) filter (where state = 'joined') as joined,
      count(*) filter (where state = 'waiting') as waiting
    from activities join participations on activity_id = id
    where id = ${activityId} group by id`.execute(db);
  return rows[0];
}

async function suspend(tx: Tx, userId: string) {
  await releaseFutureSpots(context, tx, userId);
  await tx.db.updateTable('users').set({ status: 'suspended' }).where('id', '=', userId).execute();
}

test.each([
  [200, 10],
  [10, 1],
])('%i parallel joins for %i free spots admit exactly that many', async (people, free) => {
  const { path, activity } = await scene(server, { spots: free + 1 });
  const joins = crowd.slice(0, people).map((person) => person.post(`${path}/join`));
  expect(await tally(joins)).toEqual({ 200: free, '409 full': people - free });
  expect(await countsOf(activity.id)).toMatchObject({ counted: free + 1, joined: free + 1 });
});

test('one person’s parallel taps take one spot', async () => {
  const { path, activity } = await scene(server);
  expect(await tally([1, 2, 3, 4].map(() => crowd[0].post(`${path}/join`)))).toEqual({ 200: 4 });
  expect(await countsOf(activity.id)).toMatchObject({ counted: 2, joined: 2 });
});

test('of lowering the spots and a join that needs one, only one succeeds', async () => {
  for (let round = 0; round < 4; round++) {
    const { path, host } = await scene(server, { spots: 5 });
    for (const guest of crowd.slice(0, 2)) await guest.post(`${path}/join`);
    const racers = [() => host.patch(path, { spots: 3 }), () => crowd[2].post(`${path}/join`)];
    const results = await Promise.all(
      (round % 2 ? racers.reverse() : racers).map((race) => race()),
    );
    expect(results.map(({ status }) => status).sort()).toEqual([200, 409]);
  }
});

test('any interleaving keeps the count true, within the spots, and nobody waiting by a free spot', () => {
  const action = fc.constantFrom(
    'POST join',
    'POST join',
    'POST leave',
    'POST waitlist',
    'POST waitlist',
    'DELETE waitlist',
  );
  const burst = fc.array(fc.tuple(fc.nat(5), action), { minLength: 3, maxLength: 8 });
  const bursts = fc.array(burst, { minLength: 6, maxLength: 6 });
  return fc.assert(
    fc.asyncProperty(fc.integer({ min: 2, max: 4 }), bursts, async (spots, steps) => {
      const { path, activity } = await scene(server, { spots });
      for (const step of steps) {
        const answers = await Promise.all(
          step.map(([who, what]) => {
            const [method, name] = what.split(' ');
            return crowd[who].request(method, `${path}/${name}`);
          }),
        );
        for (const { status } of answers) expect([200, 409]).toContain(status);
        const { counted, joined, waiting } = await countsOf(activity.id);
        expect(counted).toBe(joined);
        expect(joined).toBeLessThanOrEqual(spots);
        if (waiting > 0) expect(joined).toBe(spots);
      }
    }),
    { seed: 2027, numRuns: 8 },
  );
});

test('joins, requests, admissions, leaves and edits in any order never overbook', async () => {
  const people = crowd.slice(20, 26);
  const person = fc.constantFrom(...people);
  type Step = (host: Person, path: string) => ReturnType<Person['post']>;
  const guestCall = fc.tuple(person, fc.constantFrom('join', 'join', 'waitlist', 'leave')).map(
    ([guest, call]): Step =>
      (_, path) =>
        guest.post(`${path}/${call}`),
  );
  const admission = person.map(
    ({ id }): Step =>
      (host, path) =>
        host.post(`${path}/participants/${id}`),
  );
  const startAt = fc.constantFrom(1, 24).map((hours) => server.clock.in(hours * HOUR_MS));
  const edit = fc
    .record(
      { spots: fc.integer({ min: 2, max: 4 }), approval: fc.boolean(), startAt },
      { requiredKeys: [] },
    )
    .map(
      (fields): Step =>
        (host, path) =>
          host.patch(path, fields),
    );
  const burst = fc.array(fc.oneof(guestCall, guestCall, admission, admission, edit), {
    minLength: 6,
    maxLength: 8,
  });

  const seen = new Set<string>();
  await fc.assert(
    fc.asyncProperty(fc.array(burst, { minLength: 6, maxLength: 6 }), async (bursts) => {
      const { path, host, activity } = await scene(server, { spots: 3, approval: true });
      for (const steps of bursts) {
        const answers = await tally(steps.map((step) => step(host, path)));
        for (const answer of Object.keys(answers)) seen.add(answer);
        const { spots, counted, joined } = await countsOf(activity.id);
        expect(counted).toBe(joined);
        expect(joined).toBeLessThanOrEqual(spots);
      }
    }),
    { seed: 2027, numRuns: 8 },
  );
  expect([...seen].filter((answer) => !/^(200|409)/.test(answer))).toEqual([]);
  expect([...seen]).toEqual(expect.arrayContaining(['200', '409 full', '409 not_waiting']));
});

test('letting everyone in at once fills exactly the free spots', async () => {
  const { path, host, activity } = await scene(server, { spots: 3, approval: true });
  const askers = crowd.slice(30, 36);
  for (const person of askers) await person.post(`${path}/join`);
  const admissions = askers.map(({ id }) => host.post(`${path}/participants/${id}`));
  expect(await tally(admissions)).toEqual({ 200: 2, '409 full': 4 });
  expect(await countsOf(activity.id)).toMatchObject({ counted: 3, joined: 3, waiting: 4 });
});

test('releasing a person cancels what they host, frees their spots and keeps the past', async () => {
  const past = await scene(server, { guests: 1 });
  const [person] = past.guests;
  server.clock.set(past.activity.startAt);
  const joined = await scene(server, { spots: 2 });
  const awaited = await scene(server, { spots: 2, guests: 1 });
  const hosted = await server.publish(person);
  const [next, guest] = await signUpMany(server, 2);
  await person.post(`${joined.path}/join`);
  await next.post(`${joined.path}/waitlist`);
  await person.post(`${awaited.path}/waitlist`);
  await guest.post(`/activities/${hosted.id}/join`);

  await context.database.transact((tx) => suspend(tx, person.id));

  expect(await joined.participantIds()).toEqual([joined.host.id, next.id]);
  expect((await awaited.read()).waitlistCount).toBe(0);
  expect((await guest.get(`/activities/${hosted.id}`)).body.status).toBe('cancelled');
  expect(await inboxTypes(guest)).toEqual(['cancelled']);
  expect((await past.read()).joinedCount).toBe(2);
});

// The embedded database runs one transaction at a time, so only PostgreSQL has locks to wait for.
if (onPostgres) {
  describe('a join that waits for a lock', () => {
    const untilSomeoneWaits = () =>
      expect
        .poll(async () => {
          const { rows } = await sql`select from pg_stat_activity
            where datname = current_database() and wait_event_type = 'Lock'`.execute(db);
          return rows.length;
        })
        .toBeGreaterThan(0);

    test('does not slip past a suspension', async () => {
      const { path, activity } = await scene(server);
      const person = await server.signUp();
      const { joining } = await context.database.transact(async (tx) => {
        await suspend(tx, person.id);
        const joining = outcome(person.post(`${path}/join`));
        await untilSomeoneWaits();
        return { joining };
      });
      expect(await joining).toBe('401 suspended');
      expect((await countsOf(activity.id)).joined).toBe(1);
    });

    test('does not slip past the start', async () => {
      const { path, activity } = await scene(server);
      const { joining } = await context.database.transact(async (tx) => {
        await holdActivity(context, tx, activity.id);
        const joining = outcome(crowd[0].post(`${path}/join`));
        await untilSomeoneWaits();
        server.clock.set(activity.startAt);
        return { joining };
      });
      expect(await joining).toBe('409 started');
    });
  });
}
