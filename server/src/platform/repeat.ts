// Background work on a timer: runs never overlap, and a failed run does not stop the next.
import { DatabaseUnavailableError } from './db/database';
import type { Log } from './log';

export interface Repeating {
  /** Runs once more, after any run in progress. */
  runNow(): Promise<void>;
  /** Resolves when a run in progress has ended. */
  stop(): Promise<void>;
}

export function repeat(
  name: string,
  everyMs: number,
  log: Log,
  work: () => Promise<unknown>,
): Repeating {
  let last = Promise.resolve();
  let unfinished = 0;

  function runNow(): Promise<void> {
    unfinished++;
    last = last
      .then(work)
      .catch((err: unknown) => {
        if (err instanceof DatabaseUnavailableError) log.warn(`${name} must wait. ${err.message}`);
        else log.error({ err }, `${name} failed`);
      })
      .then(() => void unfinished--);
    return last;
  }

  const timer = setInterval(() => unfinished === 0 && runNow(), everyMs).unref();
  return {
    runNow,
    stop() {
      clearInterval(timer);
      return last;
    },
  };
}
