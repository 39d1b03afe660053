// `nearby reviewer`, as a process of its own beside a running server.
import { expect, test } from 'vitest';
import { runCommand, serverWithOwnStorage, succeeded } from '../support';
import { outcome } from '../support/scene';

const { nobody, env } = await serverWithOwnStorage({ local: false });

test('the printed code signs in, until it is removed', async () => {
  const phone = '+12015550124';
  const { stdout } = await runCommand(['reviewer', 'add', '+1', '(201)', '555-0124'], env);
  const code = /^The code (\d{6}) signs in \+12015550124 for 30 days/.exec(stdout)?.[1];
  await succeeded(nobody.post('/auth/phone', { phone }));
  expect(await outcome(nobody.post('/auth/verify', { phone, code }))).toBe('200');

  await runCommand(['reviewer', 'remove', phone], env);
  expect(await outcome(nobody.post('/auth/phone', { phone }))).toBe('503 sms_not_configured');
});
