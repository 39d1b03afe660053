// A PostgreSQL server, through a pool that outlives the server's restarts.
import pg from 'pg';
import type { Log } from '../log';
import { DatabaseUnavailableError } from './database';
import { columnTypes, type Connection, type Engine } from './engine';

const CONNECT_TIMEOUT_MS = 3000;
// Every request begins with a prepared statement, so this bounds the wait on a frozen server.
const PREPARED_TIMEOUT_MS = 5000;
const CONNECTION_LOST = /^(08|57P0)/;

export function connectionOptions(url: string): pg.ClientConfig {
  return { connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };
}

export function createPool(url: string, size: number, log: Log): pg.Pool {
  const pool = new pg.Pool({ ...connectionOptions(url), max: size, types: columnTypes });
  pool.on('error', (err) => log.warn({ err }, 'Lost an idle database connection'));
  // A connection in use reports its loss through the query too. Unheard, it would end the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

function isConnectionLost(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return CONNECTION_LOST.test(error.code ?? '');
  return !(error instanceof TypeError);
}

function unavailable(cause: unknown): DatabaseUnavailableError {
  const { message, code } = cause as NodeJS.ErrnoException;
  return new DatabaseUnavailableError(`Cannot reach the database: ${message || code}`);
}

function connectionOn(client: pg.PoolClient): Connection {
  let lost: DatabaseUnavailableError | undefined;
  return {
    async query(text, values, name) {
      if (lost) throw lost;
      const query = { text, name, values: [...values], query_timeout: name && PREPARED_TIMEOUT_MS };
      try {
        return await client.query(query);
      } catch (error) {
        if (isConnectionLost(error)) lost = unavailable(error);
        throw lost ?? error;
      }
    },
    release: () => client.release(lost),
  };
}

export function postgresEngine(url: string, log: Log): Engine {
  const pool = createPool(url, 10, log);
  return {
    connect: () =>
      pool.connect().then(connectionOn, (error: unknown) => Promise.reject(unavailable(error))),
    end: () => pool.end(),
  };
}
