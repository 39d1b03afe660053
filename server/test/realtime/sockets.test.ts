import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@nearby/core';
import { expect, test } from 'vitest';
import { connectSocket, testServer } from '../support';

const { url, context, clock, signIn, signUp, publish, connect, runChores } = await testServer();
const { live } = context;

test.each([undefined, 'unknown', 42, { a: 1 }])('the token %j is refused', async (token) => {
  await expect(connectSocket(url, token)).rejects.toMatchObject({
    data: { status: 401, code: 'unauthorized' },
  });
});

test('an account without a profile is refused', async () => {
  await expect(connect(await signIn())).rejects.toMatchObject({
    data: { code: 'profile_required' },
  });
});

test('signing out closes that session’s sockets and no others', async () => {
  const phone = await signUp();
  const tablet = await signIn(phone.phone);
  const [onPhone, onTablet] = [await connect(phone), await connect(tablet)];

  expect((await phone.post('/auth/sign-out')).status).toBe(200);
  await onPhone.closed();
  expect(onPhone.received('session.ended')).toEqual([{ reason: 'signed_out' }]);
  expect((await phone.get('/me')).status).toBe(401);

  live.activityUpdated(randomUUID(), [tablet.id]);
  expect(await onTablet.waitFor('activity.updated')).toHaveLength(1);
});

test('disconnecting a person tells each of their sockets why', async () => {
  const person = await signUp();
  const sockets = [await connect(person), await connect(await signIn(person.phone))];
  live.disconnectUser(person.id, 'suspended');
  for (const socket of sockets) {
    await socket.closed();
    expect(socket.received('session.ended')).toEqual([{ reason: 'suspended' }]);
  }
});

test('watchers hear of an activity once, and only while they may and want to', async () => {
  const [host, watcher, blocked] = [await signUp(), await signUp(), await signUp()];
  const { id } = await publish(host);
  const block = { blockerId: host.id, blockedId: blocked.id, createdAt: clock.now() };
  await context.database.db.insertInto('blocks').values(block).execute();
  const sockets = await Promise.all([host, watcher, blocked].map(connect));

  expect(await Promise.all(sockets.map((one) => one.watch(id)))).toEqual([true, true, false]);
  expect(await sockets[0]!.watch('nonsense')).toBe(false);
  live.activityUpdated(id, [host.id]);
  await sockets[1]!.waitFor('activity.updated');
  await sockets[1]!.unwatch(id);
  live.activityUpdated(id, [host.id]);

  // Events arrive in order, so this last one shows that no other is on its way.
  const last = { activityId: randomUUID() };
  live.activityUpdated(last.activityId, [host.id, watcher.id, blocked.id]);
  const update = { activityId: id };
  const expected = [[update, update, last], [update, last], [last]];
  await expect.poll(() => sockets.map((one) => one.received('activity.updated'))).toEqual(expected);
});

test('past 20 watched activities, the oldest makes room', async () => {
  const hosts = [await signUp(), await signUp(), await signUp()];
  const ids = [];
  for (let count = 0; count < 21; count++) ids.push((await publish(hosts[count % 3]!)).id);
  const watcher = await connect(await signUp());
  for (const id of ids) await watcher.watch(id);
  for (const id of ids) live.activityUpdated(id, []);
  const newest = ids.slice(1).map((activityId) => ({ activityId }));
  await expect.poll(() => watcher.received('activity.updated')).toEqual(newest);
});

test('a socket closes when its token runs out', async () => {
  const [idle, active] = [await signUp(), await signUp()];
  const [onIdle, onActive] = [await connect(idle), await connect(active)];
  clock.advance(29 * DAY_MS);
  await active.get('/me');
  clock.advance(DAY_MS);
  await runChores();

  await onIdle.closed();
  expect(onIdle.received('session.ended')).toEqual([{ reason: 'expired' }]);
  live.activityUpdated(randomUUID(), [active.id]);
  expect(await onActive.waitFor('activity.updated')).toHaveLength(1);
});
