// Carries socket events between server processes, through PostgreSQL's LISTEN and NOTIFY.
import { EventEmitter } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import { connectionOptions, createPool, QUICK_TIMEOUT_MS } from '../../platform/db/postgresPool';
import type { Log } from '../../platform/log';
import { repeat } from '../../platform/repeat';

const PING_EVERY_MS = 3000;

export function clusterAdapter(url: string, log: Log) {
  const errorHandler = (err: Error) => log.warn({ err }, 'Cannot share events with other servers');
  const options = { ...connectionOptions(url), query_timeout: QUICK_TIMEOUT_MS };
  // One connection, so that events arrive in the order in which they were sent.
  const sender = createPool({ ...options, max: 1 }, log);
  /** Emits `listening` at the start, and again each time that a lost listener is replaced. */
  const events = new EventEmitter<{ listening: [] }>();
  let listener: pg.Client | undefined;
  let closed = false;

  // A failure ends the connection, and that alone has the adapter connect again: told of the
  // failure as well, it would connect twice and deliver every event twice.
  const queryOrEnd = (client: pg.Client, text: string) =>
    client.query(text).catch(() => void client.connection.stream.destroy());

  // The adapter never gives back a listener that it lost, so a pool would leak one per restart.
  async function connect() {
    const client = new pg.Client(options).on('error', errorHandler);
    // Once closed, an answer of either kind would make the adapter try again.
    await client.connect().finally(() => {
      if (!closed) return undefined;
      void client.end();
      return new Promise(() => {});
    });
    listener = client.once('end', () => (listener = undefined));
    return {
      on: client.on.bind(client),
      removeAllListeners: client.removeAllListeners.bind(client),
      release: () => undefined,
      async query(listen: string) {
        if (await queryOrEnd(client, listen)) events.emit('listening');
      },
    };
  }

  // A connection that only listens would never notice that the database has fallen silent.
  const ping = repeat('Checking the listener', PING_EVERY_MS, log, async () => {
    if (listener) await queryOrEnd(listener, 'select 1');
  });

  const pool = { query: sender.query.bind(sender), connect } as unknown as pg.Pool;
  return {
    adapter: createAdapter(pool, { errorHandler }),
    events,
    async close() {
      closed = true;
      // Not awaited: a silent database would never confirm it.
      void listener?.removeAllListeners('end').end();
      await Promise.all([ping.stop(), sender.end()]);
    },
  };
}
