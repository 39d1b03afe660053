import { expect, test } from 'vitest';
import { freshStorage, httpClient, runCommand, serveCommand, signUpAt } from '../support';

test('the folder refuses a second server, and outlives both a kill and a clean stop', async () => {
  const env = await freshStorage();
  const first = await serveCommand(env);
  const { token } = await signUpAt(first.url, { displayName: 'Before the kill' });

  const second = await runCommand(['serve', '--local'], env);
  expect(second.exitCode).toBe(1);
  expect(second.stderr).toMatch(/^error: Another process is using .*DATA_DIR\.\n$/);

  await first.stop('SIGKILL');
  const third = await serveCommand(env, []);
  expect(first.output.stdout).not.toContain('CONTACT_EMAIL');
  expect(third.output.stdout).toContain('Set CONTACT_EMAIL');
  const { body } = await httpClient(third.url, token).get('/me');
  expect(body.displayName).toBe('Before the kill');
  expect(await third.stop('SIGINT')).toMatchObject({ exitCode: 0, stderr: '' });
});

test('a wrong setting stops it with one line', async () => {
  expect(await runCommand(['serve'], { PORT: 'x' })).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: 'error: PORT must be a number from 0 to 65535.\n',
  });
});

test('a DATA_DIR that cannot be written stops it with the way out', async () => {
  const { exitCode, stderr } = await runCommand(['serve'], {
    DATA_DIR: `${import.meta.filename}/data`,
  });
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^error: Cannot write to \S+\/data\. Set DATA_DIR to .*\n$/);
});
