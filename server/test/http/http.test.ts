import { mkdir, writeFile } from 'node:fs/promises';
import { get } from 'node:http';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { CALLS, errorSchema, MINUTE_MS } from '@nearby/core';
import { describe, expect, test } from 'vitest';
import { localModeRefusal } from '../../src/platform/http/localMode';
import { connectSocket, scratchFolder, testServer } from '../support';

const WEB_DIR = await scratchFolder();
await mkdir(path.join(WEB_DIR, '_expo/static'), { recursive: true });
await writeFile(path.join(WEB_DIR, 'index.html'), '<p>The app</p>');
await writeFile(path.join(WEB_DIR, '_expo/static/entry-1a2b.js'), 'run()');
await writeFile(path.join(WEB_DIR, '_expo/static/entry-1a2b.js.gz'), gzipSync('run()'));

const { url, nobody, signUp, clock } = await testServer({
  env: { WEB_DIR, CONSOLE_DIR: path.join(WEB_DIR, 'absent'), CONTACT_EMAIL: 'help@example.com' },
});

describe('every failure has the one error shape', () => {
  const post = (body: string, type = 'application/json') => ({
    method: 'POST',
    body,
    headers: { 'content-type': type },
  });

  test.each([
    ['bad JSON', '/auth/phone', post('{"phone":'), 400, 'invalid_json'],
    ['a list for an object', '/auth/phone', post('[]'), 400, 'invalid'],
    ['an empty body', '/auth/phone', post(''), 400, 'invalid'],
    ['deep nesting', '/auth/phone', post('['.repeat(30_000) + ']'.repeat(30_000)), 400, 'invalid'],
    [
      'a form',
      '/auth/phone',
      post('a=1', 'application/x-www-form-urlencoded'),
      415,
      'wrong_content_type',
    ],
    ['plain text', '/auth/phone', post('{}', 'text/plain'), 415, 'wrong_content_type'],
    ['64 KB', '/auth/phone', post('{}'.padEnd(65_536)), 400, 'invalid'],
    ['a byte more', '/auth/phone', post('{}'.padEnd(65_537)), 413, 'body_too_large'],
    ['no token, before the body', '/auth/sign-out', post('{'), 401, 'unauthorized'],
    ['an unknown route', '/nowhere', post('x', 'text/plain'), 404, 'not_found'],
    ['a long id', `/media/${'x'.repeat(500)}`, {}, 404, 'not_found'],
    ['a broken address', '/media/%E0%A4%A', {}, 400, 'bad_request'],
    ['huge headers', '/health', { headers: { cookie: 'x'.repeat(20_000) } }, 431, 'bad_request'],
    ['a missing file', '/app/_expo/static/gone.js', {}, 404, 'not_found'],
    ['a way out of the folder', '/app/..%2F..%2Fsecret.txt', {}, 403, 'bad_request'],
  ])('%s', async (_name, route, request, status, code) => {
    const response = await fetch(url + route, request);
    const { error } = errorSchema.parse(await response.json());
    expect([response.status, error.code]).toEqual([status, code]);
    expect('fields' in error).toBe(status === 400);
  });

  test('a 400 leads with the first field’s message', async () => {
    const { body } = await nobody.post('/auth/verify', {});
    expect(body.error).toEqual({
      code: 'invalid',
      message: 'Enter your phone number.',
      fields: { phone: 'Enter your phone number.', code: 'Enter the 6-digit code.' },
    });
  });
});

test('an account makes 600 requests a minute', async () => {
  const [person, other] = [await signUp(), await signUp()];
  clock.advance(MINUTE_MS);
  for (let made = 0; made < 600; made++) expect((await person.put('/me')).status).toBe(400);
  const { status, body, headers } = await person.get('/me');
  expect([status, body.error.retryAfterSec, headers.get('retry-after')]).toEqual([429, 60, '60']);
  expect((await other.get('/me')).status).toBe(200);
  clock.advance(MINUTE_MS);
  expect((await person.get('/me')).status).toBe(200);
});

