// Cuts a crash report down to where the code failed, and on what kind of device.
// It copies the fields that are safe: no pattern could recognise a name, a place or a title.
import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const SCRIPT = /\.(js|jsbundle|bundle|tsx?)$/;

/** A line of the error's message can be mistaken for a frame. */
function safeFrame(frame: StackFrame, message: string): StackFrame[] {
  const filename = frame.filename?.replace(/[?#].*/, '');
  if (!filename || !SCRIPT.test(filename)) return [];
  const { lineno, colno, in_app } = frame;
  const name = frame.function && !message.includes(frame.function) ? frame.function : undefined;
  return [{ filename, function: name, lineno, colno, in_app }];
}

const safeException = ({ type, value = '', mechanism, stacktrace }: Exception): Exception => ({
  type,
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: { frames: stacktrace?.frames?.flatMap((frame) => safeFrame(frame, value)) },
});

export function filterCrashReport(report: ErrorEvent): ErrorEvent | null {
  const { event_id, timestamp, level, platform, release, dist, environment, sdk } = report;
  const { os, device } = report.contexts ?? {};
  const exceptions = report.exception?.values;
  if (!exceptions) return null;

  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta: report.debug_meta,
    exception: { values: exceptions.map(safeException) },
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
  };
}
