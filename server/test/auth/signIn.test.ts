import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nearby/core';
import { sql } from 'kysely';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { revokeSessions } from '../../src/model/accounts/sessions';
import { httpClient, newPhone, PROFILE, startTestServer, testServer } from '../support';

const texts = new Map<string, string>();
const sms = { send: async (to: string, text: string) => void texts.set(to, text) };
const { url, nobody, clock, db, context, env, runChores } = await testServer({ sms, local: false });

const ask = (phone: string, client = nobody) => client.post('/auth/phone', { phone });
const codeOf = (phone: string) => /\d{6}/.exec(texts.get(phone)!)![0];
const wrongFor = (phone: string) => (codeOf(phone) === '000000' ? '000001' : '000000');
const verify = (phone: string, code = codeOf(phone), client = nobody) =>
  client.post('/auth/verify', { phone, code });
const outcome = ({ status, body }: Awaited<ReturnType<typeof ask>>) =>
  [status, body.error?.code, body.error?.retryAfterSec].filter(Boolean).join(' ');

async function signIn(phone: string) {
  await ask(phone);
  const { body } = await verify(phone);
  return { ...httpClient(url, body.token), ...body };
}

/** Another server on the same data, as a second process would be. */
async function secondServer(settings = {}) {
  const { database } = context;
  const options = { sms, clock, database, local: false, env: { ...env, ...settings } };
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server.nobody;
}

let phone: string;
beforeEach(() => {
  clock.advance(2 * DAY_MS);
  phone = newPhone();
});

describe('codes', () => {
  test('the code that was sent signs in once, typed in any script’s digits', async () => {
    expect((await ask(phone)).body).toEqual({ phone, resendAfterSec: 60 });
    const arabic = codeOf(phone).replace(/\d/g, (digit) => String.fromCharCode(0x660 + +digit));
    const { body } = await verify(phone, ` ${arabic} `);
    expect(body).toEqual({ token: expect.stringMatching(/^[\w-]{43}$/), isNew: true });
    expect(outcome(await verify(phone))).toBe('401 code_expired');
  });

  test('neither a code nor a token is stored', async () => {
    const { token } = await signIn(phone);
    await ask(phone);
    const { rows } = await sql`
      select to_json(c) from sign_in_codes c union all select to_json(s) from sessions s`.execute(
      db,
    );
    for (const secret of [token, codeOf(phone), phone.slice(1)]) {
      expect(JSON.stringify(rows)).not.toContain(secret);
    }
  });

  test('123456 is just a wrong code without --local', async () => {
    await ask(phone);
    expect(outcome(await verify(phone, '123456'))).toBe('401 wrong_code');
  });

  test.each([
    [10 * MINUTE_MS - 1, '200'],
    [10 * MINUTE_MS, '401 code_expired'],
  ])('a code %d ms old answers %s', async (age, expected) => {
    await ask(phone);
    clock.advance(age);
    expect(outcome(await verify(phone))).toBe(expected);
  });

  test('a resend waits 60 s and replaces the code; signing in clears the wait', async () => {
    await ask(phone);
    const first = codeOf(phone);
    clock.advance(59_000);
    const early = await ask(phone);
    expect(outcome(early)).toBe('429 resend_wait 1');
    expect(early.headers.get('retry-after')).toBe('1');
    clock.advance(1000);
    await ask(phone);
    expect(outcome(await verify(phone, first))).toBe('401 wrong_code');
    expect(outcome(await verify(phone))).toBe('200');
    expect(outcome(await verify(phone, first))).toBe('401 code_expired');
    expect(outcome(await ask(phone))).toBe('200');
  });
});

describe('wrong codes', () => {
  test('the fifth locks the number for 15 minutes, across resends', async () => {
    await ask(phone);
    for (let tries = 0; tries < 4; tries++) {
      expect(outcome(await verify(phone, wrongFor(phone)))).toBe('401 wrong_code');
      expect(outcome(await verify(phone, '12'))).toBe('400 invalid');
    }
    clock.advance(MINUTE_MS);
    await ask(phone);
    expect(outcome(await verify(phone, wrongFor(phone)))).toBe('429 locked 900');
    expect(outcome(await verify(phone))).toBe('429 locked 900');
    clock.advance(15 * MINUTE_MS - 1000);
    expect(outcome(await ask(phone))).toBe('429 locked 1');
    clock.advance(1000);
    await ask(phone);
    expect((await verify(phone, wrongFor(phone))).body.error.message).toContain('4 tries left');
    expect(outcome(await verify(phone))).toBe('200');
  });

  test('parallel requests to two servers count exactly', async () => {
    const servers = [nobody, await secondServer()];
    const atOnce = async (call: (client: typeof nobody) => ReturnType<typeof ask>) => {
      const calls = Array.from({ length: 20 }, (_, index) => call(servers[index % 2]!));
      return (await Promise.all(calls)).map(({ status }) => status).sort();
    };
    const times = (count: number, status: number) => Array(count).fill(status);

    expect(await atOnce((to) => ask(phone, to))).toEqual([200, ...times(19, 429)]);
    expect(await atOnce((to) => verify(phone, codeOf(phone), to))).toEqual([
      200,
      ...times(19, 401),
    ]);
    await ask(phone);
    const guesses = await atOnce((to) => verify(phone, wrongFor(phone), to));
    expect(guesses).toEqual([...times(4, 401), ...times(16, 429)]);
  });
});

