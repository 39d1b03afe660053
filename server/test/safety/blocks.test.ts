// Blocks: the list, what they do to activities, and what a guest list tells outsiders.
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@nearby/core';
import { expect, test } from 'vitest';
import { PROFILE, testServer, type Person } from '../support';
import {
  allPages,
  idsOf,
  inboxOf,
  inboxTypes,
  outcome,
  scene,
  signUpMany,
  tally,
} from '../support/scene';
import { report } from './support';

const server = await testServer();

/** At an instant of its own, so that it is clearly before or after a join. */
async function block(blocker: Person, blocked: { id: string }) {
  server.clock.advance(1000);
  const result = await outcome(blocker.post('/blocks', { userId: blocked.id }));
  server.clock.advance(1000);
  return result;
}

const blockedBy = async (person: Person) => idsOf(await allPages(person, '/blocks'));

test('the list is paged, latest first, and both calls can be repeated', async () => {
  const [me, ...others] = await signUpMany(server, 6);
  for (const other of [...others, others[0]]) expect(await block(me, other)).toBe('204');
  expect(await blockedBy(me)).toEqual(idsOf(others).reverse());
  for (let tap = 0; tap < 2; tap++)
    expect(await outcome(me.delete(`/blocks/${others[0].id}`))).toBe('204');
  expect(await blockedBy(me)).toEqual(idsOf(others.slice(1)).reverse());
  expect((await me.get('/blocks')).body.items[0]).not.toHaveProperty('birthDate');
});

test('yourself, and people who do not exist, cannot be blocked', async () => {
  const me = await server.signUp();
  expect(await block(me, me)).toBe('400 invalid');
  expect(await block(me, { id: randomUUID() })).toBe('404 not_found');
  expect(await block(me, await server.signIn())).toBe('404 not_found');
});

test('blocking back works, and nobody can see or lift a block against them', async () => {
  const { path, host } = await scene(server);
  const other = await server.signUp();
  await block(host, other);
  expect(await blockedBy(other)).toEqual([]);
  expect(await block(other, host)).toBe('204');
  expect(await blockedBy(other)).toEqual([host.id]);
  expect(await outcome(other.delete(`/blocks/${host.id}`))).toBe('204');
  expect(await outcome(other.get(path))).toBe('404 not_found');
  await host.delete(`/blocks/${other.id}`);
  expect(await outcome(other.get(path))).toBe('200');
});

test('the list gives away neither a closed profile nor a block in return', async () => {
  const [first, second] = await signUpMany(server, 2);
  await block(first, second);
  await block(second, first);
  await second.put('/me', { ...PROFILE, displayName: 'New name' });
  expect(await allPages(first, '/blocks')).toEqual([
    { id: second.id, displayName: 'Alex', photoUrl: null },
  ]);
  expect(await allPages(second, '/blocks')).toEqual([
    { id: first.id, displayName: 'Unavailable account', photoUrl: null },
  ]);
});

test('two people can block each other at once', async () => {
  const [one, other] = await signUpMany(server, 2);
  const both = [
    one.post('/blocks', { userId: other.id }),
    other.post('/blocks', { userId: one.id }),
  ];
  expect(await tally(both)).toEqual({ 204: 2 });
});

test.each(['host', 'waiting person'])('a block by the %s ends the waiting', async (blocker) => {
  const { path, host, guests, waiting, read, participantIds } = await scene(server, {
    guests: 1,
    waiting: 2,
  });
  await (blocker === 'host' ? block(host, waiting[0]) : block(waiting[0], host));
  expect((await read(waiting[1])).viewer.waitlistPosition).toBe(1);
  expect(await outcome(waiting[0].post(`${path}/waitlist`))).toBe('404 not_found');
  await guests[0].post(`${path}/leave`);
  expect(await participantIds()).toEqual([host.id, waiting[1].id]);
});

