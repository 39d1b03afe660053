// Joining, leaving and the waitlist, one request at a time.
import { HOUR_MS } from '@nearby/core';
import { describe, expect, test } from 'vitest';
import { PROFILE, testServer } from '../support';
import { inboxOf, inboxTypes, outcome, scene } from '../support/scene';

const server = await testServer();
const { clock } = server;

describe('joining', () => {
  test('takes one spot however often it is sent, even once the activity is full', async () => {
    const { path, host, participantIds } = await scene(server, { spots: 2 });
    const guest = await server.signUp({ displayName: 'Noor' });
    for (let tap = 0; tap < 2; tap++) {
      expect(await guest.post(`${path}/join`)).toMatchObject({
        status: 200,
        body: { joinedCount: 2, viewer: { state: 'joined', joinRefusal: null } },
      });
    }
    expect(await participantIds()).toEqual([host.id, guest.id]);
    expect(await inboxOf(host)).toMatchObject([{ type: 'joined', message: 'Noor joined.' }]);
    expect(await inboxOf(guest)).toEqual([]);
  });

  test('gives the first reason that applies, as the activity says it will', async () => {
    const { path, host, read } = await scene(server, { spots: 2, guests: 1 });
    const person = await server.signUp();
    async function expectRefusal(status: number, message: string) {
      const answer = await person.post(`${path}/join`);
      expect([answer.status, answer.body.error.message]).toEqual([status, message]);
      expect(await read(person)).toMatchObject({
        joinedCount: 2,
        viewer: { state: 'none', joinRefusal: answer.body.error },
      });
    }
    await expectRefusal(409, 'This activity is full');
    await host.patch(path, { languages: ['es'] });
    await expectRefusal(403, 'This activity is only for Spanish speakers');
    await host.post(`${path}/cancel`);
    await expectRefusal(409, 'This activity was cancelled');
    await host.post('/blocks', { userId: person.id });
    expect(await outcome(person.post(`${path}/join`))).toBe('404 not_found');
  });

  test('a guest of a full activity leaves, rejoins and is listed once', async () => {
    const { path, host, guests, participantIds } = await scene(server, { spots: 2, guests: 1 });
    for (let tap = 0; tap < 2; tap++) {
      const { body } = await guests[0].post(`${path}/leave`);
      expect(body).toMatchObject({ joinedCount: 1, viewer: { state: 'left', joinRefusal: null } });
    }
    await guests[0].post(`${path}/join`);
    expect(await participantIds()).toEqual([host.id, guests[0].id]);
  });

  test('the host cancels instead of leaving', async () => {
    const { path, host } = await scene(server);
    expect(await outcome(host.post(`${path}/leave`))).toBe('409 hosting');
    expect(await outcome(host.delete(`${path}/participants/${host.id}`))).toBe('409 hosting');
  });

  test.each([
    ['at the start', 0],
    ['after the end', 3 * HOUR_MS],
  ])('the participants are frozen %s', async (_, sinceStart) => {
    const { path, host, guests, activity, read } = await scene(server, { guests: 1 });
    const latecomer = await server.signUp();
    clock.set(Date.parse(activity.startAt) + sinceStart);
    for (const attempt of [
      latecomer.post(`${path}/join`),
      latecomer.post(`${path}/waitlist`),
      guests[0].post(`${path}/leave`),
      host.delete(`${path}/participants/${guests[0].id}`),
      host.post(`${path}/cancel`),
    ]) {
      expect(await outcome(attempt)).toBe('409 started');
    }
    expect(await outcome(guests[0].post(`${path}/join`))).toBe('200');
    expect((await read()).joinedCount).toBe(2);
  });
});

