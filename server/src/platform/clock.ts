// The server's only source of time, so that tests can move it.
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const after = (instant: Date, ms: number) => new Date(instant.getTime() + ms);

const CLOCKS_DIFFER_BY_MS = 60_000;

/** A record of anything later than this was made by a clock that was wrong. */
export const latestBelievable = (now: Date) => after(now, CLOCKS_DIFFER_BY_MS);
