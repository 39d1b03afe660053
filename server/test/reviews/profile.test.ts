// What a public profile shows, and to whom.
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { succeeded, testServer } from '../support';
import { erase, refusalOf } from './support';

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
