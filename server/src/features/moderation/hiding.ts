// Takes an activity out of everyone's sight, and brings it back.
import { hasEnded, hasStarted, LIMITS, statusAt, type ActivityStatus } from '@nearby/core';
import { assertRoomToHost } from '../../model/activities/hostingLimit';
import { announceChange } from '../../model/roster/announcements';
import type { HeldActivity } from '../../model/roster/heldActivity';
import { rosterOf } from '../../model/roster/participations';
import { admitWaiting } from '../../model/roster/waitlist';

async function setStatus({ tx, activity, now }: HeldActivity, status: ActivityStatus) {
  const change = { status, updatedAt: now };
  await tx.db.updateTable('activities').set(change).where('id', '=', activity.id).execute();
  Object.assign(activity, change);
}

async function tellItsPeople(held: HeldActivity, type: 'cancelled' | 'restored', actorId: string) {
  const people = (await rosterOf(held)).map((entry) => entry.userId);
  await held.context.push.send(people, { type, activityId: held.activity.id, actorId }, held.tx);
}

export async function hideActivity(held: HeldActivity, moderatorId: string) {
  const isStillOn = statusAt(held.activity, held.now) === 'published';
  if (isStillOn) await tellItsPeople(held, 'cancelled', moderatorId);
  await setStatus(held, 'hidden');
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
  const { tx, activity, now } = held;
  const isOver = hasEnded(activity, now);
  const staysOff = (!isHostActive || isOver) && !hasStarted(activity, hiddenAt);
  const status = staysOff ? 'cancelled' : statusBefore;
  const isBackOn = status === 'published' && !isOver;
  if (isBackOn) await assertRoomToHost(tx.db, activity.hostId, now, HOST_IS_FULL);
  await setStatus(held, status);
  if (isBackOn) {
    await tellItsPeople(held, 'restored', moderatorId);
    await admitWaiting(held);
  }
  await announceChange(held);
}
