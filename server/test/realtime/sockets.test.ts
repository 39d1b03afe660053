import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@nearby/core';
import { expect, test } from 'vitest';
import { connectSocket, testServer } from '../support';

const { url, context, clock, signIn, signUp, connect, runChores } = await testServer();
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
