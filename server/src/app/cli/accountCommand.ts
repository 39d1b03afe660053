// `nearby account delete`.
import type { Command } from 'commander';
import { runTask } from '../tasks/runTask';
import { phoneCommand } from './phoneCommand';

async function deleteAccount(phone: string, { yes = false }: { yes?: boolean }) {
  const { displayName } = await runTask('deleteAccount', { phone, isConfirmed: yes });
  const who = displayName ? `${displayName} (${phone})` : phone;
  if (!yes) throw new Error(`Add --yes to delete the account of ${who}. It cannot be undone.`);
  console.log(`The account of ${who} is deleted.`);
}

export function addAccountCommand(program: Command): void {
  const deletion = phoneCommand('delete', 'delete it as the app would', deleteAccount);
  program
    .command('account')
    .description('act for someone who cannot sign in')
    .addCommand(deletion.option('--yes', 'without this, the account is only named'));
}
