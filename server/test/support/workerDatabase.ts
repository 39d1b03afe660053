// One embedded database for all the files of a worker: emptying it is far quicker than a new one.
import { sql } from 'kysely';
import { databaseFolder } from '../../src/platform/db/databaseFolder';
import { databaseOn } from '../../src/platform/db/databaseOn';
import { embeddedEngine } from '../../src/platform/db/embeddedEngine';
import { createLog } from '../../src/platform/log';
import { freshStorage } from './storage';

const FILLED_BY_MIGRATIONS = ['schema_migrations', 'server_secret'];

async function open() {
  const { DATA_DIR: dataDir } = await freshStorage();
  const engine = await embeddedEngine(databaseFolder({ dataDir }));
  return databaseOn(engine, 'embedded', createLog('error', process.stderr));
}

let opened: ReturnType<typeof open> | undefined;

export async function emptiedWorkerDatabase() {
  const database = await (opened ??= open());
  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables
    where schemaname = 'public' and tablename <> all(${FILLED_BY_MIGRATIONS})`.execute(database.db);
  const tables = sql.join(rows.map(({ name }) => sql.id(name)));
  await sql`truncate ${tables} restart identity`.execute(database.db);
  return database;
}
