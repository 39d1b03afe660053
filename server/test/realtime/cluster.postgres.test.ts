import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createLog } from '../../src/platform/log';
import { freshStorage, type Person, PROFILE, startTestServer, type TestServer } from '../support';
import { databaseRelay } from '../support/relay';
import { outcome, tally } from '../support/scene';

async function twoServers(env: Record<string, string>) {
  const start = () => startTestServer({ env, log: createLog('silent') });
  const servers = await Promise.all([start(), start()]);
  for (const server of servers) onTestFinished(server.close);
  return servers;
}

async function expectEventsToCross(from: TestServer, to: TestServer, person: Person) {
  const listener = await to.connect(person);
  const activityId = randomUUID();
  from.context.live.activityUpdated(activityId, [person.id]);
  expect(await listener.waitFor('activity.updated')).toContainEqual({ activityId });
  return listener;
}

async function behindRelay() {
  const storage = await freshStorage();
  const relay = await databaseRelay(storage.DATABASE_URL);
  onTestFinished(relay.cut);
  const [one, other] = await twoServers({ ...storage, DATABASE_URL: relay.url });
  const person = await one.signUp();
  return { relay, one, other, person, app: await expectEventsToCross(one, other, person) };
}

test('an event that is too large for one NOTIFY reaches the other server', async () => {
  const [one, other] = await twoServers(await freshStorage());
  const person = await one.signUp();
  const listener = await expectEventsToCross(one, other, person);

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
});

test('while the database is away requests get 503, and then everything resumes', async () => {
  const { relay, one, other, person, app } = await behindRelay();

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
  // It may have missed events, so it is made to connect again, but it stays signed in.
  await app.closed();
  expect(app.received('session.ended')).toEqual([]);
  await expectEventsToCross(one, other, person);
});

test('a database that falls silent holds up no request, and events resume', async () => {
  const { relay, one, other, person, app } = await behindRelay();
  // Leaves idle connections behind, which will never answer again.
  await Promise.all([1, 2, 3, 4, 5].map(() => sql`select pg_sleep(0.1)`.execute(one.db)));

  relay.silence();
  one.context.live.activityUpdated(randomUUID(), [person.id]);
  const calls = [person.get('/me'), one.nobody.post('/auth/phone', { phone: person.phone })];
  expect(await tally(calls)).toEqual({ '503 unavailable': 2 });

  relay.restore();
  expect(await tally([1, 2, 3, 4, 5].map(() => person.get('/me')))).toEqual({ 200: 5 });
  await app.closed();
  // This one had no request to show it that its idle connection is dead.
  await expect.poll(() => outcome(other.nobody.get('/health'))).toBe('200');
  await expectEventsToCross(one, other, person);

  relay.silence();
  await one.close();
});

test('a slow statement is left to finish', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  expect((await sql`select pg_sleep(2.2)`.execute(server.db)).rows).toHaveLength(1);
});

test('a connection to a database that has become a replica is refused and replaced', async () => {
  const server = await startTestServer({ log: createLog('silent') });
  onTestFinished(server.close);
  const person = await server.signUp();
  const save = () => outcome(person.put('/me', PROFILE));
  await sql`set default_transaction_read_only = on`.execute(server.db);
  expect([await save(), await save()]).toEqual(['503 unavailable', '200']);
});
