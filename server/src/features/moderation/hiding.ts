// Takes an activity out of everyone's sight, and brings it back.
import {
  formatFixedStart,
  hasEnded,
  hasStarted,
  howToAppeal,
  LIMITS,
  statusAt,
  type ActivityStatus,
} from '@nearby/core';
import { sql } from 'kysely';
import { assertRoomToHost } from '../../model/activities/hostingLimit';
import { announceChange } from '../../model/roster/announcements';
import { holdActivities, type HeldActivity } from '../../model/roster/heldActivity';
import { rosterOf } from '../../model/roster/participations';
import { passOnSpots } from '../../model/roster/waitlist';
import { stopSeries } from '../../model/series';
import type { Case } from './cases';

/** The activity, and the coming dates of its series that show the same words and photo. */
export async function holdWithRepeats({ context, tx, now }: Case, id: string) {
  const { rows } = await sql<{ id: string }>`
    select other.id from activities a join activities other on other.series_id = a.series_id
    where a.id = ${id} and other.status <> 'hidden' and other.end_at > ${now}
      and (other.title, other.description, other.photo_url)
        is not distinct from (a.title, a.description, a.photo_url)`.execute(tx.db);
  return holdActivities(context, tx, [id, ...rows.map((row) => row.id)]);
}

async function setStatus(
  { tx, activity, now }: HeldActivity,
  status: ActivityStatus,
  cancelledAt = activity.cancelledAt,
) {
  const change = { status, cancelledAt, updatedAt: now };
  await tx.db.updateTable('activities').set(change).where('id', '=', activity.id).execute();
  Object.assign(activity, change);
}

async function guestsOf(held: HeldActivity) {
  const people = (await rosterOf(held)).map((entry) => entry.userId);
  return people.filter((id) => id !== held.activity.hostId);
}

/** The inbox no longer shows its title, so the entries name it by its start. */
export async function hideActivity(held: HeldActivity, moderatorId: string) {
  const { context, tx, activity, now } = held;
  const isStillOn = statusAt(activity, now) === 'published';
  await setStatus(held, 'hidden');

  const news = { type: 'cancelled', activityId: activity.id, actorId: moderatorId } as const;
  const start = formatFixedStart(activity.startAt, activity.timezone);
  const what = `activity of ${start} after a report${isStillOn ? ', so it is cancelled' : ''}.`;
  const toHost = `A moderator hid your ${what} ${howToAppeal(context.settings.contactEmail)}`;
  await context.inbox.send(activity.hostId, { ...news, detail: toHost }, tx);
  if (isStillOn) {
    const detail = `A moderator hid this ${what}`;
    await context.inbox.send(await guestsOf(held), { ...news, detail }, tx);
  }
  const { seriesId: id } = activity;
  if (id) await stopSeries(held, { id }, 'A moderator hid one of its dates');
  await announceChange(held);
}

const HOST_IS_FULL = `Its host already has ${LIMITS.upcomingHosted} upcoming activities. It can come back once one has ended or is cancelled.`;

interface Restoring {
  moderatorId: string;
  hiddenAt: Date;
  statusBefore: ActivityStatus;
  isHostActive: boolean;
}

/**
 * One that was called off by its hiding stays cancelled if its host has gone or its time has passed.
 * Otherwise it would be on without a host, or open reviews of something that never took place.
 */
export async function restoreActivity(held: HeldActivity, restoring: Restoring) {
  const { moderatorId, hiddenAt, statusBefore, isHostActive } = restoring;
  const { context, tx, activity, now } = held;
  const isOver = hasEnded(activity, now);
  const staysOff = (!isHostActive || isOver) && !hasStarted(activity, hiddenAt);
  const status = staysOff ? 'cancelled' : statusBefore;
  const isBackOn = status === 'published' && !isOver;
  if (isBackOn) await assertRoomToHost(tx.db, activity.hostId, now, HOST_IS_FULL);
  await setStatus(held, status, status === 'cancelled' ? (activity.cancelledAt ?? hiddenAt) : null);

  const news = { type: 'restored', activityId: activity.id, actorId: moderatorId } as const;
  const outcome =
    status === 'cancelled' ? ' It stays cancelled.' : isBackOn ? ' It is back on.' : '';
  const detail = `A moderator made your activity visible again.${outcome}`;
  await context.inbox.send(activity.hostId, { ...news, detail }, tx);
  if (isBackOn) {
    await context.inbox.send(await guestsOf(held), news, tx);
    await passOnSpots(held);
  }
  await announceChange(held);
}