test('a shared activity stays visible to both, until the guest leaves it', async () => {
  const { path, host, guests, participantIds } = await scene(server, { guests: 1 });
  const [guest] = guests;
  await block(guest, host);
  for (const viewer of [host, guest])
    expect(await participantIds(viewer)).toEqual([host.id, guest.id]);
  expect(await inboxOf(host)).toMatchObject([{ message: 'Someone joined.' }]);

  expect(await guest.post(`${path}/leave`)).toMatchObject({
    status: 200,
    body: { joinedCount: 1, viewer: { state: 'left', joinRefusal: { code: 'not_found' } } },
  });
  expect(await outcome(guest.post(`${path}/join`))).toBe('404 not_found');
});

test('a blocked guest cannot sit unseen by the host', async () => {
  const { path, host, guests, participantIds } = await scene(server, { guests: 1 });
  // A block can follow a person to a new account, with a date before they joined.
  const block = { blockerId: host.id, blockedId: guests[0].id, createdAt: new Date(0) };
  await server.db.insertInto('blocks').values(block).execute();
  expect(await participantIds()).toEqual([host.id, guests[0].id]);
  expect((await host.delete(`${path}/participants/${guests[0].id}`)).body.joinedCount).toBe(1);
});

test('elsewhere each is left out of the other’s list, and only the blocker is told', async () => {
  const { path, host, read } = await scene(server);
  const [blocker, blocked] = await signUpMany(server, 2);
  await block(blocker, blocked);
  await blocked.post(`${path}/join`);
  expect(await read(blocker)).toMatchObject({
    blockedPersonGoing: true,
    participants: [{ id: host.id }],
  });

  await blocker.post(`${path}/join`);
  for (const viewer of [blocker, blocked]) {
    expect(await read(viewer)).toMatchObject({
      joinedCount: 3,
      blockedPersonGoing: viewer === blocker,
      participants: [{ id: host.id }, { id: viewer.id }],
    });
  }
});

test('no answer tells someone who blocked you from someone who deleted their account', async () => {
  const [viewer, blocker, leaver] = await signUpMany(server, 3);
  const hosted = [await server.publish(blocker), await server.publish(leaver)];
  for (const [at, host] of [blocker, leaver].entries()) {
    const path = `/activities/${hosted[at].id}`;
    await viewer.post(`${path}/join`);
    await host.patch(path, { description: 'Bring a torch' });
    await viewer.post(`${path}/leave`);
  }
  await block(blocker, viewer);
  await leaver.delete('/me');
  const inbox = (await inboxOf(viewer)).map((entry) => [entry.activityTitle, entry.message]);
  expect(inbox).toEqual([inbox[0], inbox[0]]);
  const answers = [];
  for (const activity of hosted) {
    const id = activity.hostId;
    const calls = [
      await viewer.get(`/users/${id}`),
      await viewer.get(`/activities/${activity.id}`),
      await report(viewer, { id }),
      await report(viewer, activity),
      await viewer.post('/blocks', { userId: id }),
      await viewer.get('/blocks'),
      await viewer.delete(`/blocks/${id}`),
    ];
    answers.push(calls.map(({ status, bytes }) => `${status} ${bytes}`.replace(id, 'ID')));
  }
  expect(answers[1]).toEqual(answers[0]);
});

test('whoever blocked first is told when the other joins, also from the waitlist', async () => {
  const { path, guests, waiting } = await scene(server, { guests: 2, waiting: 1 });
  const [[first, other], [second]] = [guests, waiting];
  await block(first, second);
  await block(second, first);
  await other.post(`${path}/leave`);
  for (const person of [second, first]) {
    for (const move of ['leave', 'join']) await person.post(`${path}/${move}`);
  }
  expect(await inboxOf(first)).toMatchObject([
    { type: 'blockedJoined', message: expect.not.stringContaining('Alex') },
  ]);
  expect(await inboxTypes(second)).toEqual(['promoted']);
});

test('from a blocked host, a new time or place and a cancellation notify, but no description', async () => {
  const { path, host, guests } = await scene(server, { guests: 2 });
  await block(guests[0], host);
  for (const edit of [{ description: 'Talk to me' }, { durationMin: 45 }, { placeName: 'Pier' }]) {
    await host.patch(path, edit);
  }
  await host.post(`${path}/cancel`);
  expect(await inboxTypes(guests[0])).toEqual(['cancelled', 'edited', 'edited']);
  expect(await inboxTypes(guests[1])).toEqual(['cancelled', 'edited', 'edited', 'edited']);
});

