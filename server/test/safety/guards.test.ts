// Security headers, forwarded headers, and the edges of the limits that no other area's tests reach.
import { MINUTE_MS } from '@nearby/core';
import { expect, onTestFinished, test } from 'vitest';
import { newPhone, startTestServer, testServer } from '../support';
import { outcome, tally } from '../support/scene';
import { newModerator } from './support';

const server = await testServer();
const { clock } = server;

async function deployed(settings = {}) {
  const { database } = server.context;
  const env = { ...server.env, ...settings };
  const live = await startTestServer({
    local: false,
    database,
    clock,
    env,
    sms: { async send() {} },
  });
  onTestFinished(live.close);
  return live.nobody;
}

test('answers, refusals and pages all carry the security headers', async () => {
  const nobody = await deployed();
  for (const path of ['/health', '/me', '/nowhere', '/console/', '/app/', '/a/gone']) {
    const { headers } = await nobody.get(path, { origin: 'https://example.com' });
    expect(Object.fromEntries(headers), path).toMatchObject({
      'content-security-policy': expect.stringMatching(
        /default-src 'self'.*frame-ancestors 'none'/,
      ),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
    });
    expect(headers.get('content-security-policy')).not.toContain('script-src');
    expect(headers.has('access-control-allow-origin')).toBe(false);
  }
  expect((await nobody.get('/me')).headers.get('cache-control')).toBe('no-store');
});

test.each([
  ['no proxy is trusted', '', ''],
  ['another proxy is trusted', '192.0.2.0/24', ''],
  ['the trusted proxy adds the true address', '127.0.0.1', ', 198.51.100.7'],
])('no forwarded header buys more than 30 codes an hour when %s', async (_when, proxies, added) => {
  clock.advance(60 * MINUTE_MS);
  const nobody = await deployed({ TRUSTED_PROXIES: proxies });
  const calls = Array.from({ length: 31 }, (_, at) => {
    const claimed = `203.0.113.${at}`;
    const headers = {
      'x-forwarded-for': `${claimed}, 127.0.0.1${added}`,
      'x-real-ip': claimed,
      'cf-connecting-ip': claimed,
      forwarded: `for=${claimed}`,
    };
    return nobody.post('/auth/phone', { phone: newPhone() }, headers);
  });
  expect(await tally(calls)).toEqual({ 200: 30, '429 too_many_codes': 1 });
});

test('an activity lasts 15 minutes to 7 days, and starts 30 minutes to 2 years ahead', async () => {
  const host = await server.signUp();
  const inTwoYears = new Date(clock.now()).setUTCFullYear(clock.now().getUTCFullYear() + 2);
  const start = (ms: number) => ({ startAt: new Date(ms).toISOString() });
  const soonest = clock.now().getTime() + 30 * MINUTE_MS;
  const edges = [
    [{ durationMin: 15 }, { durationMin: 14 }],
    [{ durationMin: 10_080 }, { durationMin: 10_081 }],
    [start(soonest), start(soonest - 1)],
    [start(inTwoYears), start(inTwoYears + 1)],
  ];
  for (const [within, past] of edges) {
    expect(await outcome(host.post('/activities', server.activityBody(within)))).toBe('201');
    const { status, body } = await host.post('/activities', server.activityBody(past));
    expect([status, Object.keys(body.error.fields)]).toEqual([400, Object.keys(past)]);
  }
});

test('a page holds 20 by default and 100 at most', async () => {
  const moderator = await newModerator(server);
  const hosts = await Promise.all(Array.from({ length: 11 }, () => server.signUp()));
  await Promise.all(Array.from({ length: 101 }, (_, at) => server.publish(hosts[at % 11])));
  const listed = async (query: string) =>
    (await moderator.get(`/activities?scope=global${query}`)).body.items.length;
  expect([await listed(''), await listed('&limit=100')]).toEqual([20, 100]);

  const lists = ['/activities?scope=global&', '/me/activities?', '/notifications?', '/blocks?'];
  for (const list of [...lists, '/moderation/reports?', '/moderation/actions?']) {
    const answers = [100, 101, 0].map((limit) => outcome(moderator.get(`${list}limit=${limit}`)));
    expect(await Promise.all(answers), list).toEqual(['200', '400 invalid', '400 invalid']);
  }
});