test('the API document describes bodies, errors and access', async () => {
  const { paths } = (await nobody.get('/openapi.json')).body;
  const { requestBody, responses, security } = paths['/me'].put;
  expect(requestBody.content['application/json'].schema.required).toContain('birthDate');
  expect(Object.keys(responses)).toEqual(['200', 'default']);
  expect([security, paths['/auth/phone'].post.security]).toEqual([[{ token: [] }], []]);
  expect(paths['/media'].post.requestBody.content).toHaveProperty(['multipart/form-data']);
});

test('every call of the contract is served', async () => {
  const { paths } = (await nobody.get('/openapi.json')).body;
  const unserved = Object.keys(CALLS).filter((call) => {
    const [method, route] = call.replace(/:(\w+)/g, '{$1}').split(' ');
    return !paths[route]?.[method.toLowerCase()];
  });
  expect(unserved).toEqual([]);
});

test('health and public settings need no token', async () => {
  expect((await nobody.get('/health')).status).toBe(200);
  const meta = { contactEmail: 'help@example.com', publicUrl: url, sendsPushes: false };
  expect((await nobody.get('/meta')).body).toEqual(meta);
});

describe('pages', () => {
  test('the app answers every one of its routes, and is never cached for long', async () => {
    for (const route of ['/', '/app']) {
      expect((await nobody.get(route)).headers.get('location')).toBe('/app/');
    }
    for (const route of ['/app/', '/app/activity/12?from=link']) {
      const { body, headers } = await nobody.get(route);
      expect([body, headers.get('cache-control')]).toEqual(['<p>The app</p>', 'public, max-age=0']);
      expect(headers.get('content-security-policy')).toContain("default-src 'self'");
      expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
    }
  });

  test('hashed files are cached for a year, and compressed when the build did so', async () => {
    const { body, headers } = await nobody.get('/app/_expo/static/entry-1a2b.js');
    expect([body, headers.get('content-encoding')]).toEqual(['run()', 'gzip']);
    expect(headers.get('content-type')).toContain('javascript');
    expect(headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
  });

  test('a page that was not built says so', async () => {
    expect((await nobody.get('/console/')).body.error.message).toContain('not been built');
  });
});

describe('--local', () => {
  test.each([
    ['127.0.0.1', 'localhost:3000', true, true],
    ['::1', '[::1]:3000', true, true],
    ['::ffff:127.0.0.1', '10.0.2.2:3000', true, true],
    ['192.168.1.20', '192.168.1.2:3000', false, true],
    ['192.168.1.20', 'laptop.local:3000', false, true],
    ['203.0.113.9', 'localhost:3000', false, false],
    ['127.0.0.1', 'example.com', false, false],
    ['127.0.0.1', '127.0.0.1.example.com', false, false],
    ['127.0.0.1', undefined, false, false],
  ])('from %s to %s: answered %s, with --lan %s', (remoteAddress, host, plain, withLan) => {
    const isAnswered = (lan: boolean) =>
      !localModeRefusal({ headers: { host }, socket: { remoteAddress } }, { local: true, lan });
    expect([isAnswered(false), isAnswered(true)]).toEqual([plain, withLan]);
  });

  test.each([{ 'x-forwarded-for': '127.0.0.1' }, { forwarded: 'for=_a' }, { host: 'example.com' }])(
    'a request or socket with %j is refused',
    async (headers) => {
      const status = await new Promise((resolve) =>
        get(`${url}/health`, { headers }, (response) => resolve(response.resume().statusCode)),
      );
      expect(status).toBe(403);
      const { token } = await signUp();
      await expect(connectSocket(url, token, headers)).rejects.toThrow('websocket error');
    },
  );

  test('only pages on this machine may call it from another origin', async () => {
    const allowed = async (origin: string) => {
      const asking = { origin, 'access-control-request-method': 'PUT' };
      const { headers } = await nobody.request('OPTIONS', '/me', undefined, asking);
      return headers.get('access-control-allow-origin');
    };
    expect(await allowed('http://localhost:8081')).toBe('http://localhost:8081');
    expect(await allowed('https://example.com')).toBeNull();
  });
});
