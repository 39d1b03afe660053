// A task is work on the data that a command asks for, done by whichever process holds the data.
import type { Clock } from './clock';
import type { Database } from './db/database';
import type { Log } from './log';
import type { Settings } from './settings';

export interface Progress {
  label: string;
  done: number;
  total?: number;
}

export interface TaskContext {
  database: Database;
  settings: Settings;
  clock: Clock;
  log: Log;
  report(progress: Progress): void;
  /** Aborted when the command that asked has gone away. */
  signal: AbortSignal;
}

/** Arguments and result travel as JSON. Name files by absolute paths: the server opens them. */
export type Task<Args, Result> = (context: TaskContext, args: Args) => Promise<Result>;

/** What the server writes back over the local socket, one JSON line each. */
export type TaskReply = { progress: Progress } | { result: unknown } | { error: string };
