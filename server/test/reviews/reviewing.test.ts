// Who may review whom and when, and what a review changes.
import { DAY_MS, endOf, HOUR_MS } from '@nearby/core';
import { describe, expect, test } from 'vitest';
import { succeeded, testServer, type Person } from '../support';
import {
  answer,
  erase,
  gather,
  meet,
  profileOf,
  rating,
  refusalOf,
  review,
  setStatus,
  signUpMany,
} from './support';

const server = await testServer();
const four = async () => (await signUpMany(server, 4)) as [Person, Person, Person, Person];

test('five stars with Punctual take a score from 50 to 53 and the count up by one', async () => {
  const [host, guest, other] = await four();
  const activity = await meet(server, host, [guest, other]);
  expect(await profileOf(host)).toMatchObject({ trustScore: 50, tagCounts: { punctual: 0 } });

  const { status, body } = await review(guest, activity, rating(host, 5, ['punctual']));

  expect(status).toBe(200);
  expect(body.items).toMatchObject([
    { id: host.id, isHost: true, reviewed: true, trustScore: 53 },
    { id: other.id, isHost: false, reviewed: false, trustScore: 50 },
  ]);
  expect((await guest.get(`/activities/${activity.id}/reviews`)).body).toEqual(body);
  expect(await profileOf(host)).toMatchObject({
    trustScore: 53,
    ratingAvg: 5,
    ratingCount: 1,
    reviewerCount: 1,
    tagCounts: { punctual: 1, friendly: 0 },
  });
  const detail = await succeeded(guest.get(`/activities/${activity.id}`));
  expect(detail).toMatchObject({ host: { trustScore: 53 }, viewer: { reviewsPending: 1 } });
});

test('the window runs from the end for exactly seven days, with or without a sweep', async () => {
  const [host, first, last, late] = await four();
  const activity = await gather(server, host, [first, last, late]);
  const end = endOf(activity).getTime();
  const attempt = async (at: number, author: Person) => {
    server.clock.set(at);
    const sheet = await author.get(`/activities/${activity.id}/reviews`);
    const result = await review(author, activity, rating(host));
    expect(refusalOf(sheet)).toBe(refusalOf(result));
    return result;
  };

  expect(refusalOf(await attempt(end - 1, first))).toBe('409 not_completed');
  expect((await attempt(end, first)).body.closesAt).toBe(server.clock.in(7 * DAY_MS));
  expect((await attempt(end + 7 * DAY_MS - 1, last)).status).toBe(200);
  expect(refusalOf(await attempt(end + 7 * DAY_MS, late))).toBe('409 reviews_closed');
  expect(await profileOf(host)).toMatchObject({ ratingCount: 2 });
});

test('people who left, were removed or never joined neither review nor are reviewed', async () => {
  const [host, leaver, removed, stranger] = await four();
  const activity = await gather(server, host, [leaver, removed]);
  await succeeded(leaver.post(`/activities/${activity.id}/leave`));
  await succeeded(host.delete(`/activities/${activity.id}/participants/${removed.id}`));
  server.clock.set(endOf(activity));

  for (const person of [leaver, removed, stranger]) {
    expect(refusalOf(await review(person, activity, rating(host)))).toBe('403 not_participant');
    expect(refusalOf(await review(host, activity, rating(person)))).toBe(
      '400 reviewee_not_participant',
    );
  }
  expect((await host.get(`/activities/${activity.id}/reviews`)).body.items).toEqual([]);
});

describe('a review cannot be dodged', () => {
  test('by leaving, removing or cancelling after the end', async () => {
    const [host, guest] = await four();
    const activity = await meet(server, host, [guest]);
    const path = `/activities/${activity.id}`;

    expect((await guest.post(`${path}/leave`)).status).toBe(409);
    expect((await host.delete(`${path}/participants/${guest.id}`)).status).toBe(409);
    expect((await host.post(`${path}/cancel`)).status).toBe(409);
    expect((await review(host, activity, rating(guest, 1))).status).toBe(200);
    expect((await review(guest, activity, rating(host, 1))).status).toBe(200);
  });

  test('by a block, in either direction', async () => {
    const [host, guest] = await four();
    const activity = await meet(server, host, [guest]);
    await succeeded(host.post('/blocks', { userId: guest.id }));

    for (const [author, subject] of [
      [host, guest],
      [guest, host],
    ] as const) {
      const sheet = await succeeded(author.get(`/activities/${activity.id}/reviews`));
      expect(sheet.items).toMatchObject([{ id: subject.id, reviewed: false }]);
      await succeeded(review(author, activity, rating(subject, 2)));
      expect(await profileOf(subject)).toMatchObject({ trustScore: 45 });
    }
  });
});

test('cancelled and hidden activities have no reviews', async () => {
  const [host, guest] = await four();
  const cancelled = await gather(server, host, [guest]);
  await succeeded(host.post(`/activities/${cancelled.id}/cancel`));
  const hidden = await meet(server, host, [guest]);
  await setStatus(server, hidden, 'hidden');

  expect(refusalOf(await review(guest, cancelled, rating(host)))).toBe('409 cancelled');
  expect(refusalOf(await review(guest, hidden, rating(host)))).toBe('404 not_found');
});

