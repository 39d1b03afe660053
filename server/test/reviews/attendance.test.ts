// Who turned up: what people can say of it, and how it is settled when the window closes.
import { endOf, HOUR_MS, reviewsCloseAt, type Activity } from '@nearby/core';
import { expect, test } from 'vitest';
import { sweep } from '../../src/features/reviews/sweep';
import { succeeded, testServer, type Person } from '../support';
import { inboxOf, outcome } from '../support/scene';
import { answer, gather, meet, profileOf, rating, setStatus, signUpMany } from './support';

const server = await testServer();
const four = async () => (await signUpMany(server, 4)) as [Person, Person, Person, Person];
const say = (...batch: Parameters<typeof answer>) => succeeded(answer(...batch));

function close(activity: Activity) {
  server.clock.set(reviewsCloseAt(activity));
  return server.runChores();
}

async function recordOf(person: Person) {
  const { activitiesAttended: came, activitiesMissed: missed } = await profileOf(person);
  const told = (await inboxOf(person)).filter(({ type }) => type === 'reviewSummary');
  return [`${came} of ${came + missed}`, ...told.map(({ message }) => message)];
}

const ABSENT = 'You were counted as absent, which does not change your trust score.';

test('it is settled when the window closes, and only those with news are told', async () => {
  const [host, guest, noShow, quiet] = await four();
  const activity = await meet(server, host, [guest, noShow, quiet]);
  await say(host, activity, { reviews: [rating(guest)], absent: [noShow.id], notMet: [quiet.id] });
  await say(quiet, activity, { reviews: [rating(guest, 1)] });

  server.clock.set(reviewsCloseAt(activity).getTime() - 1);
  await server.runChores();
  expect(await recordOf(noShow)).toEqual(['1 of 1']);
  await close(activity);
  await close(activity);

  expect(await Promise.all([host, guest, noShow, quiet].map(recordOf))).toEqual([
    ['1 of 1'],
    ['1 of 1', '2 people reviewed you.'],
    ['0 of 1', ABSENT],
    ['1 of 1'],
  ]);
  expect(await profileOf(noShow)).toMatchObject({ trustScore: 50 });
  // As on a second server whose clock is behind.
  server.clock.advance(-1000);
  expect(await outcome(answer(noShow, activity, { went: true }))).toBe('409 reviews_closed');
});

test('one mark neither outweighs a person’s own word nor silences them; two outweigh it', async () => {
  const [host, witness, second, honest] = await four();
  const activity = await meet(server, host, [witness, second, honest]);
  await say(host, activity, { went: true, absent: [witness.id] });
  await say(witness, activity, { reviews: [rating(second)], absent: [host.id] });
  await say(second, activity, { went: true, absent: [host.id] });
  await say(honest, activity, { went: false });
  await close(activity);

  expect(await Promise.all([host, witness, honest].map(recordOf))).toEqual([
    ['0 of 1', ABSENT],
    ['1 of 1'],
    ['0 of 1', ABSENT],
  ]);
  expect(await profileOf(host)).toMatchObject({ activitiesHosted: 0 });
});

test('a mark gives way to stars, to "did not meet" and to "I did not go"', async () => {
  const [host, rated, unmet, away] = await four();
  const activity = await meet(server, host, [rated, unmet, away]);
  await say(host, activity, { absent: [rated.id, unmet.id] });
  await say(away, activity, { absent: [unmet.id] });

  const sheet = await say(host, activity, { reviews: [rating(rated)], notMet: [unmet.id] });
  await say(away, activity, { went: false });
  await close(activity);

  expect(sheet.items).toMatchObject([{ stars: 5, mark: null }, { mark: 'notMet' }, { mark: null }]);
  expect(await recordOf(unmet)).toEqual(['1 of 1']);
});

