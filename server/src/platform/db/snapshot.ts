// A copy of the running embedded database as of one instant. It has one connection, so reading it
// in one long transaction would stop every request. Its files are copied while requests go on;
// they then wait only while the files that changed meanwhile are copied again.
import { constants } from 'node:fs';
import { copyFile, mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { TaskContext } from '../task';
import { databaseFolder } from './databaseFolder';
import type { Settings } from '../settings';

// The coarsest clock that a file system keeps.
const FILE_TIME_STEP_MS = 2000;

/** Each backup empties it, so its name is not one under which an operator would keep backups. */
export const snapshotsFolder = ({ dataDir }: Pick<Settings, 'dataDir'>) =>
  path.join(dataDir, 'backup-temp', 'snapshots');

/** Makes `to` equal `from`, taking it that what is there and unchanged `since` is right. */
async function mirror(from: string, to: string, since: number): Promise<void> {
  await mkdir(to, { recursive: true });
  const stale = new Set(await readdir(to));
  const entries = await readdir(from, { withFileTypes: true });
  const copies = entries.map(async (entry) => {
    const [source, copy] = [path.join(from, entry.name), path.join(to, entry.name)];
    const copiedBefore = stale.delete(entry.name);
    if (entry.isDirectory()) return mirror(source, copy, since);
    if (copiedBefore && (await stat(source)).ctimeMs < since) return;
    await copyFile(source, copy, constants.COPYFILE_FICLONE);
  });
  for (const result of await Promise.allSettled(copies)) {
    if (result.status === 'rejected') throw result.reason;
  }
  for (const name of stale) await rm(path.join(to, name), { recursive: true });
}

/** The copy is what a crash at that instant would leave, and opens the same way. */
export async function takeSnapshot({ database, settings, signal }: TaskContext): Promise<string> {
  const original = databaseFolder(settings);
  await mkdir(snapshotsFolder(settings), { recursive: true, mode: 0o700 });
  const copy = await mkdtemp(snapshotsFolder(settings) + path.sep);
  try {
    const since = (await stat(copy)).ctimeMs - FILE_TIME_STEP_MS;
    await mirror(original, copy, since).catch((error: NodeJS.ErrnoException) => {
      // The database has removed a file. The second pass sees to that.
      if (error.code !== 'ENOENT') throw error;
    });
    await database.db.connection().execute(() => mirror(original, copy, since));
    signal.throwIfAborted();
    return copy;
  } catch (error) {
    await rm(copy, { recursive: true, force: true });
    throw error;
  }
}
