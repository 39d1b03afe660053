// The saved totals equal the formula, whatever the order and however many reviews arrive at once.
import { endOf, REVIEW_TAGS, reviewsCloseAt, type Activity } from '@nearby/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Database } from '../../src/platform/db/database';
import { submitReviews } from '../../src/features/reviews/reviewService';
import { testServer, type Person } from '../support';
import { toPublicUser } from '../../src/model/accounts/publicUser';
import { idsOf } from '../support/scene';
import { countingStatements } from './countingStatements';
import { answer, expectedTotals, gather, meet, profileOf, rating, signUpMany } from './support';

const server = await testServer();

const PEOPLE = 6;
const ACTIVITIES = 4;

const anyone = fc.nat(PEOPLE - 1);
const verdict = fc.oneof(
  { weight: 3, arbitrary: fc.integer({ min: 1, max: 5 }) },
  { weight: 2, arbitrary: fc.constantFrom('absent', 'absent', 'notMet') },
);
/** `others` are counted on from `by`, so nobody names themselves. */
const step = fc.record({
  kind: fc.constantFrom(...Array(20).fill('review'), 'stayed home', 'block', 'block', 'delete'),
  by: anyone,
  at: fc.nat(ACTIVITIES - 1),
  others: fc.uniqueArray(
    fc.record({
      offset: fc.integer({ min: 1, max: PEOPLE - 1 }),
      verdict,
      tags: fc.shuffledSubarray(REVIEW_TAGS, { maxLength: 4 }),
    }),
    { minLength: 1, maxLength: 3, selector: ({ offset }) => offset },
  ),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** Resolves to how many reviews the server said that it saved. */
async function take({ kind, by, at, others }: Step, people: Person[], activities: Activity[]) {
  const [author, activity] = [people[by]!, activities[at]!];
  const named = others.map((other) => ({ ...other, id: people[(by + other.offset) % PEOPLE]!.id }));
  const marked = (mark: string) => idsOf(named.filter(({ verdict }) => verdict === mark));
  const reviews = named.flatMap(({ id, verdict, tags }) =>
    typeof verdict === 'number' ? rating({ id }, verdict, tags) : [],
  );
  const calls: Record<string, () => ReturnType<Person['get']>> = {
    review: () =>
      answer(author, activity, { reviews, absent: marked('absent'), notMet: marked('notMet') }),
    'stayed home': () => answer(author, activity, { went: false }),
    block: () => author.post('/blocks', { userId: named[0]!.id }),
    delete: () => author.delete('/me'),
  };
  const { status } = await calls[kind]!();
  expect(status).toBeLessThan(500);
  if (kind === 'delete' && status < 300) people.push(await server.signUp({ phone: author.phone }));
  return kind === 'review' && status === 200 ? reviews.length : 0;
}

async function rowsOf(activities: Activity[]) {
  const { db } = server;
  const ids = idsOf(activities);
  return {
    reviews: await db.selectFrom('reviews').selectAll().where('activityId', 'in', ids).execute(),
    marks: await db.selectFrom('marks').selectAll().where('activityId', 'in', ids).execute(),
    seats: await db
      .selectFrom('participations')
      .selectAll()
      .where('activityId', 'in', ids)
      .execute(),
  };
}

function missedBy(userId: string, { reviews, marks, seats }: Awaited<ReturnType<typeof rowsOf>>) {
  const absences = marks.filter(({ markedId, mark }) => markedId === userId && mark === 'absent');
  const ratings = reviews.filter(({ revieweeId }) => revieweeId === userId);
  return seats.filter(({ userId: owner, activityId, went }) => {
    const [against = 0, rated = 0] = [absences, ratings].map(
      (rows) => rows.filter((row) => row.activityId === activityId).length,
    );
    return owner === userId && (went === false || (against > rated && (against > 1 || !went)));
  }).length;
}

test('after random reviews, marks, blocks and deletions at once, totals equal their rows', async () => {
  const seen = { replaced: 0, authorless: 0, inherited: 0, missed: 0 };
  const steps = fc.noBias(fc.array(step, { minLength: 70, maxLength: 70 }));
  const property = fc.asyncProperty(steps, fc.constantFrom(4, 16), async (drawn, atOnce) => {
    const people = await signUpMany(server, PEOPLE);
    const activities: Activity[] = [];
    for (const host of people.slice(0, ACTIVITIES)) {
      const guests = people.filter((guest) => guest !== host);
      activities.push(await gather(server, host, guests));
    }
    server.clock.set(endOf(activities[0]!));

    const [queue, accepted] = [[...drawn], [] as number[]];
    async function takeAll() {
      for (let next = queue.pop(); next; next = queue.pop()) {
        accepted.push(await take(next, people, activities));
      }
    }
    await Promise.all([server.runChores(), ...Array.from({ length: atOnce }, takeAll)]);
    server.clock.set(reviewsCloseAt(activities[0]!));
    await server.runChores();

    const rows = await rowsOf(activities);
    const { reviews } = rows;
    expect(reviews).toHaveLength(accepted.reduce((sum, count) => sum + count));
    const phoneOf = (id: string | null) => people.find((person) => person.id === id)?.phone;
    const pairs = (some: typeof reviews) =>
      some
        .flatMap((row) => (row.reviewerId ? row.reviewerId + phoneOf(row.revieweeId) : []))
        .sort();
    // Exactly one review of each pair counts, so no reviewer accounts for more than +3 or −5.
    expect(pairs(reviews.filter((row) => row.countsFor))).toEqual([...new Set(pairs(reviews))]);

    const users = server.db.selectFrom('users').selectAll().where('id', 'in', idsOf(people));
    for (const user of await users.execute()) {
      const stored = toPublicUser(
        { ...user, createdAt: user.createdAt.toISOString() },
        server.clock.now(),
      );
      const standing = reviews.filter(({ countsFor }) => countsFor === user.id);
      expect(stored).toMatchObject(expectedTotals(standing));
      if (user.status === 'deleted') continue;
      const missed = missedBy(user.id, rows);
      const joined = rows.seats.filter(({ userId }) => userId === user.id).length;
      expect([stored.activitiesAttended, stored.activitiesMissed]).toEqual([
        joined - missed,
        missed,
      ]);
      seen.missed += missed;
      seen.inherited += standing.filter(({ revieweeId }) => revieweeId !== user.id).length;
      seen.authorless += standing.filter(({ reviewerId }) => !reviewerId).length;
    }
    seen.replaced += reviews.filter(({ countsFor }) => !countsFor).length;
  });

  await fc.assert(property, { seed: 5, numRuns: 4, endOnFailure: true });
  expect(Object.values(seen)).not.toContain(0);
});

const batchOf = (subjects: Person[]) => ({
  reviews: subjects.map(({ id }) => ({ revieweeId: id, stars: 4, tags: [] })),
  absent: [],
  notMet: [],
  done: true,
});

test('people who all review each other at once never deadlock, so nothing is retried', async () => {
  const people = await signUpMany(server, 8);
  const activity = await meet(server, people[0]!, people.slice(1));
  let attempts = 0;
  const { database: real } = server.context;
  const database: Database = {
    ...real,
    transact: (work) =>
      real.transact((tx) => {
        attempts += 1;
        return work(tx);
      }),
  };

  await Promise.all(
    people.map((author, index) => {
      const others = [...people.slice(index + 1), ...people.slice(0, index)];
      const reviewing = { activityId: activity.id, reviewerId: author.id };
      return submitReviews({ ...server.context, database }, reviewing, batchOf(others));
    }),
  );

  expect(attempts).toBe(8);
  for (const person of people) expect(await profileOf(person)).toMatchObject({ trustScore: 71 });
});

test('49 reviews take as many statements as one', async () => {
  const [host, ...guests] = (await signUpMany(server, 50)) as [Person, ...Person[]];
  const activity = await meet(server, host, guests);
  async function statementsFor(author: Person, subjects: Person[]) {
    const { context, count } = countingStatements(server.context);
    const sheet = await submitReviews(
      context,
      { activityId: activity.id, reviewerId: author.id },
      batchOf(subjects),
    );
    expect(sheet.items.filter(({ reviewed }) => reviewed)).toHaveLength(subjects.length);
    return count();
  }

  expect(await statementsFor(host, guests)).toBe(await statementsFor(guests[0]!, [host]));
});
