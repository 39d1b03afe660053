// `nearby moderator add|remove`.
import { readPhone } from '@nearby/core';
import type { Command } from 'commander';
import { runTask } from '../tasks/runTask';

async function changeRole(isModerator: boolean, typed: string[], region?: string) {
  const reading = readPhone(typed.join(' '), region);
  if (!reading.ok) throw new Error(reading.message);
  const phone = reading.e164;
  const { displayName, status } = await runTask('moderator', { phone, isModerator });

  const who = displayName ? `${displayName} (${phone})` : phone;
  console.log(`${who} is ${isModerator ? 'a moderator' : 'not a moderator'} now.`);
  if (!isModerator) return;
  if (status === 'suspended') console.log('The account is suspended, so it cannot sign in.');
  if (!displayName) console.log('The console opens once its profile is saved in the app.');
}

export function addModeratorCommand(program: Command): void {
  const moderator = program.command('moderator').description('choose who may use the console');
  const changes = [
    ['add', 'make an account a moderator', true],
    ['remove', 'take the role from an account', false],
  ] as const;
  for (const [name, description, isModerator] of changes) {
    moderator
      .command(name)
      .description(description)
      // The shell splits a number that is typed with spaces.
      .argument('<phone...>', 'its number, such as +1 201 555 0124')
      .option('--region <country>', 'the two-letter country of a number without +')
      .action((typed: string[], { region }: { region?: string }) =>
        changeRole(isModerator, typed, region),
      );
  }
}
