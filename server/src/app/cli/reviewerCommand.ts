// `nearby reviewer add|remove`.
import { LIMITS } from '@nearby/core';
import type { Command } from 'commander';
import { runTask } from '../tasks/runTask';
import { phoneCommand } from './phoneCommand';

const DAYS = `${LIMITS.code.reviewerDays} days`;

async function add(phone: string) {
  const { code, displayName } = await runTask('addReviewer', phone);
  console.log(`The code ${code} signs in ${phone} for ${DAYS}. The number gets no SMS meanwhile.`);
  if (displayName) console.log(`Whoever has the code gets into the account of ${displayName}.`);
}

async function remove(phone: string) {
  const hadCode = await runTask('removeReviewer', phone);
  console.log(
    `${phone} ${hadCode ? 'has lost its fixed code, and is signed out' : 'has no fixed code'}.`,
  );
}

export function addReviewerCommand(program: Command): void {
  program
    .command('reviewer')
    .description("let an app store's reviewer sign in without an SMS")
    .addCommand(phoneCommand('add', `give a number a new fixed code for ${DAYS}`, add))
    .addCommand(phoneCommand('remove', 'end its code and its sessions', remove));
}
