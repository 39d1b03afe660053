// A release's rows: as its backup holds them, put back as it stored them, and as they are now.
import { sql } from 'kysely';
import { prepareTransaction } from '../../src/app/backup/catalogue';
import type { Manifest } from '../../src/app/backup/format';
import { dropIndexesAndForeignKeys } from '../../src/app/backup/inBulk';
import { setSequences } from '../../src/app/backup/loadRows';
import { readArchive } from '../../src/app/backup/readArchive';
import { type Job, withTarget } from '../../src/app/backup/storage';
import type { Db } from '../../src/platform/db/database';
import { folderMediaStore, mediaFolder } from '../../src/model/media/mediaStore';
import type { Release } from './releases';

/** Names as in SQL, and values in PostgreSQL's text form: '53', 't', '{en,ja}'. */
export type Row = Record<string, string | null>;
export type Tables = Record<string, Row[]>;

export async function savedIn({ backup }: Release) {
  const tables: Tables = {};
  const photos = new Map<string, Buffer>();
  let manifest!: Manifest;
  for await (const part of readArchive(backup, () => undefined)) {
    if ('manifest' in part) manifest = part.manifest;
    else if ('file' in part) photos.set(part.file, part.bytes);
    else {
      for (const values of JSON.parse(`${part.bytes}`)) {
        const row = part.table.columns.map((column, index) => [column, values[index]]);
        (tables[part.table.name] ??= []).push(Object.fromEntries(row));
      }
    }
  }
  return { manifest, tables, photos };
}

/** Storage as that release left it, made with its own recorded statements. */
export async function putInPlace(job: Job, release: Release) {
  const { manifest, tables, photos } = await savedIn(release);
  const media = folderMediaStore(mediaFolder(job.settings));
  for (const [file, bytes] of photos) await media.save(file, bytes);

  async function fill(db: Db) {
    await sql`create table schema_migrations (name text primary key)`.execute(db);
    for (const [name, statements] of Object.entries(release.migrations)) {
      for (const statement of statements) await sql.raw(statement).execute(db);
      await sql`insert into schema_migrations values (${name})`.execute(db);
    }
    const rebuild = await dropIndexesAndForeignKeys(db, Object.keys(tables));
    for (const [name, rows] of Object.entries(tables)) {
      const columns = sql.join(Object.keys(rows[0]!).map((column) => sql.id(column)));
      const values = sql.join(rows.map((row) => sql`(${sql.join(Object.values(row))})`));
      await sql`delete from ${sql.id(name)}`.execute(db);
      await sql`insert into ${sql.id(name)} (${columns}) values ${values}`.execute(db);
    }
    for (const statement of rebuild) await sql.raw(statement).execute(db);
    await setSequences(db, manifest);
  }
  await withTarget(job, (db) => db.transaction().execute(fill));
}

/** Today's rows of the same tables, with the same columns. */
export const rowsLike = (database: Db, expected: Tables) =>
  database
    .withoutPlugins()
    .transaction()
    .execute(async (db) => {
      await prepareTransaction(db);
      const tables: Tables = {};
      for (const [name, rows] of Object.entries(expected)) {
        const columns = Object.keys(rows[0] ?? {}).map((column) => `"${column}"::text`);
        const query = sql<Row>`select ${sql.raw(columns.join())} from ${sql.id(name)}`;
        tables[name] = (await query.execute(db)).rows;
      }
      return tables;
    });

export const sorted = (rows: Row[] = []) =>
  rows.toSorted((a, b) => JSON.stringify(a).localeCompare(JSON.stringify(b)));
