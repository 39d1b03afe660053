// Writes every table and photo to one file, as they were at one instant.
import { smallPhotoUrl } from '@nearby/core';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { folderMediaStore, mediaFolder } from '../../model/media/mediaStore';
import { appliedMigrations } from '../../platform/db/migrate';
import { listSequences, listTables, prepareTransaction } from './catalogue';
import {
  type Entry,
  FORMAT,
  FORMAT_VERSION,
  type Manifest,
  MANIFEST_ENTRY,
  photoEntry,
  rowsEntry,
  summaryOf,
} from './format';
import { type Job, nothingToBackUp, withSource } from './storage';
import { assertNewFile, writeArchive } from './writeArchive';

const BATCH_ROWS = 2000;

async function* batchesOf(db: Db, table: string, text: RawBuilder<string>) {
  await sql`declare batches no scroll cursor for
    select ${text} as text from ${sql.id(table)}`.execute(db);
  for (;;) {
    const next = sql<{ text: string }>`fetch ${sql.lit(BATCH_ROWS)} from batches`;
    const { rows } = await next.execute(db);
    if (rows.length === 0) break;
    yield rows.map((row) => row.text);
  }
  await sql`close batches`.execute(db);
}

async function describe(db: Db, now: Date): Promise<Manifest> {
  const migrations = await appliedMigrations(db);
  if (migrations.length === 0) throw nothingToBackUp('that database');
  const tables = [];
  for (const { name, columns } of await listTables(db)) {
    const count = sql<{ rows: number }>`select count(*) as rows from ${sql.id(name)}`;
    const [{ rows = 0 } = {}] = (await count.execute(db)).rows;
    tables.push({ name, columns: columns.map((column) => column.name), rows });
  }
  const label = { format: FORMAT, version: FORMAT_VERSION, createdAt: now.toISOString() } as const;
  return { ...label, migrations, tables, sequences: await listSequences(db) };
}

async function* rowEntries(job: Job, db: Db, { tables }: Manifest): AsyncGenerator<Entry> {
  const total = tables.reduce((sum, { rows }) => sum + rows, 0);
  let done = 0;
  for (const [index, { name, columns }] of tables.entries()) {
    const values = sql.join(columns.map((column) => sql`${sql.id(column)}::text`));
    for await (const rows of batchesOf(db, name, sql`to_json(array[${values}])::text`)) {
      yield { name: rowsEntry(index, done), bytes: Buffer.from(`[${rows.join(',\n')}]`) };
      job.report({ label: 'Saving rows', done: (done += rows.length), total });
    }
  }
}

async function writeBackup(job: Job, db: Db, file: string) {
  await prepareTransaction(db);
  const manifest = await describe(db, job.clock.now());
  const folder = mediaFolder(job.settings);
  const media = folderMediaStore(folder);
  const total = 2 * (manifest.tables.find(({ name }) => name === 'media')?.rows ?? 0);
  if (total > 0 && !existsSync(folder)) {
    throw new Error(`The photos' folder ${folder} is missing. Set DATA_DIR as for the server.`);
  }
  const files = { saved: 0, missing: 0 };

  async function* entries(): AsyncGenerator<Entry> {
    yield { name: MANIFEST_ENTRY, bytes: Buffer.from(JSON.stringify(manifest)) };
    // Photos go first: files are outside the snapshot, and their owners can erase them meanwhile.
    for await (const photos of batchesOf(db, 'media', sql`url`)) {
      for (const url of photos.flatMap((full) => [full, smallPhotoUrl(full)])) {
        const bytes = await media.read(url);
        if (bytes) yield { name: photoEntry(path.basename(url)), bytes };
        files[bytes ? 'saved' : 'missing'] += 1;
        job.report({ label: 'Saving photos', done: files.saved + files.missing, total });
      }
    }
    yield* rowEntries(job, db, manifest);
  }

  await writeArchive(file, entries());
  return { ...summaryOf(manifest, files.saved), missingPhotoFiles: files.missing };
}

export async function backUp(job: Job, file: string) {
  assertNewFile(file);
  return withSource(job, (source) =>
    source
      // The catalogue's names are to be used as they are, capitals too.
      .withoutPlugins()
      .transaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only')
      .execute((db) => writeBackup(job, db, file)),
  );
}
