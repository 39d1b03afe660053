// Builds the Database (query builder, transactions, prepared statements) on an engine.
import { setTimeout as sleep } from 'node:timers/promises';
import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type { Log } from '../log';
import type { Database, Tx } from './database';
import type { Engine, QueryResult } from './engine';
import { prepare, preparedName } from './statement';
import type { Tables } from './tables';

const MAX_ATTEMPTS = 5;
const SERIALIZATION_FAILURE = '40001';
const DEADLOCK = '40P01';

function isWorthRetrying(error: unknown): boolean {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  return code === SERIALIZATION_FAILURE || code === DEADLOCK;
}

function withCamelCaseKeys(rows: QueryResult['rows']): unknown[] {
  const keys = Object.keys(rows[0] ?? {});
  if (!keys.some((key) => key.includes('_'))) return rows;
  const renames = keys.map(
    (key) => [key, key.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase())] as const,
  );
  return rows.map((row) => {
    const renamed: Record<string, unknown> = {};
    for (const [from, to] of renames) renamed[to] = row[from];
    return renamed;
  });
}

/** The query builder cannot name a statement, so those that are prepared are known by their text. */
const naming = (engine: Engine): Engine => ({
  ...engine,
  async connect() {
    const { query, release } = await engine.connect();
    return { query: (text, values) => query(text, values, { name: preparedName(text) }), release };
  },
});

export function databaseOn(engine: Engine, kind: Database['kind'], log: Log): Database {
  const db = new Kysely<Tables>({
    // Kysely's pool type also describes cursors, which nothing here uses.
    dialect: new PostgresDialect({ pool: naming(engine) as unknown as PostgresPool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });

  async function transactOnce<T>(work: (tx: Tx) => Promise<T>): Promise<T> {
    const effects: (() => void)[] = [];
    const result = await db
      .transaction()
      .execute((trx) => work({ db: trx, afterCommit: (effect) => effects.push(effect) }));
    for (const effect of effects) {
      try {
        effect();
      } catch (err) {
        // The write stands, so the caller must not be told that it failed.
        log.error({ err }, 'An effect failed after its transaction committed');
      }
    }
    return result;
  }

  return {
    db,
    kind,
    async transact(work) {
      for (let attempt = 1; ; attempt++) {
        try {
          return await transactOnce(work);
        } catch (error) {
          if (attempt === MAX_ATTEMPTS || !isWorthRetrying(error)) throw error;
          await sleep(Math.random() * 20 * attempt);
        }
      }
    },
    async prepared<Row>(text: string, values: readonly unknown[]) {
      const options = { name: prepare(text), isQuick: true };
      const connection = await engine.connect();
      try {
        return withCamelCaseKeys((await connection.query(text, values, options)).rows) as Row[];
      } finally {
        connection.release();
      }
    },
    close: () => engine.end(),
  };
}
