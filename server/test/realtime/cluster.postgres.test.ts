import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createLog } from '../../src/log';
import { freshStorage, httpClient, startTestServer, type TestServer } from '../support';
import { databaseRelay } from '../support/relay';

async function twoServers(env: Record<string, string>) {
  const start = () => startTestServer({ env, log: createLog('silent') });
  const servers = await Promise.all([start(), start()]);
  for (const server of servers) onTestFinished(server.close);
  return servers;
}

/** Sends until one arrives, since the servers start listening to each other in the background. */
async function expectEventsToCross(
  from: TestServer,
  to: TestServer,
  person: { id: string; token: string },
) {
  const listener = await to.connect(person);
  await expect
    .poll(() => {
      from.context.live.activityUpdated(randomUUID(), [person.id]);
      return listener.received('activity.updated').length;
    })
    .toBeGreaterThan(0);
  return listener;
}

test('two servers migrate one empty database at once, then share events and sign-outs', async () => {
  const [one, other] = await twoServers(await freshStorage({ migrated: false }));
  const person = await one.signUp();
  const listener = await expectEventsToCross(one, other, person);

  // Larger than one NOTIFY can carry.
  const notifications = Array.from({ length: 49 }, (_, index) => ({
    id: randomUUID(),
    userId: index === 48 ? person.id : randomUUID(),
    type: 'edited' as const,
    activityId: randomUUID(),
    activityTitle: 'Morning hike 🥾',
    message: 'The time changed.',
    read: false,
    createdAt: one.clock.in(0),
  }));
  one.context.live.notificationsCreated(notifications);
  expect(await listener.waitFor('notification.created')).toEqual(notifications.slice(48));

  await person.post('/auth/sign-out');
  await listener.closed();
  expect(listener.received('session.ended')).toEqual([{ reason: 'signed_out' }]);
  expect((await httpClient(other.url, person.token).get('/me')).status).toBe(401);
});

test('while the database is away requests get 503, and then everything resumes', async () => {
  const storage = await freshStorage();
  const relay = await databaseRelay(storage.DATABASE_URL);
  const [one, other] = await twoServers({ ...storage, DATABASE_URL: relay.url });
  const person = await one.signUp();
  await expectEventsToCross(one, other, person);

  const interrupted = one.context.database.transact(async ({ db }) => {
    relay.cut();
    await sql`select 1`.execute(db);
  });
  await expect(interrupted).rejects.toThrow('Cannot reach the database');
  for (const route of ['/me', '/health']) {
    const { status, body } = await person.get(route);
    expect([status, body.error.code]).toEqual([503, 'unavailable']);
  }
  await expect(one.connect(person)).rejects.toMatchObject({ data: { status: 503 } });
  one.context.live.activityUpdated(randomUUID(), [person.id]);
  await one.runChores();

  relay.restore();
  expect((await person.get('/me')).status).toBe(200);
  await expect.poll(async () => (await other.nobody.get('/health')).status).toBe(200);
  await expectEventsToCross(one, other, person);
});
