// Two real processes, as an operator runs them: one PostgreSQL, one media folder, an SMS webhook.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { DAY_MS, endOf, smallPhotoUrl } from '@nearby/core';
import pg from 'pg';
import sharp from 'sharp';
import { afterAll, expect, test, vi } from 'vitest';
import { sweep } from '../../src/features/reviews/sweep';
import { migrations } from '../../src/platform/db/migrations';
import { activityBodyAt, connectSocket, fakeClock, freshStorage, httpClient } from '../support';
import { newPhone, startTestServer, succeeded } from '../support';
import { inboxTypes, outcome, scene, tally } from '../support/scene';
import { expectNoErrorsLogged, serverProcesses } from './processes';

const texts: { to: string; text: string }[] = [];
const webhook = createServer(async (request, response) => {
  texts.push((await json(request)) as (typeof texts)[number]);
  response.end();
});
await once(webhook.listen(0, '127.0.0.1').unref(), 'listening');

const storage = await freshStorage({ migrated: false });
const database = new pg.Pool({ connectionString: storage.DATABASE_URL });
afterAll(() => database.end());

function untilWaiting(count: number) {
  const waiting = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  const allWait = async () => (await database.query(waiting)).rowCount === count;
  return vi.waitUntil(allWait, { timeout: 45_000, interval: 50 });
}

/** Holds a lock until the servers wait for it, so that they are sure to go on at one moment. */
async function collideAt(lockingStatement: string, servers = 2) {
  const holder = await database.connect();
  await holder.query(`begin; ${lockingStatement}`);
  return () => untilWaiting(servers).finally(() => holder.release(true));
}

const { serve } = await serverProcesses();
const env = {
  ...storage,
  SMS_WEBHOOK_URL: `http://127.0.0.1:${(webhook.address() as AddressInfo).port}`,
  TRUSTED_PROXIES: '127.0.0.1',
};
const migrate = await collideAt(`select pg_advisory_xact_lock(hashtextextended('migrations', 0))`);
const [one, other] = await Promise.all([serve(env, []), serve(env, []), migrate()]);

// Makes people without codes, and activities that have ended by now.
const clock = fakeClock(new Date(Date.now() - 2 * DAY_MS).toISOString());
const past = await startTestServer({ env: storage, clock });
afterAll(past.close);

const onBoth = (token?: string) =>
  [httpClient(one.url, token), httpClient(other.url, token)] as const;

type Call = (client: ReturnType<typeof httpClient>) => ReturnType<typeof past.nobody.get>;

/** All at once, half on each server. */
const inParallel = (count: number, call: Call) =>
  tally(Array.from({ length: count }, (_, index) => call(onBoth()[index % 2]!)));

test('started together on an empty database, they apply each migration once', async () => {
  const { rows } = await database.query('select name from schema_migrations order by name');
  expect(rows.map(({ name }) => name)).toEqual(Object.keys(migrations).sort());
  expect(await inParallel(2, (client) => client.get('/health'))).toEqual({ 200: 2 });
});

test('a join on one server reaches the host’s socket on the other', async () => {
  const [host, guest] = [await past.signUp(), await past.signUp()];
  const { id } = await succeeded(
    onBoth(host.token)[1].post('/activities', activityBodyAt(new Date())),
  );
  const listener = await connectSocket(other.url, host.token);
  await succeeded(onBoth(guest.token)[0].post(`/activities/${id}/join`));
  expect(await listener.waitFor('notification.created')).toMatchObject([{ type: 'joined' }]);
  expect(await listener.waitFor('activity.updated')).toEqual([{ activityId: id }]);
});

test('signing out on one server ends the token and its socket on the other', async () => {
  const { token } = await past.signUp();
  const [here, there] = onBoth(token);
  const listener = await connectSocket(one.url, token);
  await succeeded(here.get('/me'));
  await succeeded(there.post('/auth/sign-out'));
  expect(await outcome(here.get('/me'))).toBe('401 unauthorized');
  await listener.closed();
  expect(listener.received('session.ended')).toEqual([{ reason: 'signed_out' }]);
});

test('both serve a photo that one of them took', async () => {
  const [here, there] = onBoth((await past.signUp()).token);
  const picture = sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } });
  const { url } = await succeeded(here.upload(await picture.jpeg().toBuffer()));
  for (const size of [url, smallPhotoUrl(url)]) {
    const [mine, theirs] = [await here.get(size), await there.get(size)];
    expect([mine.status, theirs.status, theirs.bytes]).toEqual([200, 200, mine.bytes]);
  }
});

test('a number gets one code, and five guesses at it', async () => {
  const phone = newPhone();
  const asked = await inParallel(10, (client) => client.post('/auth/phone', { phone }));
  expect(asked).toEqual({ 200: 1, '429 resend_wait': 9 });
  const [code, ...more] = texts
    .filter(({ to }) => to === phone)
    .map(({ text }) => text.slice(0, 6));
  expect(more).toEqual([]);

  const guess =
    (code?: string): Call =>
    (client) =>
      client.post('/auth/verify', { phone, code });
  const wrong = code === '000000' ? '000001' : '000000';
  expect(await inParallel(20, guess(wrong))).toEqual({ '401 wrong_code': 4, '429 locked': 16 });
  expect(await inParallel(2, guess(code))).toEqual({ '429 locked': 2 });
});

