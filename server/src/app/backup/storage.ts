// Opens a database as it is. Unlike a server's start, neither command may migrate it by the way.
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { runTask } from '../tasks/runTask';
import type { TaskContext } from '../../platform/task';
import type { Db } from '../../platform/db/database';
import { databaseFolder } from '../../platform/db/databaseFolder';
import { databaseOn } from '../../platform/db/databaseOn';
import type { Engine } from '../../platform/db/engine';
import { connectToHolder, FolderInUseError, lockFolder } from '../../platform/db/folderLock';
import { postgresEngine } from '../../platform/db/postgresEngine';
import { snapshotsFolder } from '../../platform/db/snapshot';

/** Its `report` may throw, which stops the job. */
export type Job = Omit<TaskContext, 'database' | 'signal'>;
type Work<T> = (db: Db) => Promise<T>;

/** Its embedded database lives in `folder`. The caller holds the lock for that. */
async function withEngine<T>({ settings, log }: Job, folder: string, work: Work<T>): Promise<T> {
  const engine: Engine = settings.databaseUrl
    ? postgresEngine(settings.databaseUrl, log)
    : await (await import('../../platform/db/embeddedEngine')).embeddedEngine(folder);
  const database = databaseOn(engine, settings.databaseUrl ? 'postgres' : 'embedded', log);
  return work(database.db).finally(() => database.close());
}

async function holding<T>(folder: string, whenInUse: string, work: () => Promise<T>): Promise<T> {
  const lock = await lockFolder(folder).catch((error: unknown) => {
    throw error instanceof FolderInUseError ? new Error(whenInUse) : error;
  });
  return work().finally(() => lock.release());
}

export const nothingToBackUp = (where: string) =>
  new Error(
    `There is no Nearby data in ${where}. Set DATA_DIR and DATABASE_URL as for the server.`,
  );

/** Opens the database to read, or a snapshot of it where a server holds the embedded one. */
export async function withSource<T>(job: Job, work: Work<T>): Promise<T> {
  const { settings } = job;
  const folder = databaseFolder(settings);
  if (settings.databaseUrl) return withEngine(job, folder, work);
  if (!existsSync(folder)) throw nothingToBackUp(settings.dataDir);

  const snapshots = snapshotsFolder(settings);
  const removeSnapshots = () => rm(snapshots, { recursive: true, force: true });
  return holding(path.dirname(snapshots), 'Another backup is running.', async () => {
    // A backup that was killed has left its own.
    await removeSnapshots();
    const server = await connectToHolder(settings.dataDir);
    server?.destroy();
    if (!server) {
      const inUse = 'The server has just started. Try again.';
      return holding(settings.dataDir, inUse, () => withEngine(job, folder, work));
    }
    try {
      return await withEngine(job, await runTask('backup', undefined, { settings }), work);
    } finally {
      await removeSnapshots();
    }
  });
}

/** Opens the database to fill. An embedded one that it had to create is removed if `work` fails. */
export async function withTarget<T>(job: Job, work: Work<T>): Promise<T> {
  const { databaseUrl, dataDir } = job.settings;
  const folder = databaseFolder(job.settings);
  if (databaseUrl) return withEngine(job, folder, work);

  const inUse = `A server is using ${dataDir}. Restore needs an empty DATA_DIR that is not in use.`;
  return holding(dataDir, inUse, () => {
    const isNew = !existsSync(folder);
    return withEngine(job, folder, work).catch(async (error: unknown) => {
      if (isNew) await rm(folder, { recursive: true });
      throw error;
    });
  });
}
