// Starts and stops a whole server: database, HTTP, sockets and background work.
import type { AddressInfo, Socket } from 'node:net';
import { HOUR_MS } from '@nearby/core';
import { forgetOldCodes } from '../features/auth/codeLimits';
import { removeExpiredReviewers } from '../features/auth/reviewerAccess';
import { forgetSettledNumbers } from '../model/accounts/formerNumbers';
import { forgetIdleSessions } from '../model/accounts/sessions';
import { createContext } from './createContext';
import { answerTask } from './tasks/answerTasks';
import { systemClock } from '../platform/clock';
import type { Context } from '../model/context';
import { type OpenDatabase, openDatabase } from '../platform/db/openDatabase';
import type { App } from '../platform/http/appType';
import { createApp } from './http/app';
import { createLog } from '../platform/log';
import { removeUnusedPhotos } from '../model/media/photos';
import { deliverPushes } from '../features/notifications/pushWebhook';
import { forgetDecidedCopies } from '../model/reportedContent';
import { matchAlerts } from '../features/alerts/matching';
import { renewSeries } from '../features/hosting/renewing';
import { lapseRequests } from '../features/joining/lapsing';
import { eraseDeletedTexts, eraseOldThreads } from '../features/messages/erasing';
import { createSockets } from '../features/realtime/sockets';
import { repeat } from '../platform/repeat';
import { sweep } from '../features/reviews/sweep';
import type { Settings } from '../platform/settings';

const SWEEP_EVERY_MS = 10_000;
const ALERTS_EVERY_MS = 3000;
const PUSHES_EVERY_MS = 1000;
const SHUTDOWN_GRACE_MS = 5000;

export interface Overrides extends Partial<Omit<Context, 'settings' | 'live' | 'peers' | 'inbox'>> {
  /** False leaves background work to `runChores`. */
  timers?: boolean;
}

export interface RunningServer {
  url: string;
  context: Context;
  app: App;
  /** Runs all background work once, now. */
  runChores(): Promise<void>;
  close(): Promise<void>;
}

async function tidyUp(context: Context): Promise<void> {
  await forgetOldCodes(context.database.db, context.clock.now());
  await forgetIdleSessions(context.database.db, context.clock.now());
  await removeExpiredReviewers(context);
  await forgetSettledNumbers(context);
  await forgetDecidedCopies(context.database.db, context.clock.now());
  await eraseDeletedTexts(context);
  await eraseOldThreads(context);
  await removeUnusedPhotos(context);
}

async function listen(app: App, { host, port }: Settings): Promise<string> {
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Stop what is using it, or set PORT to another.`);
  });
  const name = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host;
  const boundPort = (app.server.address() as AddressInfo).port;
  return `http://${name.includes(':') ? `[${name}]` : name}:${boundPort}`;
}

/** Returns a function that lets requests in progress finish, then cuts off whoever lingers. */
function gracefulClose(app: App): () => Promise<void> {
  const connections = new Set<Socket>();
  app.server.on('connection', (socket: Socket) => {
    connections.add(socket.once('close', () => connections.delete(socket)));
  });
  return async () => {
    const cutOff = setTimeout(() => connections.forEach((c) => c.destroy()), SHUTDOWN_GRACE_MS);
    await app.close().finally(() => clearTimeout(cutOff));
  };
}

/** A `database` that is handed in is neither migrated nor closed. */
export async function startServer(
  settings: Settings,
  { timers = true, ...overrides }: Overrides = {},
): Promise<RunningServer> {
  const { log = createLog(settings.logLevel), clock = systemClock } = overrides;
  const undoSteps: (() => unknown)[] = [];
  async function close(): Promise<void> {
    for (const undo of undoSteps.splice(0).reverse()) await undo();
  }

  try {
    const database: OpenDatabase = overrides.database ?? (await openDatabase(settings, log));
    if (!overrides.database) undoSteps.push(database.close);
    const sockets = await createSockets(settings, log);
    undoSteps.push(sockets.close);

    const { live, peers } = sockets;
    const { sms, media } = overrides;
    const context = createContext({ settings, database, clock, log, live, peers, sms, media });
    if (!overrides.database) database.lock?.onConnection((socket) => answerTask(context, socket));

    const app = await createApp(context);
    sockets.attach(app.server, context);
    undoSteps.push(gracefulClose(app), sockets.dropConnections);
    const url = await listen(app, settings);

    const chores = [
      repeat('The sweep', SWEEP_EVERY_MS, log, () => sweep(context)),
      repeat('Renewing series', SWEEP_EVERY_MS, log, () => renewSeries(context)),
      repeat('Lapsing requests', SWEEP_EVERY_MS, log, () => lapseRequests(context)),
      repeat('Closing ended sessions', SWEEP_EVERY_MS, log, () => sockets.closeEnded(context)),
      repeat('Matching alerts', ALERTS_EVERY_MS, log, () => matchAlerts(context)),
      repeat('Delivering pushes', PUSHES_EVERY_MS, log, () => deliverPushes(context)),
      repeat('Tidying up', HOUR_MS, log, () => tidyUp(context)),
    ];
    const stopChores = () => Promise.all(chores.map((chore) => chore.stop()));
    const runChores = async () => void (await Promise.all(chores.map((chore) => chore.runNow())));
    undoSteps.push(stopChores);
    void (timers ? runChores() : stopChores());
    return { url, context, app, runChores, close };
  } catch (error) {
    await close();
    throw error;
  }
}
