// A queue for changes to what the device holds, so that each sees what the last one did.

/** The returned function runs a job once every earlier one has ended, well or badly. */
export function oneAtATime() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}
