// The server's only source of time, so that tests can move it.
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const after = (instant: Date, ms: number) => new Date(instant.getTime() + ms);
