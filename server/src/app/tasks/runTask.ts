// Runs a task for a command: in the server if it holds the embedded database, else right here.
import type { Socket } from 'node:net';
import { createInterface } from 'node:readline';
import type { Context } from '../../model/context';
import { systemClock } from '../../platform/clock';
import { prepareDataFolder } from '../../platform/dataFolder';
import { connectToHolder } from '../../platform/db/folderLock';
import { createLog } from '../../platform/log';
import { readSettings, type Settings } from '../../platform/settings';
import type { Progress, TaskContext, TaskReply } from '../../platform/task';
import { performTask, type TaskName, type TaskNamed } from './tasks';

interface RunOptions {
  report?: (progress: Progress) => void;
  settings?: Settings;
}

async function askHolder(socket: Socket, request: object, { report }: RunOptions) {
  socket.write(`${JSON.stringify(request)}\n`);
  const lines = createInterface({ input: socket });
  // A broken connection reads as an early end, which is reported below.
  socket.prependListener('error', () => lines.close()).on('error', () => undefined);
  for await (const line of lines) {
    const reply = JSON.parse(line) as TaskReply;
    if ('error' in reply) throw new Error(reply.error);
    if ('result' in reply) return reply.result;
    report?.(reply.progress);
  }
  throw new Error('The process that holds the data is busy or has just stopped. Try again.');
}

/** Opens the data in this process. A running server on the embedded database makes it refuse. */
async function withOwnDatabase<T>(
  work: (context: Context & TaskContext) => Promise<T>,
  { report = () => undefined, settings = readSettings(process.env) }: RunOptions,
): Promise<T> {
  const { openDatabase } = await import('../../platform/db/openDatabase');
  const { contextWithoutApps } = await import('../createContext');
  const log = createLog('warn', process.stderr);
  const database = await openDatabase(settings, log);
  const { signal } = new AbortController();
  try {
    const context = contextWithoutApps({ database, settings, clock: systemClock, log });
    return await work({ ...context, report, signal });
  } finally {
    await database.close();
  }
}

export async function runTask<Name extends TaskName>(
  name: Name,
  args: Parameters<TaskNamed<Name>>[1],
  options: RunOptions = {},
) {
  const { databaseUrl, dataDir } = options.settings ?? readSettings(process.env);
  if (!databaseUrl) await prepareDataFolder(dataDir);
  const holder = databaseUrl ? undefined : await connectToHolder(dataDir);
  const result = holder
    ? await askHolder(holder, { name, args }, options).finally(() => holder.destroy())
    : await withOwnDatabase((context) => performTask(context, name, args), options);
  return result as Awaited<ReturnType<TaskNamed<Name>>>;
}
