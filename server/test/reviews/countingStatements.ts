// A context that counts the statements run inside its transactions.
import type { KyselyPlugin } from 'kysely';
import type { Context } from '../../src/model/context';
import type { Database } from '../../src/platform/db/database';

export function countingStatements(context: Context) {
  let statements = 0;
  const counter: KyselyPlugin = {
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      statements += 1;
      return result;
    },
  };
  const database: Database = {
    ...context.database,
    transact: (work) =>
      context.database.transact((tx) => work({ ...tx, db: tx.db.withPlugin(counter) })),
  };
  return { context: { ...context, database }, count: () => statements };
}
