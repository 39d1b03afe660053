// `nearby moderator add|remove`.
import type { Command } from 'commander';
import { runTask } from '../tasks/runTask';
import { phoneCommand } from './phoneCommand';

const changeRole = (isModerator: boolean) => async (phone: string) => {
  const { displayName, status } = await runTask('moderator', { phone, isModerator });

  const who = displayName ? `${displayName} (${phone})` : phone;
  console.log(`${who} is ${isModerator ? 'a moderator' : 'not a moderator'} now.`);
  if (!isModerator) return;
  if (status === 'suspended') console.log('The account is suspended, so it cannot sign in.');
  if (!displayName) console.log('The console opens once its profile is saved in the app.');
};

export function addModeratorCommand(program: Command): void {
  program
    .command('moderator')
    .description('choose who may use the console')
    .addCommand(phoneCommand('add', 'make an account a moderator', changeRole(true)))
    .addCommand(phoneCommand('remove', 'take the role from an account', changeRole(false)));
}
