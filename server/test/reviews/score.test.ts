// The saved totals equal the formula, whatever the order and however many reviews arrive at once.
import { endOf, REVIEW_TAGS, type Activity } from '@nearby/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Database } from '../../src/platform/db/database';
import { submitReviews } from '../../src/features/reviews/reviewService';
import { succeeded, testServer, type Person } from '../support';
import { countingStatements } from './countingStatements';
import { expectedTotals, gather, meet, profileOf, rating, review, signUpMany } from './support';

const server = await testServer();

const PEOPLE = 6;
const ACTIVITIES = 4;
/** The first is mostly praised and the second mostly faulted, so that both clamps are reached. */
const STARS_FOR = [
  fc.constantFrom(4, 5, 5, 4, 5, 5, 4, 5, 5, 3),
  fc.constantFrom(1, 2, 1, 2, 1, 5),
];

const batches = Array.from({ length: PEOPLE * ACTIVITIES }, (_, index) => {
  const author = index % PEOPLE;
  const subjects = [...Array(PEOPLE).keys()].filter((subject) => subject !== author);
  const reviews = subjects.map((subject) =>
    fc.record({
      subject: fc.constant(subject),
      stars: STARS_FOR[subject] ?? fc.integer({ min: 1, max: 5 }),
      tags: fc.shuffledSubarray(REVIEW_TAGS, { maxLength: 4 }),
    }),
  );
  return fc.record({
    author: fc.constant(author),
    activity: fc.constant(Math.floor(index / PEOPLE)),
    reviews: fc
      .tuple(...reviews)
      .chain((all) => fc.shuffledSubarray(all, { minLength: all.length })),
    split: fc.integer({ min: 1, max: PEOPLE - 1 }),
  });
});

const scenes = fc.record({
  sent: fc
    .tuple(...batches)
    .chain((all) => fc.shuffledSubarray(all, { minLength: all.length - 2 })),
  atOnce: fc.constantFrom(1, 6, 48),
});

test('random reviews, in any order and in parallel, add up to the formula', async () => {
  const scores = new Set<number>();
  const property = fc.asyncProperty(scenes, async ({ sent, atOnce }) => {
    const people = await signUpMany(server, PEOPLE);
    const activities: Activity[] = [];
    for (const host of people.slice(0, ACTIVITIES)) {
      activities.push(
        await gather(
          server,
          host,
          people.filter((guest) => guest !== host),
        ),
      );
    }
    server.clock.set(endOf(activities[0]!));

    const queue = sent
      .flatMap(({ reviews, split, ...batch }) => [
        { ...batch, reviews: reviews.slice(0, split) },
        { ...batch, reviews: reviews.slice(split) },
      ])
      .filter(({ reviews }) => reviews.length > 0);
    const sendAll = async () => {
      for (let next = queue.pop(); next; next = queue.pop()) {
        const ratings = next.reviews.map((one) =>
          rating(people[one.subject]!, one.stars, one.tags),
        );
        await succeeded(review(people[next.author]!, activities[next.activity]!, ...ratings));
      }
    };
    await Promise.all([server.runChores(), ...Array.from({ length: atOnce }, sendAll)]);

    for (const [index, person] of people.entries()) {
      const received = sent.flatMap(({ author, reviews }) =>
        reviews
          .filter(({ subject }) => subject === index)
          .map((one) => ({ ...one, author: `${author}` })),
      );
      const profile = await profileOf(person);
      expect(profile).toMatchObject({
        ...expectedTotals(received),
        activitiesAttended: ACTIVITIES,
      });
      scores.add(profile.trustScore);
    }
  });

  await fc.assert(property, { seed: 5, numRuns: 5, endOnFailure: true });
  expect([...scores]).toEqual(expect.arrayContaining([0, 100]));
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
      const reviews = others.map(({ id }) => ({ revieweeId: id, stars: 4, tags: [] }));
      const reviewing = { activityId: activity.id, reviewerId: author.id };
      return submitReviews({ ...server.context, database }, reviewing, reviews);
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
    const reviews = subjects.map(({ id }) => ({ revieweeId: id, stars: 5, tags: [] }));
    const sheet = await submitReviews(
      context,
      { activityId: activity.id, reviewerId: author.id },
      reviews,
    );
    expect(sheet.items.filter(({ reviewed }) => reviewed)).toHaveLength(subjects.length);
    return count();
  }

  expect([await statementsFor(host, guests), await statementsFor(guests[0]!, [host])]).toEqual([
    6, 6,
  ]);
});
