import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { DAY_MS, HOUR_MS } from '@nearby/core';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { webhookSms } from '../../src/platform/smsSender';
import { createLog } from '../../src/platform/log';
import { httpClient, newPhone, signUpAt, startTestServer, testServer } from '../support';
import { TYPED_NUMBERS } from './typedNumbers';

let webhookStatus: number | 'silent' | 'hangs up';
let posted: { to: string; text: string; authorization?: string }[];
const webhook = createServer(async (request, response) => {
  posted.push({ ...Object(await json(request)), authorization: request.headers.authorization });
  if (webhookStatus === 'hangs up') response.destroy();
  else if (webhookStatus !== 'silent') response.writeHead(webhookStatus).end();
});
await once(webhook.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void webhook.close().closeAllConnections());
const SMS_WEBHOOK_URL = `http://user:p%40ss@127.0.0.1:${(webhook.address() as AddressInfo).port}/`;

const log = createLog('silent');
const server = await testServer({ local: false, log, env: { SMS_WEBHOOK_URL } });
const { url, nobody, clock, context, env } = server;

const codeSent = () => /\d{6}/.exec(posted.at(-1)!.text)![0];

beforeEach(() => {
  clock.advance(HOUR_MS);
  webhookStatus = 200;
  posted = [];
});

test.each(TYPED_NUMBERS)('in %s, %j is %s', async (region, typed, e164) => {
  const { status, body } = await nobody.post('/auth/phone', { phone: typed, region });
  if (e164 === null) {
    expect([status, posted]).toEqual([400, []]);
    expect(body.error.fields).toEqual({ phone: body.error.message });
    return;
  }
  expect([body.phone, posted[0]?.to]).toEqual([e164, e164]);
  const { token } = (await nobody.post('/auth/verify', { phone: e164, code: codeSent() })).body;
  expect((await httpClient(url, token).get('/me')).body.phone).toBe(e164);
});

test('a login in the webhook’s address is sent as basic authentication', async () => {
  await nobody.post('/auth/phone', { phone: newPhone() });
  expect(posted[0]?.authorization).toBe(`Basic ${btoa('user:p@ss')}`);
});

test('a failed send says so, keeps the earlier code, and costs the number nothing', async () => {
  const phone = newPhone();
  await nobody.post('/auth/phone', { phone });
  const code = codeSent();
  clock.advance(60_000);
  webhookStatus = 500;
  for (let tries = 0; tries < 6; tries++) {
    const { status, body } = await nobody.post('/auth/phone', { phone });
    expect([status, body.error.code]).toEqual([503, 'sms_failed']);
  }
  expect((await nobody.post('/auth/verify', { phone, code })).status).toBe(200);
});

test('a webhook that never answers is given up on', async () => {
  webhookStatus = 'silent';
  await expect(webhookSms(SMS_WEBHOOK_URL, 50).send(newPhone(), 'Hello')).rejects.toThrow(
    'timeout',
  );
});

async function serverWith(options: Parameters<typeof startTestServer>[0]) {
  const other = await startTestServer({ database: context.database, clock, env, ...options });
  onTestFinished(other.close);
  return other;
}

test('a password may hold a bare %', async () => {
  await webhookSms(SMS_WEBHOOK_URL.replace('p%40ss', '100%sure')).send(newPhone(), 'Hello');
  expect(posted[0]?.authorization).toBe(`Basic ${btoa('user:100%sure')}`);
});

test('the daily total counts only codes that may have been sent', async () => {
  clock.advance(DAY_MS);
  const closed = createServer();
  await once(closed.listen(0, '127.0.0.1'), 'listening');
  const nowhere = `http://127.0.0.1:${(closed.address() as AddressInfo).port}/`;
  const limited = { local: false, log, env: { ...env, SMS_DAILY_LIMIT: '2' } };
  const up = await serverWith(limited);
  const down = await serverWith({ ...limited, env: { ...limited.env, SMS_WEBHOOK_URL: nowhere } });
  closed.close();

  const statuses = [(await down.nobody.post('/auth/phone', { phone: newPhone() })).status];
  for (webhookStatus of [500, 502, 'hangs up', 200, 200] as const) {
    statuses.push((await up.nobody.post('/auth/phone', { phone: newPhone() })).status);
  }
  expect(statuses).toEqual([503, 503, 503, 503, 200, 429]);
});

test('without a webhook, asking for a code names the setting', async () => {
  const other = await serverWith({ local: false, env: { ...env, SMS_WEBHOOK_URL: '' } });
  const { status, body } = await other.nobody.post('/auth/phone', { phone: newPhone() });
  expect([status, body.error.message]).toEqual([503, expect.stringContaining('SMS_WEBHOOK_URL')]);
});

test('under --local the code goes to the log, and the log holds nothing private', async () => {
  let written = '';
  const other = await serverWith({ log: createLog('debug', { write: (l) => (written += l) }) });
  const { token, phone, get } = await signUpAt(other.url);
  await get('/activities?lat=52.51234&lon=13.41234');
  other.context.log.error({
    err: await context.database.prepared('select $1::uuid', [phone]).catch((error) => error),
  });

  expect(posted).toEqual([]);
  expect(written).toMatch(/\d{6} is your Nearby code/);
  expect(written).toContain('"route":"/me"');
  expect(written).toContain('22P02');
  for (const secret of [token, phone.slice(2), '52.51234']) expect(written).not.toContain(secret);
});
