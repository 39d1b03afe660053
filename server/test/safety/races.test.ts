// A deletion or a suspension against everything that the person can be doing at that moment.
import { DAY_MS, HOUR_MS } from '@nearby/core';
import { describe, expect, test } from 'vitest';
import { succeeded, testServer, type Client, type Person } from '../support';
import { inboxTypes, outcome, scene } from '../support/scene';
import { newModerator, report } from './support';

const server = await testServer();
const { db, clock } = server;
const moderator = await newModerator(server);

type Call = () => ReturnType<Client['get']>;

const ENDINGS: Record<string, (person: Person) => Promise<Call>> = {
  deletion: async (person) => () => person.delete('/me'),
  async suspension(person) {
    const open = await moderator.openCase(person);
    return () => moderator.decide(open, 'suspend');
  },
};

/** Starts all at once, with `end` at another position in each round. Nothing may answer 5xx. */
async function race(round: number, end: Call, others: Call[]) {
  const started = others.slice(0, round).map((call) => call());
  const ending = succeeded(end());
  const answers = await Promise.all([...started, ...others.slice(round).map((call) => call())]);
  await ending;
  expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
  return answers;
}

describe.each(Object.entries(ENDINGS))('a %s', (name, prepare) => {
  const rounds = test.each([0, 1, 3]);

  rounds('leaves no spot, activity or token behind (%i)', async (round) => {
    const { path, read, host } = await scene(server);
    const person = await server.signUp();
    await succeeded(server.nobody.post('/auth/phone', { phone: person.phone }));
    await race(round, await prepare(person), [
      () => person.post(`${path}/join`),
      () => person.post('/activities', server.activityBody()),
      () => server.nobody.post('/auth/verify', { phone: person.phone, code: '123456' }),
    ]);

    expect(await read()).toMatchObject({ joinedCount: 1, participants: [{ id: host.id }] });
    const hosted = db.selectFrom('activities').select('id').where('hostId', '=', person.id);
    expect(await hosted.where('status', '=', 'published').execute()).toEqual([]);
    const sessions = db.selectFrom('sessions').selectAll().where('userId', '=', person.id);
    expect(await sessions.where('revokedAt', 'is', null).execute()).toEqual([]);
  });

  rounds('of a host tells exactly those who got in (%i)', async (round) => {
    const { path, host } = await scene(server);
    const guests = [await server.signUp(), await server.signUp(), await server.signUp()];
    const joins = guests.map((guest) => () => guest.post(`${path}/join`));
    const answers = await race(round, await prepare(host), joins);
    for (const [at, guest] of guests.entries()) {
      expect(await inboxTypes(guest)).toEqual(answers[at].status === 200 ? ['cancelled'] : []);
    }
  });

  rounds('keeps scores in step with reviews (%i)', async (round) => {
    const { path, host, guests } = await scene(server, { guests: 2 });
    const [person, other] = guests;
    clock.advance(DAY_MS + 2 * HOUR_MS);
    const review =
      (by: Person, { id }: Person) =>
      () =>
        by.post(`${path}/reviews`, { reviews: [{ revieweeId: id, stars: 5, tags: [] }] });
    const [given] = await race(round, await prepare(person), [
      review(person, host),
      review(other, person),
      review(other, host),
    ]);

    const count = given.status === 200 ? 2 : 1;
    expect((await host.get('/me')).body).toMatchObject({
      ratingCount: count,
      trustScore: 50 + 3 * count,
    });
    const signed = db.selectFrom('reviews').select('id').where('reviewerId', '=', person.id);
    expect(await signed.execute()).toHaveLength(name === 'deletion' ? 0 : count - 1);
  });
});

test.each([0, 1, 2])(
  'a block or report that beats a deletion follows the number (%i)',
  async (round) => {
    const [person, other] = [await server.signUp(), await server.signUp()];
    const [blocked, reported] = await race(round, await ENDINGS.deletion(person), [
      () => other.post('/blocks', { userId: person.id }),
      () => report(other, person),
    ]);
    const back = await server.signUp({ phone: person.phone });
    expect((await back.get(`/users/${other.id}`)).status).toBe(blocked.status === 204 ? 404 : 200);
    expect(await moderator.reportsOn(back)).toHaveLength(reported.status === 204 ? 1 : 0);
  },
);

test.each([0, 1])('a suspension catches a number that is just coming back (%i)', async (round) => {
  const person = await server.signUp();
  const suspend = await ENDINGS.suspension(person);
  await succeeded(person.delete('/me'));
  const { phone } = person;
  await succeeded(server.nobody.post('/auth/phone', { phone }));
  const [{ status, body }] = await race(round, suspend, [
    () => server.nobody.post('/auth/verify', { phone, code: '123456' }),
  ]);
  const asNewcomer = server.nobody.get('/me', { authorization: `Bearer ${body.token}` });
  expect([`${status}, then ${await outcome(asNewcomer)}`]).toEqual([
    expect.stringMatching(/^(200, then 401 suspended|403, then 401 unauthorized)$/),
  ]);
});
