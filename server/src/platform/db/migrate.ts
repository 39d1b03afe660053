// Brings the schema up to date, all or nothing, and safely when several servers start at once.
import { sql } from 'kysely';
import type { Database, Db } from './database';
import { holdLock } from './locks';
import { migrations } from './migrations';

/** None in a database that Nearby has never opened. */
export async function appliedMigrations(db: Db): Promise<string[]> {
  const table = await sql`select where to_regclass('schema_migrations') is not null`.execute(db);
  if (table.rows.length === 0) return [];
  const names = sql<{ name: string }>`select name from schema_migrations order by name`;
  return (await names.execute(db)).rows.map(({ name }) => name);
}

/**
 * Runs those of the `wanted` migrations that have not run yet, in the caller's transaction. With
 * none to run it writes nothing, so a server also starts on a disk that is nearly full.
 */
export async function applyMigrations(db: Db, wanted = Object.keys(migrations)): Promise<void> {
  await holdLock(db, 'migrations');
  const applied = new Set(await appliedMigrations(db));
  if (applied.size === 0) {
    await sql`create table if not exists schema_migrations (name text primary key)`.execute(db);
  }
  if ([...applied].some((name) => !(name in migrations))) {
    throw new Error('This database was made by a newer release. Upgrade Nearby to open it.');
  }
  for (const [name, steps] of Object.entries(migrations)) {
    if (applied.has(name) || !wanted.includes(name)) continue;
    for (const step of steps)
      await (typeof step === 'string' ? sql.raw(step).execute(db) : step(db));
    await sql`insert into schema_migrations values (${name})`.execute(db);
  }
}

export const migrate = (database: Database) => database.transact(({ db }) => applyMigrations(db));
