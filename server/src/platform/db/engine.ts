// What an engine provides, and how values are read from either one.
import pg from 'pg';

export interface QueryResult {
  command: string;
  rowCount: number | null;
  rows: Record<string, unknown>[];
}

interface QueryOptions {
  /** With one, the statement is prepared on first use and reused after that. */
  name?: string;
  /** It waits for no lock, so a long silence means a lost connection. */
  isQuick?: boolean;
}

export interface Connection {
  query(text: string, values: readonly unknown[], options?: QueryOptions): Promise<QueryResult>;
  release(): void;
}

export interface Engine {
  connect(): Promise<Connection>;
  end(): Promise<void>;
}

export const columnTypes = new pg.TypeOverrides();
// A date is a day on the calendar; as a Date it would shift with the server's zone.
columnTypes.setTypeParser(pg.types.builtins.DATE, (day) => day);
columnTypes.setTypeParser(pg.types.builtins.INT8, Number);
