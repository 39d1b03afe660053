// No one person decides a score: not by meeting again, not around a block, not with a new account.
import { DAY_MS, endOf } from '@nearby/core';
import { expect, test } from 'vitest';
import { succeeded, testServer, type Person } from '../support';
import { idsOf, inboxTypes, outcome } from '../support/scene';
import { answer, gather, meet, profileOf, rating, review, signUpMany } from './support';

const server = await testServer();
const three = async () => (await signUpMany(server, 3)) as [Person, Person, Person];

/** Resolves to how the host was listed before the review. */
async function meetAndRate(author: Person, host: Person, stars: number, tags?: string[]) {
  const activity = await meet(server, host, [author]);
  const { items } = await succeeded(author.get(`/activities/${activity.id}/reviews`));
  await succeeded(review(author, activity, rating(host, stars, tags)));
  return items[0];
}

async function returnAfter(days: number, person: Person) {
  await succeeded(person.delete('/me'));
  server.clock.advance(days * DAY_MS);
  await server.runChores();
  return server.signUp({ phone: person.phone });
}

test('after meeting again, new stars replace the old, whose row is kept', async () => {
  const [host, author] = await three();
  expect(await meetAndRate(author, host, 5, ['fun'])).toMatchObject({ earlier: null });
  const earlier = { stars: 5, createdAt: server.clock.in(0) };
  expect(await meetAndRate(author, host, 1)).toMatchObject({ reviewed: false, earlier });
  await meetAndRate(author, host, 2);

  expect(await profileOf(host)).toMatchObject({
    trustScore: 45,
    ratingAvg: 2,
    ratingCount: 1,
    reviewerCount: 1,
    reviewedActivityCount: 1,
    starCounts: { 1: 0, 2: 1, 3: 0, 4: 0, 5: 0 },
    tagCounts: { fun: 0 },
  });
  const rows = server.db.selectFrom('reviews').select('id').where('revieweeId', '=', host.id);
  expect(await rows.execute()).toHaveLength(3);
});

test('someone who joined after being blocked neither sees, rates nor marks the blocker', async () => {
  const [host, blocker, follower] = await three();
  const activity = await gather(server, host, [blocker]);
  const path = `/activities/${activity.id}`;
  await succeeded(blocker.post('/blocks', { userId: follower.id }));
  server.clock.advance(1000);
  await succeeded(follower.post(`${path}/join`));
  server.clock.set(endOf(activity));

  expect(idsOf((await succeeded(follower.get(`${path}/reviews`))).items)).toEqual([host.id]);
  expect((await succeeded(follower.get(path))).viewer.reviewsPending).toBe(1);
  for (const batch of [{ reviews: [rating(blocker, 1)] }, { absent: [blocker.id] }]) {
    expect(await outcome(answer(follower, activity, batch))).toBe('400 reviewee_not_participant');
  }
  expect(await outcome(review(blocker, activity, rating(follower, 1)))).toBe('200');

  await succeeded(host.delete('/me'));
  await server.runChores();
  expect(await inboxTypes(follower)).not.toContain('reviewPrompt');
});

test('a low score follows the number, and its reviewers still count once', async () => {
  const [host, critic, fan] = await three();
  await meetAndRate(critic, host, 1);
  await meetAndRate(fan, host, 4, ['fun']);

  const again = await returnAfter(1, await returnAfter(1, host));
  const evidence = { reviewerCount: 2, reviewedActivityCount: 2, tagCounts: { fun: 1 } };
  expect(await profileOf(again)).toMatchObject({ trustScore: 48, ...evidence });

  expect(await meetAndRate(critic, again, 3)).toMatchObject({ earlier: null });
  expect(await profileOf(again)).toMatchObject({ trustScore: 53, ...evidence });
});

test.each([
  [1, 364, 45],
  [1, 366, 50],
  [5, 1, 50],
])('with %i stars, a number that returns after %i days has %i', async (stars, days, trustScore) => {
  const [host, author] = await three();
  await meetAndRate(author, host, stars);
  expect(await profileOf(await returnAfter(days, host))).toMatchObject({ trustScore });
});

test('for 30 days after a deletion, the number can only say whether it went', async () => {
  const [host, author] = await three();
  await meetAndRate(author, host, 1);
  const pausedUntil = server.clock.in(30 * DAY_MS);
  const again = await returnAfter(25, author);
  const activity = await meet(server, host, [again]);

  for (const batch of [{ reviews: [rating(host, 1)] }, { absent: [host.id] }]) {
    expect(await outcome(answer(again, activity, batch))).toBe('403 reviews_paused');
  }
  expect((await answer(again, activity, { went: true })).body).toMatchObject({ pausedUntil });
  expect(await profileOf(host)).toMatchObject({ trustScore: 45 });

  server.clock.set(pausedUntil);
  expect((await review(again, activity, rating(host))).body).toMatchObject({ pausedUntil: null });
});
