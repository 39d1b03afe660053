// Carries socket events between server processes, through PostgreSQL's LISTEN and NOTIFY.
import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import { connectionOptions, createPool } from '../db/postgresEngine';
import type { Log } from '../log';

export function clusterAdapter(url: string, log: Log) {
  const errorHandler = (err: Error) => log.warn({ err }, 'Cannot share events with other servers');
  // One connection, so that events arrive in the order in which they were sent.
  const sender = createPool(url, 1, log);
  let listener: pg.Client | undefined;
  let closed = false;

  // The adapter never gives back a listener that it lost, so a pool would leak one per restart.
  async function connect() {
    const client = new pg.Client(connectionOptions(url)).on('error', errorHandler);
    listener = client;
    // Once closed, an answer of either kind would make the adapter try again.
    const answer = client.connect().finally(() => (closed ? new Promise(() => {}) : undefined));
    await answer;
    return Object.assign(client, { release: () => undefined });
  }

  const pool = { query: sender.query.bind(sender), connect } as unknown as pg.Pool;
  return {
    adapter: createAdapter(pool, { errorHandler }),
    async close() {
      closed = true;
      await Promise.all([listener?.removeAllListeners('end').end(), sender.end()]);
    },
  };
}
