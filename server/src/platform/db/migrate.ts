// Brings the schema up to date, all or nothing, and safely when several servers start at once.
import { sql } from 'kysely';
import type { Database, Db } from './database';
import { holdLock } from './locks';
import { migrations } from './migrations';

/** Runs those of the `wanted` migrations that have not run yet, in the caller's transaction. */
export async function applyMigrations(db: Db, wanted = Object.keys(migrations)): Promise<void> {
  await holdLock(db, 'migrations');
  await sql`create table if not exists schema_migrations (name text primary key)`.execute(db);
  const { rows } = await sql<{ name: string }>`select name from schema_migrations`.execute(db);
  const applied = new Set(rows.map(({ name }) => name));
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
