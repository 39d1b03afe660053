// The socket, the screens and the background task all change the device's notifications.

let last: Promise<unknown> = Promise.resolve();

/** Runs the job once every earlier one has ended, so that each sees what the last one did. */
export function inTurn<Result>(job: () => Promise<Result>) {
  const result = last.then(job);
  last = result.catch(() => undefined);
  return result;
}
