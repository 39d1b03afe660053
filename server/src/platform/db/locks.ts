// Named locks, for rules that have no single row to lock.
import { sql } from 'kysely';
import type { Db } from './database';

/** Waits for the lock, in every process, and holds it until the transaction ends. */
export async function holdLock(db: Db, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}
