// Blocks: the list, and what they do to activities.
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { PROFILE, testServer, type Person } from '../support';
import { allPages, idsOf, inboxOf, outcome, scene, signUpMany, tally } from '../support/scene';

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
