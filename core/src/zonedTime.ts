// Converts between instants and wall time ("YYYY-MM-DDTHH:mm") in a named zone.
import { DAY_MS, MINUTE_MS } from './limits';
import { periodsOf } from './zoneRules';

export type Instant = Date | string | number;

export const toMs = (instant: Instant) => new Date(instant).getTime();

/**
 * Minutes east of UTC. The device's clock stands in for a name that the rules lack: Android's
 * "GMT+03:00" for its own zone, or a zone made after this release.
 */
export function offsetMinutes(instant: Instant, timeZone: string) {
  const ms = toMs(instant);
  const period = periodsOf(timeZone).find(({ until }) => ms < until);
  return period?.minutesEast ?? -new Date(ms).getTimezoneOffset();
}

export const toWallTime = (instant: Instant, timeZone: string) =>
  new Date(toMs(instant) + offsetMinutes(instant, timeZone) * MINUTE_MS).toISOString().slice(0, 16);

export const dateIn = (instant: Instant, timeZone: string) =>
  toWallTime(instant, timeZone).slice(0, 10);

/** Earliest first: none when a clock change skips the time, two when it repeats it. */
export function instantsAt(wallTime: string, timeZone: string): Date[] {
  const asUtc = Date.parse(`${wallTime}:00Z`);
  const offsets = new Set([-DAY_MS, DAY_MS].map((shift) => offsetMinutes(asUtc + shift, timeZone)));
  return [...offsets]
    .map((offset) => asUtc - offset * MINUTE_MS)
    .filter((instant) => toWallTime(instant, timeZone) === wallTime)
    .sort((a, b) => a - b)
    .map((instant) => new Date(instant));
}

/** For when nobody can be asked: a skipped time moves forward by the gap, and of two the first counts. */
export function instantAt(wallTime: string, timeZone: string): Date {
  const asUtc = Date.parse(`${wallTime}:00Z`);
  const byOldClocks = asUtc - offsetMinutes(asUtc - DAY_MS, timeZone) * MINUTE_MS;
  return instantsAt(wallTime, timeZone)[0] ?? new Date(byOldClocks);
}

/** Calendar arithmetic on "YYYY-MM-DD". */
export const addDays = (date: string, days: number) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

/** 0 is Sunday. */
export const weekdayOf = (date: string) => new Date(date).getUTCDay();

export const deviceTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;
