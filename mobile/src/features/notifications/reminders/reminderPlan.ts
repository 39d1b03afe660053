// Which reminders a person should have, when, and in what words.
import {
  DAY_MS,
  foreignZoneName,
  formatClock,
  formatStart,
  hasStarted,
  MINUTE_MS,
  REMINDER_LEADS_MIN,
  toWallTime,
  type Activity,
  type Reader,
  type ReminderLeadMin,
} from '@nearby/core';
import type { Banner } from '@/device/notificationShapes';

/** iOS keeps only 64 pending notifications. */
const MOST_PENDING = 60;

export interface Reminder extends Banner {
  at: number;
  startAt: string;
}

interface Circumstances {
  leadMin: ReminderLeadMin;
  reader: Reader & { now: number };
  /** The plan before this one, which tells who has been reminded already. */
  earlier: readonly Reminder[];
}

export const isGoingTo = (activity: Activity, now: number) =>
  activity.viewer.state === 'joined' &&
  activity.status === 'published' &&
  !hasStarted(activity, now);

/** Someone who joins too late for their lead time gets the longest one that is still possible. */
function timeFor({ id, startAt }: Activity, { leadMin, reader: { now }, earlier }: Circumstances) {
  const before = (minutes: number) => Date.parse(startAt) - minutes * MINUTE_MS;
  if (before(leadMin) > now) return before(leadMin);
  const given = earlier.find((old) => old.activityId === id && old.startAt === startAt);
  if (given && given.at <= now) return given.at;
  return REMINDER_LEADS_MIN.map(before)
    .reverse()
    .find((at) => at > now);
}

/** A time of day, never "in 15 minutes": Android may deliver late. */
function startWords({ startAt, timezone }: Activity, reader: Reader & { now: number }) {
  if (Date.parse(startAt) - reader.now >= DAY_MS) return formatStart(startAt, timezone, reader);
  const clock = formatClock(toWallTime(startAt, timezone).slice(-5), reader.uses24Hours);
  const zone = foreignZoneName(startAt, timezone, reader);
  return `Starts at ${clock}${zone ? ` ${zone}` : ''}`;
}

function reminderFor(activity: Activity, circumstances: Circumstances): Reminder[] {
  const at = timeFor(activity, circumstances);
  if (at === undefined) return [];
  const { id: activityId, title, startAt, placeName } = activity;
  const body = `${startWords(activity, { ...circumstances.reader, now: at })} · ${placeName}`;
  return [{ id: `${activityId}.${at}`, type: 'reminder', activityId, title, body, at, startAt }];
}

/** Soonest first. One whose time has passed stays in the plan until its activity starts. */
export function planReminders(activities: readonly Activity[], circumstances: Circumstances) {
  return activities
    .filter((activity) => isGoingTo(activity, circumstances.reader.now))
    .flatMap((activity) => reminderFor(activity, circumstances))
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_PENDING);
}
