// `nearby backup` and `nearby restore`.
import path from 'node:path';
import { countOf } from '@nearby/core';
import type { Command } from 'commander';
import type { Summary } from '../backup/format';
import type { Job } from '../backup/storage';
import { systemClock } from '../../platform/clock';
import { createLog } from '../../platform/log';
import { readSettings } from '../../platform/settings';
import { withProgressBar } from './progressBar';

/** Ctrl-C makes the next report of progress throw, so that the job cleans up after itself. */
function runJob<T>(work: (job: Job) => Promise<T>): Promise<T> {
  let stopped = false;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopped = true));
  return withProgressBar((show) =>
    work({
      settings: readSettings(process.env),
      clock: systemClock,
      log: createLog('warn', process.stderr),
      report(progress) {
        if (stopped) throw new Error('Stopped. Nothing was changed.');
        show(progress);
      },
    }),
  );
}

const contents = ({ rowsByTable: { users = 0, activities = 0 }, photoFiles }: Summary) =>
  `${countOf(users, 'account')}, ${countOf(activities, 'activity', 'activities')} and ${countOf(photoFiles, 'photo file')}`;

async function backUpTo(name: string): Promise<void> {
  // Named in full, since `npm run` works from the checkout's root wherever it is called.
  const file = path.resolve(name);
  const { backUp } = await import('../backup/backUp');
  const summary = await runJob((job) => backUp(job, file));
  console.log(`Saved ${contents(summary)} to ${file}.`);
  if (summary.missingPhotoFiles > 0) {
    const files = countOf(summary.missingPhotoFiles, 'photo file');
    console.warn(`warning: ${files} not found: erased just now, or DATA_DIR is not the server's.`);
  }
}

async function restoreFrom(file: string): Promise<void> {
  const { restore } = await import('../backup/restore');
  const summary = await runJob((job) => restore(job, path.resolve(file)));
  console.log(`Restored ${contents(summary)}, as of ${summary.createdAt}.`);
  if (summary.unknownTables.length > 0) {
    console.warn(`warning: left out, as not Nearby's tables: ${summary.unknownTables.join(', ')}.`);
  }
}

export function addBackupCommand(program: Command): void {
  program
    .command('backup')
    .description('save all data and photos to one file, also while the server runs')
    .argument('<file>', 'a new file, such as nearby.tar.gz')
    .action(backUpTo);
  program
    .command('restore')
    .description('fill an empty DATA_DIR or database from a backup')
    .argument('<file>', 'a file made by `nearby backup`')
    .action(restoreFrom);
}
