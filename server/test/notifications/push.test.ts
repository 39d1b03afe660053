import { DAY_MS, HOUR_MS } from '@nearby/core';
import { randomBytes } from 'node:crypto';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { deliverPushes } from '../../src/features/notifications/pushWebhook';
import { createLog } from '../../src/platform/log';
import { startTestServer, succeeded, testServer } from '../support';
import { standInWebhook } from './standInWebhook';

const webhook = await standInWebhook();
const server = await testServer({
  log: createLog('silent'),
  env: { PUSH_WEBHOOK_URL: webhook.url },
});
const { clock, context } = server;
beforeEach(() => void (webhook.answer = (response) => response.end()));

async function delivered() {
  await deliverPushes(context);
  return webhook.posts.splice(0);
}

const register = (person, token: string, more = {}) =>
  succeeded(person.post('/devices', { token, platform: 'ios', ...more }));

async function scene() {
  const [host, guest] = [await server.signUp(), await server.signUp()];
  const activity = await server.publish(host, { startAt: clock.in(5 * DAY_MS) });
  await succeeded(guest.post(`/activities/${activity.id}/join`));
  const edit = (description = 'Bring a hat') =>
    succeeded(host.patch(`/activities/${activity.id}`, { description }));
  return { host, guest, activity, edit };
}

test('an entry is posted once, in the inbox’s words, also by two servers', async () => {
  const { guest, activity, edit } = await scene();
  const token = randomBytes(3072).toString('base64');
  await register(guest, token);
  expect((await guest.post('/devices', { token: `${token}x`, platform: 'ios' })).status).toBe(400);
  await edit();
  const other = await startTestServer({ env: server.env, database: context.database, clock });
  onTestFinished(other.close);
  await Promise.all([context, other.context].map(deliverPushes));

  const [{ id, message, createdAt }] = (await succeeded(guest.get('/notifications'))).items;
  clock.advance(HOUR_MS);
  expect(await delivered()).toEqual([
    {
      id,
      type: 'edited',
      activityId: activity.id,
      title: activity.title,
      body: message,
      createdAt,
      devices: [{ token, platform: 'ios', silent: false }],
    },
  ]);
  expect((await succeeded(guest.get('/meta'))).sendsPushes).toBe(true);
});

test('each device gets what it chose, for as long as its session and its token last', async () => {
  const { guest, edit } = await scene();
  const signedOut = await server.signIn(guest.phone);
  await register(signedOut, 'signed-out');
  await succeeded(signedOut.post('/auth/sign-out'));
  await register(guest, 'former');
  await register(guest, 'changes', { topics: ['changes'], replaces: 'former' });
  await register(guest, 'messages', { topics: ['messages'] });
  await register(guest, 'reminders', { topics: ['reminders'] });

  webhook.answer = (response) => response.end(JSON.stringify({ deadTokens: ['changes'] }));
  await edit();
  const woken = { token: 'reminders', silent: true };
  expect(await delivered()).toMatchObject([
    { devices: [{ token: 'changes', silent: false }, woken] },
  ]);
  await edit('Bring two');
  expect(await delivered()).toMatchObject([{ devices: [woken] }]);
});

test('what has been read meanwhile only wakes a device, and a deleted message is not sent', async () => {
  const { host, guest, activity, edit } = await scene();
  await register(guest, 'late');
  await edit();
  await succeeded(guest.post('/notifications/read'));
  const thread = `/activities/${activity.id}/messages`;
  const { id } = await succeeded(host.post(thread, { text: 'Wrong group' }));
  await succeeded(host.delete(`${thread}/${id}`));
  expect(await delivered()).toMatchObject([{ type: 'edited', devices: [{ silent: true }] }]);
  await succeeded(host.post(thread, { text: 'Gate 2' }));
  expect(await delivered()).toMatchObject([{ body: 'Alex: Gate 2', devices: [{ silent: false }] }]);
});

test('a failure is tried again after growing pauses, for a day', async () => {
  const { guest, edit } = await scene();
  await register(guest, 'patient');
  webhook.answer = (response) => response.writeHead(500).end();
  await edit();
  const tries = [];
  for (const pause of [0, 1999, 1, 3999, 1, 23 * HOUR_MS, HOUR_MS]) {
    clock.advance(pause);
    tries.push((await delivered()).length);
  }
  expect(tries).toEqual([1, 0, 1, 0, 1, 1, 0]);
  expect(await server.db.selectFrom('pushes').selectAll().execute()).toEqual([]);
});

test('requests go on while the webhook hangs', async () => {
  const { guest, edit } = await scene();
  await register(guest, 'hanging');
  await edit();
  const hanging = new Promise<Parameters<typeof webhook.answer>[0]>(
    (resolve) => (webhook.answer = resolve),
  );
  const first = delivered();
  const response = await hanging;
  await edit('Meanwhile');
  webhook.answer = (later) => later.end();
  response.end();
  expect([...(await first), ...(await delivered())]).toHaveLength(2);
});