test('a deleted account is left out', async () => {
  const [host, guest, gone] = await four();
  const activity = await meet(server, host, [guest, gone]);
  await erase(server, gone);

  const sheet = await succeeded(host.get(`/activities/${activity.id}/reviews`));
  expect(sheet.items).toMatchObject([{ id: guest.id }]);
  expect(refusalOf(await review(host, activity, rating(gone)))).toBe(
    '400 reviewee_not_participant',
  );
});

test('a refused batch names its cause and saves nothing', async () => {
  const [host, guest, other, done] = await four();
  const activity = await meet(server, host, [guest, other, done]);
  await succeeded(review(host, activity, rating(done)));
  const fiveTags = ['friendly', 'punctual', 'fun', 'helpful', 'respectful'];

  for (const [bad, status, cause] of [
    [rating(host), 400, /yourself/],
    [rating(guest, 1), 400, /only one review/],
    [rating(done, 1), 409, /already reviewed Alex/],
    [rating(other, 0), 400, /1 to 5 stars/],
    [rating(other, 6), 400, /1 to 5 stars/],
    [rating(other, 4.5), 400, /1 to 5 stars/],
    [rating(other, 5, fiveTags), 400, /at most 4 tags/],
    [rating(other, 5, ['rude']), 400, /must be one of/],
    [rating({ id: 'nobody' }), 400, /valid id/],
  ] as const) {
    const result = await review(host, activity, rating(guest), bad);
    expect(result).toMatchObject({
      status,
      body: { error: { message: expect.stringMatching(cause) } },
    });
  }
  expect((await review(host, activity)).body.error.message).toMatch(/at least one/);
  expect(await profileOf(guest)).toMatchObject({ ratingCount: 0, trustScore: 50 });
  expect(await profileOf(done)).toMatchObject({ ratingCount: 1, trustScore: 53 });
});

test('a repeated submit is refused and changes nothing, also when the repeats race', async () => {
  const [host, guest] = await four();
  const activity = await meet(server, host, [guest]);
  const submit = () => review(guest, activity, rating(host, 4, ['fun', 'fun']));

  const answers = [...(await Promise.all([submit(), submit(), submit()])), await submit()];

  expect(answers.filter(({ status }) => status !== 200).map(refusalOf)).toEqual(
    Array(3).fill('409 already_reviewed'),
  );
  expect(await profileOf(host)).toMatchObject({ trustScore: 53, tagCounts: { fun: 1 } });
});

test('nothing that the reviewee can read tells who reviewed or marked them', async () => {
  const [host, author, silent] = await four();
  const activity = await meet(server, host, [author, silent]);
  await server.runChores();
  const paths = ['/me', `/users/${host.id}`, `/users/${author.id}`, '/notifications'].concat(
    `/users/${silent.id}`,
    '/me/activities?when=past',
    `/activities/${activity.id}`,
    `/activities/${activity.id}/reviews`,
  );
  const totals =
    /^(trustScore|rating(Avg|Count)|(reviewer|reviewedActivity|positive|negative)Count|(tag|star)Counts)$/;
  const readAllButTotals = async () => {
    const bodies = await Promise.all(paths.map((path) => succeeded(host.get(path))));
    return JSON.stringify(bodies, (key, value) => (totals.test(key) ? undefined : value));
  };

  const before = await readAllButTotals();
  await succeeded(review(author, activity, rating(host, 1, ['fun'])));
  await succeeded(answer(silent, activity, { absent: [host.id], done: true }));

  expect(await readAllButTotals()).toBe(before);
  expect(await profileOf(host)).toMatchObject({ trustScore: 45 });
});

test('finishing early stops the asking, and the rest can still be added', async () => {
  const [host, guest, other] = await four();
  const first = await meet(server, host, [guest, other]);
  const second = await meet(server, host, [guest, other]);
  await server.runChores();
  const waiting = () => succeeded(guest.get('/me/reviews'));
  expect(await waiting()).toEqual({
    activityCount: 2,
    next: { activityId: first.id, title: first.title, closesAt: server.clock.in(142 * HOUR_MS) },
  });
  const otherDevice = await server.connect(guest);

  const sheet = await succeeded(answer(guest, first, { reviews: [rating(host)], done: true }));

  await otherDevice.waitFor('inbox.changed');
  expect(sheet).toMatchObject({ went: true, done: true });
  expect(await waiting()).toMatchObject({ activityCount: 1, next: { activityId: second.id } });
  expect((await guest.get(`/activities/${first.id}`)).body.viewer.reviewsPending).toBe(0);
  expect((await guest.get('/notifications')).body.items).toMatchObject([
    { activityId: second.id, read: false },
    { activityId: first.id, read: true, reviewsCloseAt: sheet.closesAt },
  ]);
  expect((await review(guest, first, rating(other))).status).toBe(200);
  await succeeded(answer(guest, second, { went: false }));
  expect(await waiting()).toEqual({ activityCount: 0, next: null });
});