test('a mark sent twice counts once, and outlives its author’s account', async () => {
  const [host, marker, insistent, silent] = await four();
  const activity = await meet(server, host, [marker, insistent, silent]);
  await say(insistent, activity, { went: true });
  const marking = () => say(marker, activity, { absent: [insistent.id, silent.id] });
  await Promise.all([marking(), marking()]);
  await succeeded(marker.delete('/me'));
  await close(activity);

  expect(await recordOf(insistent)).toEqual(['1 of 1']);
  expect(await recordOf(silent)).toEqual(['0 of 1', ABSENT]);
  const named = server.db.selectFrom('marks').selectAll().where('markerId', '=', marker.id);
  expect(await named.execute()).toEqual([]);
});

test.each([
  [{ placeName: 'Elsewhere' }, 24, '1 of 1'],
  [{ durationMin: 60 }, 1, '1 of 1'],
  [{ placeName: 'Elsewhere' }, 25, '0 of 1'],
  [{ description: 'Bring water' }, 1, '0 of 1'],
])('after the edit %j, %i hours ahead, a no-show has %s', async (edit, hours, record) => {
  const [host, guest] = await four();
  const activity = await server.publish(host, { startAt: server.clock.in(48 * HOUR_MS) });
  await succeeded(guest.post(`/activities/${activity.id}/join`));
  server.clock.advance((48 - hours) * HOUR_MS);
  await succeeded(host.patch(`/activities/${activity.id}`, edit));
  server.clock.set(endOf(activity));
  await say(host, activity, { absent: [guest.id] });
  await close(activity);

  expect((await recordOf(guest))[0]).toBe(record);
});

test('nobody misses an activity that nobody joined, or that was hidden', async () => {
  const [loner, host, guest] = await four();
  const alone = await gather(server, loner, []);
  const hidden = await meet(server, host, [guest]);
  expect(await profileOf(loner)).toMatchObject({ activitiesAttended: 0, activitiesHosted: 0 });
  await server.runChores();
  await say(loner, alone, { went: false });
  await say(host, hidden, { absent: [guest.id] });
  await setStatus(server, hidden, 'hidden');
  await close(hidden);

  expect([await recordOf(loner), await recordOf(guest)]).toEqual([['0 of 0'], ['1 of 1']]);
});

test('a settling that fails leaves all its work for the next', async () => {
  const [host, guest] = await four();
  const activity = await meet(server, host, [guest]);
  await server.runChores();
  await say(guest, activity, { went: false });
  server.clock.set(reviewsCloseAt(activity));
  const inbox = {
    ...server.context.inbox,
    send: () => Promise.reject(new Error('The inbox is down')),
  };

  await expect(sweep({ ...server.context, inbox })).rejects.toThrow('The inbox is down');
  await Promise.all([sweep(server.context), sweep(server.context)]);

  expect(await recordOf(guest)).toEqual(['0 of 1', ABSENT]);
});

test('a refused mark names its cause and saves nothing', async () => {
  const [host, guest, other, outsider] = await four();
  const activity = await meet(server, host, [guest, other]);
  const sheet = () => succeeded(host.get(`/activities/${activity.id}/reviews`));
  const before = await sheet();
  const reviews = [rating(guest)];

  for (const [bad, cause] of [
    [{ absent: [other.id, host.id] }, /yourself/],
    [{ absent: [other.id, outsider.id] }, /took part/],
    [{ absent: [guest.id] }, /both rate and mark/],
    [{ absent: [other.id], notMet: [other.id] }, /two marks/],
    [{ went: false }, /someone who went/],
  ] as const) {
    const { status, body } = await answer(host, activity, { reviews, done: true, ...bad });
    expect([status, body.error.message]).toEqual([400, expect.stringMatching(cause)]);
  }
  expect(await sheet()).toEqual(before);

  await say(host, activity, { reviews });
  expect(await outcome(answer(host, activity, { went: false }))).toBe('400 did_not_go');
  expect(await outcome(answer(host, activity, { absent: [guest.id] }))).toBe(
    '409 already_reviewed',
  );
});