describe('the waitlist', () => {
  test('is first come, first served, and coming back means the end of the line', async () => {
    const { path, host, guests, waiting, read } = await scene(server, { guests: 1, waiting: 3 });
    const positions = () =>
      Promise.all(waiting.map(async (person) => (await read(person)).viewer.waitlistPosition));
    await waiting[0].post(`${path}/waitlist`);
    expect(await positions()).toEqual([1, 2, 3]);

    expect((await waiting[0].delete(`${path}/waitlist`)).body.viewer.state).toBe('none');
    await waiting[0].post(`${path}/waitlist`);
    const { body } = await guests[0].post(`${path}/leave`);

    expect(body).toMatchObject({ joinedCount: 2, waitlistCount: 2 });
    expect(await positions()).toEqual([2, null, 1]);
    expect(await inboxTypes(waiting[1])).toEqual(['promoted']);
    expect(await inboxTypes(host)).toEqual(['joined', 'left', 'joined']);
  });

  test('is only for people whom a full activity alone keeps out', async () => {
    const { path, host, guests } = await scene(server, { spots: 3, guests: 1 });
    const person = await server.signUp();
    expect(await outcome(person.post(`${path}/waitlist`))).toBe('409 not_full');
    await host.patch(path, { spots: 2, genders: ['man'] });
    expect(await outcome(person.post(`${path}/waitlist`))).toBe('403 restricted');
    expect(await outcome(guests[0].post(`${path}/waitlist`))).toBe('409 already_joined');
  });

  test('passes over people who no longer qualify', async () => {
    const { path, guests, waiting, stateOf } = await scene(server, {
      guests: 1,
      waiting: 3,
      languages: ['en'],
    });
    await waiting[0].put('/me', { ...PROFILE, languages: ['fr'] });
    await server.db
      .updateTable('users')
      .set({ status: 'suspended' })
      .where('id', '=', waiting[1].id)
      .execute();
    await guests[0].post(`${path}/leave`);
    expect([await stateOf(waiting[0]), await stateOf(waiting[2])]).toEqual(['waiting', 'joined']);
  });

  test('a newcomer cannot jump someone who qualifies again', async () => {
    const { path, guests, waiting, stateOf } = await scene(server, {
      guests: 1,
      waiting: 1,
      languages: ['en'],
    });
    await waiting[0].put('/me', { ...PROFILE, languages: ['fr'] });
    await guests[0].post(`${path}/leave`);
    await waiting[0].put('/me', PROFILE);

    expect(await outcome((await server.signUp()).post(`${path}/join`))).toBe('409 full');
    expect(await stateOf(waiting[0])).toBe('joined');
    expect(await inboxTypes(waiting[0])).toEqual(['promoted']);
  });

  test('more spots, a removal and looser restrictions each let people in', async () => {
    const { path, host, guests, waiting, participantIds } = await scene(server, {
      guests: 1,
      waiting: 4,
      languages: ['en'],
    });
    await waiting[3].put('/me', { ...PROFILE, languages: ['fr'] });
    const ids = waiting.map((person) => person.id);
    await host.patch(path, { spots: 4 });
    expect(await participantIds()).toEqual([host.id, guests[0].id, ...ids.slice(0, 2)]);
    await host.delete(`${path}/participants/${guests[0].id}`);
    await host.patch(path, { spots: 5 });
    expect(await participantIds()).toEqual([host.id, ...ids.slice(0, 3)]);
    await host.patch(path, { languages: [] });
    expect(await participantIds()).toEqual([host.id, ...ids]);
    expect(await inboxOf(host)).toHaveLength(5);
  });

  test('signs nobody up in the last two hours, unless the start is put off', async () => {
    const { path, host, guests, waiting, activity, stateOf } = await scene(server, {
      guests: 2,
      waiting: 2,
    });
    clock.set(Date.parse(activity.startAt) - 2 * HOUR_MS);
    const newcomer = await server.signUp();
    expect(await outcome(newcomer.post(`${path}/waitlist`))).toBe('200');

    for (const guest of guests) await guest.post(`${path}/leave`);
    expect(await stateOf(waiting[0])).toBe('waiting');
    expect(await outcome(waiting[1].post(`${path}/join`))).toBe('200');
    expect(await stateOf(waiting[0])).toBe('waiting');

    await host.patch(path, { startAt: clock.in(5 * HOUR_MS) });
    expect(await stateOf(waiting[0])).toBe('joined');
  });

  test('loses those whom a new restriction shuts out, and tells them why', async () => {
    const { path, host, waiting, read, stateOf } = await scene(server, { guests: 1, waiting: 2 });
    await waiting[1].put('/me', { ...PROFILE, languages: ['es'] });
    await host.patch(path, { languages: ['es'], description: 'En español' });

    expect(await read()).toMatchObject({ waitlistCount: 1, waiting: [{ id: waiting[1].id }] });
    expect(await stateOf(waiting[0])).toBe('none');
    const message =
      'This activity is now only for Spanish speakers, so you are no longer waiting for a spot.';
    expect(await inboxOf(waiting[0])).toMatchObject([{ type: 'removed', message }]);
    expect(await inboxTypes(waiting[1])).toEqual(['edited']);
  });
});

