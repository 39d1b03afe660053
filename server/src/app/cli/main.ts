#!/usr/bin/env node
// The `nearby` command.
import { Command } from 'commander';
import { addAccountCommand } from './accountCommand';
import { addBackupCommand } from './backupCommand';
import { addModeratorCommand } from './moderatorCommand';
import { addPlacesCommand } from './placesCommand';
import { addReviewerCommand } from './reviewerCommand';
import { addServeCommand } from './serveCommand';

const program = new Command('nearby').description('Runs and looks after a Nearby server.');
addServeCommand(program);
addModeratorCommand(program);
addReviewerCommand(program);
addAccountCommand(program);
addPlacesCommand(program);
addBackupCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${error instanceof Error ? error.message : String(error)}`);
}
