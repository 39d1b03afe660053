// Fills an empty database with a backup's rows, inside one transaction.
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { holdLock } from '../../platform/db/locks';
import { appliedMigrations, applyMigrations } from '../../platform/db/migrate';
import { listTables, prepareTransaction, type Table } from './catalogue';
import type { Manifest } from './format';
import { dropIndexesAndForeignKeys } from './inBulk';

const FILLED_BY_MIGRATIONS = ['server_secret'];

type SavedTable = Manifest['tables'][number];

async function assertEmpty(db: Db, manifest: Manifest): Promise<void> {
  for (const { name } of await listTables(db)) {
    if (FILLED_BY_MIGRATIONS.includes(name)) continue;
    // Kept from writers, so that it is still empty when the rows go in.
    await sql`lock table ${sql.id(name)} in exclusive mode`.execute(db);
    const { rows } = await sql`select from ${sql.id(name)} limit 1`.execute(db);
    if (rows.length > 0) {
      throw new Error(`The database is not empty: it has ${name}. Restore into a new one.`);
    }
  }
  if ((await appliedMigrations(db)).some((name) => !manifest.migrations.includes(name))) {
    throw new Error(
      'The database was set up by a later release than the backup. Restore into a new one, before any server has opened it.',
    );
  }
}

/** Brings an empty database to the backup's version, and returns its tables that the backup has. */
export async function prepareTables(db: Db, manifest: Manifest) {
  await prepareTransaction(db);
  await holdLock(db, 'migrations');
  await assertEmpty(db, manifest);
  await applyMigrations(db, manifest.migrations);
  const saved = new Set(manifest.tables.map(({ name }) => name));
  const tables = (await listTables(db)).filter(({ name }) => saved.has(name));
  const names = tables.map(({ name }) => name);
  const rebuild = await dropIndexesAndForeignKeys(db, names);
  for (const name of names) await sql`delete from ${sql.id(name)}`.execute(db);
  return { tables, rebuild };
}

/** Names and types come from this database. The file supplies only values. */
export async function insertRows(db: Db, table: Table, saved: SavedTable, json: string) {
  const columns = table.columns.filter(({ name }) => saved.columns.includes(name));
  const values = columns.map(
    ({ name, type }) => sql`(saved ->> ${sql.lit(saved.columns.indexOf(name))})::${sql.raw(type)}`,
  );
  await sql`
    insert into ${sql.id(table.name)} (${sql.join(columns.map(({ name }) => sql.id(name)))})
    overriding system value
    select ${sql.join(values)} from jsonb_array_elements(${json}::jsonb) saved`.execute(db);
}

export async function setSequences(db: Db, { sequences }: Manifest): Promise<void> {
  await sql`
    select setval(quote_ident(name), value)
    from json_to_recordset(${JSON.stringify(sequences)}::json) as saved (name text, value bigint)
    join pg_sequences on sequencename = name and schemaname = current_schema()`.execute(db);
}
