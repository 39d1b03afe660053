// The one interface to the database, whichever engine is behind it.
import type { Kysely } from 'kysely';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

export interface Tx {
  db: Db;
  /** Runs once the transaction has committed, and never if it rolls back. */
  afterCommit(effect: () => void): void;
}

export interface Database {
  db: Db;
  kind: 'embedded' | 'postgres';
  /**
   * `work` runs again after a deadlock, so outside effects belong in `afterCommit`. Inside it, use
   * only `tx.db`: the embedded database has one connection, and the transaction holds it.
   */
  transact<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
  /**
   * The hot path: a quick statement that is planned once per connection, so `text` must come from
   * a small fixed set. Column names come back in camelCase, as they do through `db`.
   */
  prepared<Row>(text: string, values: readonly unknown[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** The database is down or too busy. The same request may succeed in a moment. */
export class DatabaseUnavailableError extends Error {}

export class DiskFullError extends DatabaseUnavailableError {
  constructor() {
    super('The server’s disk is full, so nothing can be saved for now. Try again later.');
  }
}
