// Runs SQL that was built from fragments as a prepared statement.
import type { RawBuilder } from 'kysely';
import type { Database } from './database';

/** The query's text must come from a small fixed set; only its values may vary freely. */
export function readPrepared<Row>(database: Database, query: RawBuilder<Row>) {
  const { sql, parameters } = query.compile(database.db);
  return database.prepared<Row>(sql, parameters);
}