test('a code opens one session', async () => {
  const phone = newPhone();
  await succeeded(onBoth()[0].post('/auth/phone', { phone }));
  const code = texts.at(-1)!.text.slice(0, 6);
  const tries = await inParallel(6, (client) => client.post('/auth/verify', { phone, code }));
  expect(tries).toEqual({ 200: 1, '401 code_expired': 5 });
});

test('an address gets 30 codes an hour', async () => {
  const from = { 'x-forwarded-for': '203.0.113.7' };
  const asked = await inParallel(40, (c) => c.post('/auth/phone', { phone: newPhone() }, from));
  expect(asked).toEqual({ 200: 30, '429 too_many_codes': 10 });
});

test('an account’s 600 requests a minute are counted together, in twenties', async () => {
  const { phone, token } = await past.signUp();
  const [here, there] = onBoth(token);
  const tablet = await past.signIn(phone);
  const witness = await connectSocket(other.url, tablet.token);
  const spend = (client: typeof here, count: number) =>
    tally(Array.from({ length: count }, () => client.get('/me')));

  for (let batch = 0; batch < 6; batch++) expect(await spend(here, 96)).toEqual({ 200: 96 });
  // Messages arrive in order, so after this one the other server has heard of 560 of the 577.
  await succeeded(onBoth(tablet.token)[0].post('/auth/sign-out'));
  await witness.closed();
  expect(await spend(there, 50)).toEqual({ 200: 40, '429 too_many_requests': 10 });
});

test('two sweeps at the same moment prompt each person once', async () => {
  const { host, guests, activity } = await scene(past, {
    guests: 2,
    startAt: clock.in(9 * DAY_MS),
  });
  const goOn = await collideAt(`select from users where id = '${host.id}' for no key update`);
  await database.query('update activities set start_at = $1 where id = $2', [
    clock.in(0),
    activity.id,
  ]);
  await goOn();

  // A server finishes its sweep before it stops.
  for (const server of [one, other]) expect((await server.stop()).exitCode).toBe(0);
  for (const person of [host, ...guests]) {
    expect((await inboxTypes(person)).filter((type) => type === 'reviewPrompt')).toHaveLength(1);
    expect((await person.get('/me')).body.activitiesAttended).toBe(1);
  }
  [one, other].forEach(expectNoErrorsLogged);
});

test('when a server is killed while settling attendance, two others settle it once', async () => {
  clock.advance(-8 * DAY_MS);
  const { host, guests, activity, path } = await scene(past, { guests: 2 });
  clock.set(endOf(activity));
  await past.runChores();
  const reviews = [{ revieweeId: guests[0]!.id, stars: 5 }];
  await succeeded(host.post(`${path}/reviews`, { reviews, absent: [guests[1]!.id] }));

  // A notification refers to this row, so the server stops with the counts already changed.
  const goOn = await collideAt(`select from activities where id = '${activity.id}' for update`, 3);
  const doomed = await serve(env, []);
  await untilWaiting(1);
  const survivors = await Promise.all([serve(env, []), serve(env, [])]);
  await doomed.stop('SIGKILL');
  await goOn();

  for (const server of survivors) expect((await server.stop()).exitCode).toBe(0);
  const records = [host, ...guests].map(async (person) => {
    const { activitiesAttended, activitiesMissed } = (await person.get('/me')).body;
    const summaries = (await inboxTypes(person)).filter((type) => type === 'reviewSummary');
    return `came to ${activitiesAttended}, missed ${activitiesMissed}, told ${summaries.length}`;
  });
  expect(await Promise.all(records)).toEqual([
    'came to 1, missed 0, told 0',
    'came to 1, missed 0, told 1',
    'came to 0, missed 1, told 1',
  ]);
  survivors.forEach(expectNoErrorsLogged);
});

test('when a server is killed while renewing series, two others make each next date once', async () => {
  clock.set(Date.now() - 2 * DAY_MS);
  const weekly = (durationMin: number) => scene(past, { guests: 1, repeat: 'weekly', durationMin });
  const casts = [await weekly(30), await weekly(60), await weekly(90)];
  const [next] = (await casts[1]!.read()).series.otherDates;
  clock.set(Date.now());
  await sweep(past.context);

  // The invitations need this row, so the server stops with the new date already written.
  const goOn = await collideAt(`select from activities where id = '${next.id}' for update`, 3);
  const doomed = await serve(env, []);
  await untilWaiting(1);
  const survivors = await Promise.all([serve(env, []), serve(env, [])]);
  await doomed.stop('SIGKILL');
  await goOn();

  for (const server of survivors) expect((await server.stop()).exitCode).toBe(0);
  for (const { host, guests } of casts) {
    const weeks = 'select series_week as week from activities where host_id = $1 order by start_at';
    expect((await database.query(weeks, [host.id])).rows.map(({ week }) => week)).toEqual([
      0, 1, 2,
    ]);
    expect(await inboxTypes(guests[0]!)).toEqual(['invited', 'reviewPrompt']);
  }
  survivors.forEach(expectNoErrorsLogged);
});
