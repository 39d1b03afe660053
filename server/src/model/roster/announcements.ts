// Tells people that an activity or its list of participants changed.
import { DAY_MS } from '@nearby/core';
import type { HeldActivity } from './heldActivity';
import { rosterOf } from './participations';

/** `activity.updated`, after the commit: to its people, its watchers and those who just left. */
export async function announceChange(held: HeldActivity, ...justGone: string[]) {
  const people = (await rosterOf(held)).map((entry) => entry.userId);
  held.tx.afterCommit(() =>
    held.context.live.activityUpdated(held.activity.id, [...people, ...justGone]),
  );
}

/** At most once a day for each guest, so that joining and leaving cannot flood the inbox. */
export async function tellHostOfJoins(held: HeldActivity, guestIds: readonly string[]) {
  const { context, tx, activity, now } = held;
  const told = await tx.db
    .selectFrom('notifications')
    .select('actorId')
    .where('userId', '=', activity.hostId)
    .where('activityId', '=', activity.id)
    .where('type', '=', 'joined')
    .where('createdAt', '>', new Date(now.getTime() - DAY_MS))
    .execute();
  const joins = guestIds
    .filter((guestId) => !told.some((entry) => entry.actorId === guestId))
    .map((actorId) => ({ type: 'joined', activityId: activity.id, actorId }) as const);
  await context.push.send(activity.hostId, joins, tx);
}
