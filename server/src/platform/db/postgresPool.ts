// Connections to a PostgreSQL server, set up so that neither side waits long for one that is gone.
import pg from 'pg';
import type { Log } from '../log';
import { columnTypes } from './engine';

/** For statements that always take a moment, so that a longer wait means a lost connection. */
export const QUICK_TIMEOUT_MS = 5000;
const CONNECT_TIMEOUT_MS = 3000;
const KEEP_ALIVE_SEC = 10;

// By default PostgreSQL keeps the locks of a machine that has vanished for over two hours, and
// compiles a statement that it guesses to be costly, which takes longer than any search does.
const SESSION_SETTINGS = {
  text: `set tcp_keepalives_idle = ${KEEP_ALIVE_SEC}; set tcp_keepalives_interval = 2; set jit = off`,
  query_timeout: QUICK_TIMEOUT_MS,
};

export const connectionOptions = (url: string): pg.ClientConfig => ({
  connectionString: url,
  connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  keepAlive: true,
  keepAliveInitialDelayMillis: KEEP_ALIVE_SEC * 1000,
});

export function createPool(options: pg.PoolConfig, log: Log): pg.Pool {
  const pool = new pg.Pool({
    ...options,
    types: columnTypes,
    // A connection in use reports its loss through the query too. Unheard, it would end the process.
    onConnect: (client) => client.on('error', () => undefined).query(SESSION_SETTINGS),
  });
  return pool.on('error', (err) => log.warn({ err }, 'Lost an idle database connection'));
}

/** A refusal, such as "too many clients", is an answer too. */
async function isAnswering(url: string): Promise<boolean> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: QUICK_TIMEOUT_MS,
  });
  try {
    await client.on('error', () => undefined).connect();
    void client.end();
    return true;
  } catch (error) {
    return error instanceof pg.DatabaseError;
  }
}

/**
 * Returns a function to call when a statement is slow. A statement may rightly run for minutes, so
 * only if the server does not answer a new connection either are the pool's connections cut.
 */
export function silenceCheck(pool: pg.Pool, url: string): () => Promise<void> {
  const clients = new Set<pg.Client>();
  pool.on('connect', (client) => clients.add(client));
  pool.on('remove', (client) => clients.delete(client));
  let isChecking = false;

  return async () => {
    if (isChecking) return;
    isChecking = true;
    const suspects = [...clients];
    if (!(await isAnswering(url))) suspects.forEach((client) => client.connection.stream.destroy());
    isChecking = false;
  };
}