test('a number joins 40 different activities a day, also in parallel and across accounts', async () => {
  const [person, ...hosts] = await signUpMany(server, 6);
  const [first, last, ...rest] = await Promise.all(
    Array.from({ length: 43 }, (_, at) =>
      server.publish(hosts[at % hosts.length], { startAt: server.clock.in(3 * DAY_MS) }),
    ),
  );
  const join = (joiner: Person, { id }: { id: string }) => joiner.post(`/activities/${id}/join`);
  await join(person, first);
  await person.post(`/activities/${first.id}/leave`);
  expect(await tally(rest.map((activity) => join(person, activity)))).toEqual({
    200: 39,
    '429 too_many_joins': 2,
  });
  expect(await outcome(join(person, first))).toBe('200');

  await person.delete('/me');
  const back = await server.signUp({ phone: person.phone });
  expect((await join(back, last)).body.error.message).toContain('40 different activities a day');
  server.clock.advance(DAY_MS);
  expect(await outcome(join(back, last))).toBe('200');
});

test('a first block makes a private guest, whom the blocked person cannot find', async () => {
  const { path, host, guests, read, participantIds } = await scene(server, { guests: 1 });
  const [blocker, pursuer, stranger] = await signUpMany(server, 3);
  await block(blocker, pursuer);
  await block(pursuer, blocker);
  await blocker.post(`${path}/join`);
  expect(await read(pursuer)).toEqual(await read(stranger));
  expect(await participantIds(stranger)).toEqual([host.id, guests[0].id]);
  expect(await participantIds(guests[0])).toContain(blocker.id);

  // The choice is theirs again, and neither a later block nor a saved profile undoes it.
  await blocker.put('/me', { ...PROFILE, privateGuest: false });
  await block(blocker, await server.signUp());
  expect(await participantIds(stranger)).toContain(blocker.id);
  expect((await pursuer.put('/me', PROFILE)).body.privateGuest).toBe(true);
  expect((await pursuer.post(`${path}/join`)).body.blockedPersonGoing).toBe(false);
});

test('blocking a private guest shows where they go only to someone who has joined', async () => {
  const { path, guests, read } = await scene(server, { guests: 1 });
  const pursuer = await server.signUp();
  await guests[0].put('/me', { ...PROFILE, privateGuest: true });
  await block(pursuer, guests[0]);
  expect((await read(pursuer)).blockedPersonGoing).toBe(false);
  expect((await pursuer.post(`${path}/join`)).body.blockedPersonGoing).toBe(true);
});

test('someone whom a restriction or a removal bars sees the host and the count only', async () => {
  const { path, host, guests, read } = await scene(server, { guests: 2, genders: ['woman'] });
  const man = await server.signUp({ gender: 'man' });
  await host.delete(`${path}/participants/${guests[1].id}`);
  for (const barred of [man, guests[1]]) {
    const seen = { joinedCount: 2, participants: [{ id: host.id }], blockedPersonGoing: false };
    expect(await read(barred)).toMatchObject(seen);
    expect((await barred.post(`${path}/leave`)).body).toMatchObject(seen);
    await block(barred, guests[0]);
    expect(await read(barred)).toMatchObject(seen);
  }
});

test('a card says that its host does not meet its restrictions', async () => {
  const [man, woman] = [await server.signUp({ gender: 'man' }), await server.signUp()];
  const place = { lat: -33.9, lon: 18.4 };
  for (const host of [man, woman]) {
    server.clock.advance(1000);
    await server.publish(host, { ...place, genders: ['woman'] });
  }
  expect(await allPages(woman, `/activities?lat=${place.lat}&lon=${place.lon}`)).toMatchObject([
    { hostId: man.id, hostMeetsRestrictions: false },
    { hostId: woman.id, hostMeetsRestrictions: true },
  ]);
});
