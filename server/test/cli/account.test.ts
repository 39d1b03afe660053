// `nearby account delete`, as a process of its own beside a running server.
import { expect, test } from 'vitest';
import { runTask } from '../../src/app/tasks/runTask';
import { newModerator, trySignIn } from '../safety/support';
import { runCommand, serverWithOwnStorage, succeeded } from '../support';
import { allPages, outcome } from '../support/scene';

const server = await serverWithOwnStorage();

test('it names the account, and with --yes deletes it and tells its guests', async () => {
  const host = await server.signUp({ phone: '+12015550124', displayName: 'Hana' });
  const guest = await server.signUp();
  const { id } = await server.publish(host);
  await succeeded(guest.post(`/activities/${id}/join`));
  const command = ['account', 'delete', '+1', '201', '555-0124'];

  expect(await runCommand(command, server.env)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Add --yes to delete the account of Hana (+12015550124)'),
  });
  expect(await outcome(host.get('/me'))).toBe('200');

  expect(await runCommand([...command, '--yes'], server.env)).toMatchObject({ exitCode: 0 });
  expect(await outcome(host.get('/me'))).toBe('401 unauthorized');
  expect(await allPages(guest, '/notifications')).toMatchObject([{ type: 'cancelled' }]);
});

test('a suspended account goes too, and its number stays barred', async () => {
  const person = await server.signUp();
  await (await newModerator(server)).suspend(person);
  const { phone } = person;
  const remove = () => runTask('deleteAccount', { phone, isConfirmed: true }, server.context);

  await remove();
  await expect(remove()).rejects.toThrow(`No account has the number ${phone}.`);
  expect(await outcome(trySignIn(server, phone))).toBe('403 suspended');
});
