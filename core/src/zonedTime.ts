// Converts between instants and wall time ("YYYY-MM-DDTHH:mm") in a named zone.
// Hermes lacks offset zone names and, on iOS, dependable formatToParts, so this reads plain digits.
import { DAY_MS, MINUTE_MS } from './limits';

export type Instant = Date | string | number;

export const toMs = (instant: Instant) => new Date(instant).getTime();

const formats = new Map<string, Intl.DateTimeFormat>();

/** Hermes takes its zones from the phone. These came after Android 7; the second has the same clocks. */
const OLDER_ZONES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'Etc/GMT+3',
  'America/Nuuk': 'America/Godthab',
  'America/Punta_Arenas': 'Etc/GMT+3',
  'Asia/Atyrau': 'Etc/GMT-5',
  'Asia/Famagusta': 'Europe/Athens',
  'Asia/Qostanay': 'Etc/GMT-5',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Europe/Saratov': 'Etc/GMT-4',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

const digitsIn = (timeZone: string | undefined) =>
  new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });

function newFormat(timeZone: string) {
  try {
    return digitsIn(timeZone);
  } catch (error) {
    // Android can report a zone such as "GMT+03:00" as its own, and then refuse that name.
    if (timeZone === deviceTimeZone()) return digitsIn(undefined);
    if (!Object.hasOwn(OLDER_ZONES, timeZone)) throw error;
    return digitsIn(OLDER_ZONES[timeZone]);
  }
}

function formatIn(timeZone: string) {
  const format = formats.get(timeZone) ?? newFormat(timeZone);
  formats.set(timeZone, format);
  return format;
}

/** Minutes east of UTC. */
export function offsetMinutes(instant: Instant, timeZone: string) {
  const wholeMinute = Math.floor(toMs(instant) / MINUTE_MS) * MINUTE_MS;
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] =
    formatIn(timeZone).format(wholeMinute).match(/\d+/g)?.map(Number) ?? [];
  // `hour12: false` writes midnight as 24 on some engines.
  return (Date.UTC(year, month - 1, day, hour % 24, minute) - wholeMinute) / MINUTE_MS;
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

/** Calendar arithmetic on "YYYY-MM-DD". */
export const addDays = (date: string, days: number) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

/** 0 is Sunday. */
export const weekdayOf = (date: string) => new Date(date).getUTCDay();

export const deviceTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;
