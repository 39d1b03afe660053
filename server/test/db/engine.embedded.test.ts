import fs from 'node:fs';
import { chmod, mkdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { FolderInUseError, lockFolder } from '../../src/platform/db/folderLock';
import { maintainEmbedded, openDatabase } from '../../src/platform/db/openDatabase';
import { readSettings } from '../../src/platform/settings';
import { freshStorage, scratchFolder, serverWithOwnStorage } from '../support';

const { db, context } = await serverWithOwnStorage();
const { database } = context;
await sql`create table notes (id integer, body text)`.execute(db);

test('every commit is synced to the disk before it is acknowledged', async () => {
  const sync = vi.spyOn(fs, 'fsyncSync');
  onTestFinished(() => sync.mockRestore());
  for (let id = 0; id < 20; id++) {
    sync.mockClear();
    await sql`insert into notes values (${id})`.execute(db);
    expect(sync).toHaveBeenCalled();
  }
});

test('the database’s folder is for its owner alone, even in a DATA_DIR that is open to all', async () => {
  const env = await freshStorage();
  const folder = path.join(env.DATA_DIR, 'database');
  for (const open of [env.DATA_DIR, folder]) await chmod(open, 0o755);
  await (await openDatabase(readSettings(env), context.log)).close();
  expect((await stat(folder)).mode & 0o777).toBe(0o700);
});

test('maintenance gives back the space of deleted rows', async () => {
  const size = async () =>
    (await database.prepared<{ size: number }>(`select pg_relation_size('notes') size`, []))[0]!
      .size;
  await sql`insert into notes select n, 'text' from generate_series(1, 20000) n`.execute(db);
  await sql`delete from notes`.execute(db);
  expect(await size()).toBeGreaterThan(500_000);
  // PostgreSQL publishes its counts of changed rows about once a second.
  await expect.poll(() => maintainEmbedded(database).then(size), { interval: 200 }).toBe(0);
});

test('a loop of queries lets timers run', async () => {
  let fired = false;
  setTimeout(() => (fired = true), 1);
  for (let turn = 0; turn < 100_000 && !fired; turn++) await database.prepared('select 1', []);
  expect(fired).toBe(true);
});

test('a transaction that waits for its own connection fails with the reason', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const stuck = database.transact(() => {
    const query = database.prepared('select 1', []);
    vi.advanceTimersByTime(10_000);
    return query;
  });
  await expect(stuck).rejects.toThrow('tx.db');
  expect(await database.prepared('select 1 as one', [])).toEqual([{ one: 1 }]);
});

test('never do two hold a folder, however long its name', async () => {
  const folder = path.join(await scratchFolder(), 'long name '.repeat(20));
  await mkdir(folder);
  const tries = await Promise.allSettled([1, 2, 3].map(() => lockFolder(folder)));
  const held = tries.flatMap((one) => (one.status === 'fulfilled' ? [one.value] : []));
  expect(held).toHaveLength(1);
  await expect(lockFolder(folder)).rejects.toThrow(FolderInUseError);
  expect((await stat(path.join(folder, 'lock'))).mode & 0o777).toBe(0o700);

  await held[0]!.release();
  await (await lockFolder(folder)).release();
});
