// Words for dates, times and lengths. Times show in the activity's zone.
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { endOf, type Span } from './lifecycle';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './limits';
import { countOf } from './text';
import type { Repeat } from './vocabulary';
import { addDays, dateIn, offsetMinutes, toMs, toWallTime, type Instant } from './zonedTime';
import { periodsOf } from './zoneRules';

/** Who is reading: their present moment, their zone and their clock's style. */
export interface Reader {
  now: Instant;
  timeZone: string;
  uses24Hours: boolean;
}

/** Noon exists on every date in every device zone. */
const formatDate = (date: string, pattern: string) => format(parseISO(`${date}T12:00`), pattern);

const yearUnlessCurrent = (date: string, today: string) =>
  date.slice(0, 4) === today.slice(0, 4) ? '' : ' yyyy';

/** "Thursday 7 January". */
export const formatLongDate = (date: string, today: string) =>
  formatDate(date, `EEEE d MMMM${yearUnlessCurrent(date, today)}`);

/** "Sat 9 Jan". */
export const formatShortDate = (date: string, today: string) =>
  formatDate(date, `EEE d MMM${yearUnlessCurrent(date, today)}`);

/** "Today", "Tomorrow" or "Sat 9", for a day of the coming week. */
export const formatNearDay = (date: string, today: string) =>
  date <= addDays(today, 1) ? formatDay(date, today) : formatDate(date, 'EEE d');

const A_SUNDAY = '2023-01-01';

/** "Every Thursday", "Every other Wednesday". */
export const formatRepeat = (repeat: Repeat, weekday: number) =>
  `Every ${repeat === 'weekly' ? '' : 'other '}${formatDate(addDays(A_SUNDAY, weekday), 'EEEE')}`;

/** "December", or "March 2026", from a date or a YYYY-MM. Without `today` it names the year. */
export const formatMonth = (date: string, today = '') =>
  formatDate(`${date.slice(0, 7)}-01`, `MMMM${yearUnlessCurrent(date, today)}`);

/** "Today", "Tomorrow", "Yesterday", or the short date. */
export function formatDay(date: string, today: string) {
  if (date === today) return 'Today';
  if (date === addDays(today, 1)) return 'Tomorrow';
  return date === addDays(today, -1) ? 'Yesterday' : formatShortDate(date, today);
}

/** "Just now", "5 min ago", "3 h ago", or the day. */
export function formatAgo(instant: Instant, { now, timeZone }: Reader) {
  const elapsed = toMs(now) - toMs(instant);
  if (elapsed < MINUTE_MS) return 'Just now';
  if (elapsed < HOUR_MS) return `${Math.floor(elapsed / MINUTE_MS)} min ago`;
  if (elapsed < DAY_MS) return `${Math.floor(elapsed / HOUR_MS)} h ago`;
  return formatDay(dateIn(instant, timeZone), dateIn(now, timeZone));
}

/** From "HH:mm". */
export function formatClock(time: string, uses24Hours: boolean) {
  if (uses24Hours) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "New York time". */
export function zoneName(timeZone: string) {
  if (periodsOf(timeZone).length === 0) return 'device time';
  const name = timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
  if (!timeZone.startsWith('Etc/')) return `${name} time`;
  // The Etc/GMT zones, which cover the open sea, have their sign inverted.
  return name.replace(/^GMT([+-])/, (_match, sign) => (sign === '+' ? 'UTC−' : 'UTC+'));
}

/** The zone's name when its offset differs from the reader's, else null. */
export const foreignZoneName = (instant: Instant, timeZone: string, reader: Reader) =>
  offsetMinutes(instant, timeZone) === offsetMinutes(instant, reader.timeZone)
    ? null
    : zoneName(timeZone);

function wallWords(instant: Instant, timeZone: string, reader: Reader) {
  const [date = '', time = ''] = toWallTime(instant, timeZone).split('T');
  const today = dateIn(reader.now, timeZone);
  // "Tomorrow" would mislead where the reader and the place are on different dates.
  const sameDate = today === dateIn(reader.now, reader.timeZone);
  const day = sameDate ? formatDay(date, today) : formatShortDate(date, today);
  return { date, today, day, clock: formatClock(time, reader.uses24Hours) };
}

/** "Tomorrow, 07:30", or "Sat 9 Jan, 19:00 New York time". */
export function formatStart(instant: Instant, timeZone: string, reader: Reader) {
  const { day, clock } = wallWords(instant, timeZone, reader);
  const zone = foreignZoneName(instant, timeZone, reader);
  return `${day}, ${clock}${zone ? ` ${zone}` : ''}`;
}

/** Below the heading of a day: "07:30", with a date only where the place's differs. */
export function formatStartUnder(day: string, instant: Instant, timeZone: string, reader: Reader) {
  const { date, today, clock } = wallWords(instant, timeZone, reader);
  const zone = foreignZoneName(instant, timeZone, reader);
  return [date !== day && `${formatShortDate(date, today)},`, clock, zone]
    .filter(Boolean)
    .join(' ');
}

/** "Tomorrow, 07:30 to 09:30" over "2 h", and the zone where it differs. */
export function formatSpan(span: Span, timeZone: string, reader: Reader) {
  const start = wallWords(span.startAt, timeZone, reader);
  const end = wallWords(endOf(span), timeZone, reader);
  const endDay = end.date === start.date ? '' : `${formatShortDate(end.date, end.today)}, `;
  const zone =
    foreignZoneName(span.startAt, timeZone, reader) ??
    foreignZoneName(endOf(span), timeZone, reader);
  return {
    headline: `${start.day}, ${start.clock} to ${endDay}${end.clock}`,
    detail: [formatDuration(span.durationMin), zone].filter(Boolean).join(' · '),
  };
}

/** "19:05", or "Yesterday, 19:05", on the reader's own clock. */
export function formatSentAt(instant: Instant, reader: Reader) {
  const { date, today, day, clock } = wallWords(instant, reader.timeZone, reader);
  return date === today ? clock : `${day}, ${clock}`;
}

/** "Sat 9 Jan 2027, 19:00 Lisbon time": for text that is stored, or whose reader is unknown. */
export function formatFixedStart(instant: Instant, timeZone: string) {
  const [date = '', time = ''] = toWallTime(instant, timeZone).split('T');
  return `${formatDate(date, 'EEE d MMM yyyy')}, ${time} ${zoneName(timeZone)}`;
}

/** "Sat 9 Jan", at the place. */
export const formatFixedDay = (instant: Instant, timeZone: string) =>
  formatDate(dateIn(instant, timeZone), 'EEE d MMM');

/** "45 min", "2 h", "1 h 30 min", "2 days 3 h". */
export function formatDuration(durationMin: number) {
  const days = Math.floor(durationMin / 1440);
  const hours = Math.floor((durationMin % 1440) / 60);
  const minutes = durationMin % 60;
  return [days && countOf(days, 'day'), hours && `${hours} h`, minutes && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}