describe('a drop-out', () => {
  test('is told to the host, at most once a day for each guest', async () => {
    const { path, host, guests } = await scene(server, {
      guests: 1,
      startAt: clock.in(72 * HOUR_MS),
    });
    async function leavesAfterComingAndGoing() {
      await guests[0].post(`${path}/leave`);
      await guests[0].post(`${path}/join`);
      await host.post('/notifications/read');
      return (await inboxOf(host)).filter(({ type }) => type === 'left');
    }
    expect(await leavesAfterComingAndGoing()).toMatchObject([{ message: 'Alex dropped out.' }]);
    expect(await leavesAfterComingAndGoing()).toHaveLength(1);
    clock.advance(24 * HOUR_MS);
    expect(await leavesAfterComingAndGoing()).toHaveLength(2);
  });

  type Scene = Awaited<ReturnType<typeof scene>>;

  async function ninetyMinutesBefore() {
    const cast = await scene(server, { guests: 1, waiting: 3, languages: ['en'] });
    await cast.waiting[2].put('/me', { ...PROFILE, languages: ['fr'] });
    clock.set(Date.parse(cast.activity.startAt) - 1.5 * HOUR_MS);
    return cast;
  }

  test.each<[string, (cast: Scene) => Promise<unknown>]>([
    ['a leave', ({ guests, path }) => guests[0].post(`${path}/leave`)],
    ['a removal', ({ host, guests, path }) => host.delete(`${path}/participants/${guests[0].id}`)],
    ['more spots', ({ host, path }) => host.patch(path, { spots: 3 })],
    ['a deleted account', ({ guests }) => guests[0].delete('/me')],
  ])(
    'in the last two hours, after %s all who qualify hear, and the first has it',
    async (_, free) => {
      const cast = await ninetyMinutesBefore();
      const { path, host, waiting, read } = cast;
      await free(cast);
      await host.patch(path, { title: 'Five-a-side' });

      expect(await Promise.all(waiting.map(inboxTypes))).toEqual([['spotOpen'], ['spotOpen'], []]);
      expect(await read()).toMatchObject({ waitlistCount: 3, spotOfferedAt: clock.in(0) });
      expect(await outcome(waiting[1].post(`${path}/join`))).toBe('200');
      expect(await outcome(waiting[0].post(`${path}/join`))).toBe('409 full');
      expect(await read()).not.toHaveProperty('spotOfferedAt');
    },
  );

  test('who keeps coming back is news again only to those who have read it', async () => {
    const { path, guests, waiting } = await ninetyMinutesBefore();
    await guests[0].post(`${path}/leave`);
    await guests[0].post(`${path}/join`);
    await waiting[0].post('/notifications/read');
    await guests[0].post(`${path}/leave`);
    expect(await inboxTypes(waiting[0])).toEqual(['spotOpen', 'spotOpen']);
    expect(await inboxTypes(waiting[1])).toEqual(['spotOpen']);
  });
});