describe('limits on sending', () => {
  async function askEachMinute(count: number) {
    for (let sent = 0; sent < count; sent++) {
      expect(outcome(await ask(phone))).toBe('200');
      clock.advance(MINUTE_MS);
    }
  }

  test('a number gets 5 an hour and 10 a day, besides those that signed in', async () => {
    for (let times = 0; times < 6; times++) await signIn(phone);
    await askEachMinute(5);
    expect(outcome(await ask(phone))).toBe(`429 too_many_codes ${55 * 60}`);
    clock.advance(55 * MINUTE_MS);
    await askEachMinute(5);
    clock.advance(55 * MINUTE_MS);
    await runChores();
    expect(outcome(await ask(phone))).toBe(`429 too_many_codes ${22 * 3600}`);
    clock.advance(22 * HOUR_MS);
    expect(outcome(await ask(phone))).toBe('200');
  });

  async function countAccepted(client: typeof nobody, forwardedFor: (index: number) => string) {
    const calls = Array.from({ length: 32 }, (_, index) =>
      client.post('/auth/phone', { phone: newPhone() }, { 'x-forwarded-for': forwardedFor(index) }),
    );
    return (await Promise.all(calls)).filter(({ status }) => status === 200).length;
  }

  test('an address gets 30 an hour, whatever it claims to forward', async () => {
    expect(await countAccepted(nobody, (index) => `203.0.113.${index}`)).toBe(30);
  });

  test('behind a trusted proxy, the address that the proxy saw is what counts', async () => {
    const proxied = await secondServer({ TRUSTED_PROXIES: '127.0.0.1' });
    expect(await countAccepted(proxied, (index) => `203.0.113.${index}`)).toBe(32);
    expect(await countAccepted(proxied, (index) => `203.0.113.${index}, 198.51.100.7`)).toBe(30);
    expect(await countAccepted(proxied, (index) => `2001:db8::${index + 1}`)).toBe(30);
  });

  test('the operator’s daily total holds', async () => {
    const limited = await secondServer({ SMS_DAILY_LIMIT: '3' });
    expect(await countAccepted(limited, () => '')).toBe(3);
    expect((await ask(phone, limited)).body.error.message).toContain('daily limit');
  });
});

describe('sessions', () => {
  test('an account is new, and shut out of the rest, until its profile is saved', async () => {
    const person = await signIn(phone);
    expect(outcome(await person.get('/notifications'))).toBe('403 profile_required');
    expect((await signIn(phone)).isNew).toBe(true);
    await person.put('/me', PROFILE);
    expect(outcome(await person.get('/notifications'))).toBe('200');
    expect((await signIn(phone)).isNew).toBe(false);
  });

  test('a token ends after 30 idle days, counted from its last use', async () => {
    const person = await signIn(phone);
    for (const idle of [30 * DAY_MS - 1, 30 * DAY_MS - 1]) {
      clock.advance(idle);
      expect(outcome(await person.get('/me'))).toBe('200');
    }
    clock.advance(30 * DAY_MS);
    expect(outcome(await person.get('/me'))).toBe('401 unauthorized');
  });

  test('a suspension ends tokens for good, and only the number’s owner learns of it', async () => {
    const person = await signIn(phone);
    const { id } = (await person.get('/me')).body;
    const setStatus = (status: 'active' | 'suspended') =>
      db.updateTable('users').set({ status }).where('id', '=', id).execute();
    await setStatus('suspended');
    await context.database.transact((tx) => revokeSessions(tx, id, clock.now()));

    expect(outcome(await person.get('/me'))).toBe('401 suspended');
    expect(outcome(await ask(phone))).toBe('200');
    expect(outcome(await verify(phone, wrongFor(phone)))).toBe('401 wrong_code');
    expect(outcome(await verify(phone))).toBe('403 suspended');

    await setStatus('active');
    expect(outcome(await person.get('/me'))).toBe('401 unauthorized');
    expect(outcome(await verify(phone))).toBe('200');
  });
});
