// What a public profile shows, and to whom.
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { succeeded, testServer, type Person } from '../support';
import { answer, erase, gather, meet, refusalOf, setStatus } from './support';

const server = await testServer();

test('a new person has 50 and no reviews, and nothing private is shown', async () => {
  const [person, viewer] = [await server.signUp({ displayName: 'Mei' }), await server.signUp()];

  expect(await succeeded(viewer.get(`/users/${person.id}`))).toEqual({
    id: person.id,
    displayName: 'Mei',
    photoUrl: null,
    ageGroup: '25-34',
    languages: ['en'],
    phoneVerified: true,
    trustScore: 50,
    ratingAvg: 0,
    ratingCount: 0,
    reviewerCount: 0,
    positiveCount: 0,
    negativeCount: 0,
    tagCounts: { friendly: 0, punctual: 0, fun: 0, trustworthy: 0, helpful: 0, respectful: 0 },
    activitiesAttended: 0,
    activitiesHosted: 0,
    activitiesMissed: 0,
    reviewedActivityCount: 0,
    starCounts: { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 },
    memberSince: '2027-01',
    meetings: [],
    meetingCount: 0,
  });
  expect((await server.nobody.get(`/users/${person.id}`)).status).toBe(401);
});

test('blocked, blocking, suspended, deleted and unfinished accounts read as nobody', async () => {
  const signUp = () => server.signUp();
  const [viewer, blocked, blocker] = await Promise.all([signUp(), signUp(), signUp()]);
  const [suspended, gone, unfinished] = await Promise.all([signUp(), signUp(), server.signIn()]);
  await succeeded(viewer.post('/blocks', { userId: blocked.id }));
  await succeeded(blocker.post('/blocks', { userId: viewer.id }));
  await server.db
    .updateTable('users')
    .set({ status: 'suspended' })
    .where('id', '=', suspended.id)
    .execute();
  await erase(server, gone);

  const nobody = await viewer.get(`/users/${randomUUID()}`);
  expect(refusalOf(nobody)).toBe('404 not_found');
  for (const { id } of [blocked, blocker, suspended, gone, unfinished]) {
    expect(await viewer.get(`/users/${id}`)).toMatchObject({ status: 404, body: nobody.body });
  }
});

test('only the two of them see where they met, the latest three first', async () => {
  const [host, guest, stranger] = [
    await server.signUp(),
    await server.signUp(),
    await server.signUp(),
  ];
  const meetings = [];
  for (let count = 0; count < 4; count += 1) {
    const { id, title, startAt, timezone } = await meet(server, host, [guest]);
    meetings.unshift({ activityId: id, title, startAt, timezone });
  }
  await setStatus(server, await meet(server, host, [guest]), 'hidden');
  await setStatus(server, await meet(server, host, [guest]), 'cancelled');
  const missed = await meet(server, host, [guest]);
  await succeeded(answer(guest, missed, { went: false }));
  await succeeded(answer(host, missed, { notMet: [guest.id] }));
  await gather(server, host, [guest]);
  const read = (viewer: Person, { id }: Person) => succeeded(viewer.get(`/users/${id}`));

  const met = { meetings: meetings.slice(0, 3), meetingCount: 4 };
  expect([await read(guest, host), await read(host, guest)]).toMatchObject([met, met]);
  const never = { meetings: [], meetingCount: 0 };
  expect([await read(stranger, host), await read(host, host)]).toMatchObject([never, never]);
});
