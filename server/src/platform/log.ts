// Structured logs that hold no tokens, phone numbers or coordinates.
import { type DestinationStream, type Logger, type LoggerOptions, pino } from 'pino';

export type Log = Logger;

// Only chosen parts: a database error's other fields, and some of its messages, quote the values.
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint, severity } = error as Error & Record<string, unknown>;
  const quotesValues = severity !== undefined && String(code).startsWith('22');
  return {
    type: error.constructor.name,
    message: quotesValues ? 'The database refused a value' : error.message,
    code,
    constraint,
    stack: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export function createLog(level: string, destination?: DestinationStream): Log {
  const options: LoggerOptions = {
    level,
    timestamp: pino.stdTimeFunctions.isoTime,
    serializers: { err: describeError },
    hooks: {
      // Given no message, pino would copy the error's own, unfiltered.
      logMethod(args, write) {
        if (args.length === 1 && typeof args[0] === 'object') write.call(this, args[0], '');
        else write.apply(this, args);
      },
    },
  };
  return pino(options, destination);
}
