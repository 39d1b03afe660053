// Activities that repeat: when each date starts, which are due, and what an edit of later dates changes.
import type { ActivityEdit, ActivityFields } from './contract/activities';
import { changedFields, type EditableField } from './edits';
import { startProblem } from './lifecycle';
import { DAY_MS, LIMITS, MINUTE_MS } from './limits';
import type { Repeat } from './vocabulary';
import { addDays, instantAt, toMs, toWallTime, type Instant } from './zonedTime';

const WEEKS_APART: Record<Repeat, number> = { weekly: 1, fortnightly: 2 };

/** A date is known by its week, counted from the first date, wherever it is moved to later. */
export interface Schedule {
  repeat: Repeat;
  timezone: string;
  /** The date that the others are counted from, and its wall time. */
  week: number;
  wallTime: string;
  /** What its start has beyond the whole minute. */
  oddMs: number;
}

export const scheduleFrom = (
  { startAt, timezone, week = 0 }: { startAt: Instant; timezone: string; week?: number },
  repeat: Repeat,
): Schedule => ({
  ...{ repeat, timezone, week },
  wallTime: toWallTime(startAt, timezone),
  oddMs: toMs(startAt) % MINUTE_MS,
});

function wallTimeInWeek(schedule: Schedule, week: number) {
  const [date = '', time] = schedule.wallTime.split('T');
  return `${addDays(date, 7 * (week - schedule.week))}T${time}`;
}

export const startInWeek = (schedule: Schedule, week: number) =>
  new Date(toMs(instantAt(wallTimeInWeek(schedule, week), schedule.timezone)) + schedule.oddMs);

/** The starts that follow the date that the schedule counts from. */
export const startsAfter = (schedule: Schedule, count: number) =>
  Array.from({ length: count }, (_, index) =>
    startInWeek(schedule, schedule.week + (index + 1) * WEEKS_APART[schedule.repeat]),
  );

/** Counts from `date` instead. One that only a clock change has moved passes on the usual time. */
export function rescheduled(
  schedule: Schedule,
  date: { startAt: Instant; timezone: string; week: number },
  repeat: Repeat,
): Schedule {
  const { week, timezone, startAt } = date;
  const isUsual =
    timezone === schedule.timezone && toMs(startAt) === toMs(startInWeek(schedule, week));
  return isUsual
    ? { ...schedule, repeat, week, wallTime: wallTimeInWeek(schedule, week) }
    : scheduleFrom(date, repeat);
}

/** `week` itself if the schedule has a date in it, or else the next such week that is free. */
export function fittingWeek(schedule: Schedule, week: number, taken: readonly number[]) {
  const fits = (other: number) => (other - schedule.week) % WEEKS_APART[schedule.repeat] === 0;
  let found = week;
  while (!fits(found) || (found !== week && taken.includes(found))) found += 1;
  return found;
}

export interface MadeDate {
  week: number;
  startAt: Instant;
  /** Published, and not yet ended. */
  isOn: boolean;
}

/** What is missing of the next dates. A week has one date, ever, and none is made too late. */
export function datesDue(schedule: Schedule, made: readonly MadeDate[], now: Instant) {
  const step = WEEKS_APART[schedule.repeat];
  const sinceMs = toMs(now) - toMs(startInWeek(schedule, schedule.week));
  const firstWeek = schedule.week + step * Math.max(1, Math.floor(sinceMs / (step * 7 * DAY_MS)));
  const due: { week: number; startAt: Date }[] = [];

  for (let week = firstWeek; ; week += step) {
    const startAt = startInWeek(schedule, week);
    const sooner = made.filter((date) => date.isOn && toMs(date.startAt) <= toMs(startAt));
    if (sooner.length + due.length >= LIMITS.series.datesAhead) return due;
    const isTooSoon = toMs(startAt) < toMs(now) + LIMITS.startLeadMin * MINUTE_MS;
    // A date that was moved onto this start stands for it.
    const isMade = made.some((date) => date.week === week || toMs(date.startAt) === toMs(startAt));
    if (isTooSoon || isMade) continue;
    if (startProblem(startAt, now)) return due;
    due.push({ week, startAt });
  }
}

/** What the dates have in common. */
export type Template = Omit<ActivityFields, 'startAt' | 'repeat'>;

export function templateOf(fields: ActivityFields): Template {
  const { startAt: _startAt, repeat: _repeat, ...shared } = fields;
  return shared;
}

export interface Pattern {
  template: Template;
  schedule: Schedule;
}

export const usualDate = ({ template, schedule }: Pattern, week: number): ActivityFields => ({
  ...template,
  repeat: schedule.repeat,
  startAt: startInWeek(schedule, week).toISOString(),
});

/** They change together, or a date could get one place's name or privacy with another's pin. */
const PLACE: EditableField[] = ['placeName', 'address', 'lat', 'lon', 'placeVisibility'];

const withWholePlace = (fields: readonly EditableField[]) =>
  fields.some((field) => PLACE.includes(field)) ? [...fields, ...PLACE] : fields;

const pick = (source: ActivityFields, fields: readonly EditableField[]): ActivityEdit =>
  Object.fromEntries(fields.map((field) => [field, source[field]]));

/** The template once it has taken these fields from `date`. */
export const templateWith = (
  template: Template,
  date: ActivityFields,
  fields: readonly EditableField[],
) => templateOf({ ...date, ...template, ...pick(date, withWholePlace(fields)) });

/** What a date takes when the usual changes from `was` to `is`: not what was changed on it alone. */
export function inheritedEdit(date: ActivityFields, was: ActivityFields, is: ActivityFields) {
  const own = withWholePlace(changedFields(was, date));
  return pick(
    is,
    changedFields(was, is).filter((field) => !own.includes(field)),
  );
}
