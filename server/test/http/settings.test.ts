import path from 'node:path';
import { expect, test } from 'vitest';
import { readSettings } from '../../src/platform/settings';

test('the defaults are safe, and an empty variable is an unset one', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ', LOCAL: 'true' })).toMatchObject({
    local: false,
    port: 3000,
    host: '127.0.0.1',
    dataDir: path.resolve('data'),
    databaseUrl: undefined,
    trustedProxies: [],
    smsDailyLimit: 1000,
  });
});

test.each([
  ['PORT', '65536'],
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'mysql://user:secret@host/db'],
  ['PUBLIC_URL', 'example.com'],
  ['SMS_WEBHOOK_URL', 'ftp://example.com'],
  ['SMS_DAILY_LIMIT', '0'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '1'],
  ['TRUSTED_PROXIES', '10.0.0.1, 0.0.0.0/0'],
  ['CONTACT_EMAIL', 'help'],
  ['PLAY_STORE_URL', 'javascript:alert(1)'],
  ['IOS_APP_ID', 'com.example.nearby'],
  ['ANDROID_CERT_SHA256', 'AB:CD'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must`));
});

test('--local does not start in production, and --lan needs it', () => {
  expect(() => readSettings({ NODE_ENV: 'production' }, { local: true })).toThrow('production');
  expect(() => readSettings({}, { lan: true })).toThrow('--local');
});
