// A real server on a real port, with a fresh database and a clock that the test moves.
import type { Activity, NewActivity } from '@nearby/core';
import { afterAll } from 'vitest';
import { createLog } from '../../src/platform/log';
import { type Overrides, startServer } from '../../src/app/server';
import { readSettings } from '../../src/platform/settings';
import { type Client, httpClient, succeeded } from './client';
import { fakeClock } from './clock';
import { activityBodyAt, signInAt, signUpWithoutCode } from './people';
import { connectSocket } from './socket';
import { freshStorage, onPostgres, untouchedStorage } from './storage';
import { emptiedWorkerDatabase } from './workerDatabase';

interface Options extends Omit<Overrides, 'clock'> {
  /** Settings by their variable names. With DATA_DIR, the server opens that storage. */
  env?: Record<string, string>;
  local?: boolean;
  lan?: boolean;
  clock?: ReturnType<typeof fakeClock>;
}

/** The caller closes it. Background work runs only through `runChores`. */
export async function startTestServer(options: Options = {}) {
  const { env: given, local = true, lan, clock = fakeClock(), ...overrides } = options;
  const env = { ...(given?.DATA_DIR ? {} : await freshStorage()), ...given, PORT: '0' };
  const server = await startServer(readSettings(env, { local, lan }), {
    clock,
    log: createLog('error', process.stderr),
    timers: false,
    ...overrides,
  });
  const { url, context } = server;
  const activityBody = (fields?: Partial<NewActivity>) => activityBodyAt(clock.now(), fields);
  return {
    ...server,
    env,
    clock,
    db: context.database.db,
    nobody: httpClient(url),
    signIn: signInAt.bind(null, url),
    signUp: signUpWithoutCode.bind(null, server),
    activityBody,
    publish: (host: Client, fields?: Partial<NewActivity>): Promise<Activity> =>
      succeeded(host.post('/activities', activityBody(fields))),
    connect: ({ token }: { token: string }) => connectSocket(url, token),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** As `testServer`, for tests that change the schema or the engine, or lead a command to `env`. */
export async function serverWithOwnStorage(options?: Options): Promise<TestServer> {
  const server = await startTestServer(options);
  afterAll(server.close);
  return server;
}

/** Await it once, at the top of a test file. It closes after the file's tests. */
export async function testServer(options: Omit<Options, 'database'> = {}): Promise<TestServer> {
  if (onPostgres) return serverWithOwnStorage(options);
  const env = { ...(await untouchedStorage()), ...options.env };
  return serverWithOwnStorage({ ...options, env, database: await emptiedWorkerDatabase() });
}
