// A PostgreSQL server, through a pool that outlives the server's restarts.
import { Semaphore, withTimeout } from 'async-mutex';
import pg from 'pg';
import type { Log } from '../log';
import { DatabaseUnavailableError } from './database';
import type { Connection, Engine } from './engine';
import { connectionOptions, createPool, QUICK_TIMEOUT_MS, silenceCheck } from './postgresPool';

const POOL_SIZE = 10;
const QUEUE_LIMIT_MS = 10_000;
const SLOW_MS = 2000;
// Lost, shutting down, out of disk or memory, or made a read-only replica by a failover.
const CANNOT_SERVE = /^(08|57P0|53|25006)/;

function cannotServe(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return CANNOT_SERVE.test(error.code ?? '');
  return !(error instanceof TypeError);
}

function unavailable(cause: unknown): DatabaseUnavailableError {
  const { message, code } = cause as NodeJS.ErrnoException;
  return new DatabaseUnavailableError(`Cannot reach the database: ${message || code}`);
}

function connectionOn(client: pg.PoolClient, whileSlow: () => unknown): Connection {
  let lost: DatabaseUnavailableError | undefined;
  return {
    async query(text, values, { name, isQuick } = {}) {
      if (lost) throw lost;
      const query = { text, name, values: [...values], query_timeout: isQuick && QUICK_TIMEOUT_MS };
      const watchdog = setInterval(whileSlow, SLOW_MS);
      try {
        return await client.query(query);
      } catch (error) {
        if (cannotServe(error)) lost = unavailable(error);
        throw lost ?? error;
      } finally {
        clearInterval(watchdog);
      }
    },
    release: () => client.release(lost),
  };
}

export function postgresEngine(url: string, log: Log): Engine {
  const pool = createPool({ ...connectionOptions(url), max: POOL_SIZE }, log);
  const cutIfSilent = silenceCheck(pool, url);
  // In the pool's own queue, a rush for one activity would time out as if the server were gone.
  const busy = new DatabaseUnavailableError('Every database connection stayed busy.');
  const turns = withTimeout(new Semaphore(POOL_SIZE), QUEUE_LIMIT_MS, busy);
  pool.on('release', () => turns.release());
  return {
    async connect() {
      await turns.acquire().catch(() => Promise.reject(busy));
      try {
        return connectionOn(await pool.connect(), cutIfSilent);
      } catch (error) {
        // Those who wait would each spend as long on finding the same.
        turns.cancel();
        turns.release();
        throw unavailable(error);
      }
    },
    end: () => pool.end(),
  };
}
