// `nearby moderator`, as a process of its own beside a running server.
import { expect, test } from 'vitest';
import { runCommand, serverWithOwnStorage } from '../support';
import { outcome } from '../support/scene';

const { signUp, env } = await serverWithOwnStorage();

test('the role is granted and taken at once, with the number as people type it', async () => {
  const person = await signUp({ phone: '+12015550124', displayName: 'Robin' });
  const queue = () => outcome(person.get('/moderation/reports'));

  expect(await runCommand(['moderator', 'add', '+1', '(201)', '555-0124'], env)).toMatchObject({
    exitCode: 0,
    stdout: 'Robin (+12015550124) is a moderator now.\n',
  });
  expect(await queue()).toBe('200');
  await runCommand(['moderator', 'remove', '201 555 0124', '--region', 'us'], env);
  expect(await queue()).toBe('403 moderators_only');
});

test.each([
  ['+12015550199', 'No account has the number +12015550199'],
  ['2015550124', 'start the number with +'],
])('%s is refused with the reason', async (phone, reason) => {
  expect(await runCommand(['moderator', 'add', phone], env)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(reason),
  });
});
