// Calls an activity off, inside the caller's transaction.
import { announceChange } from './announcements';
import type { HeldActivity } from './heldActivity';
import { rosterOf } from './participations';

/** Tells everyone who had joined or was waiting. Only a published activity changes. */
export async function cancelActivity(held: HeldActivity, actorId?: string, cancelReason = '') {
  const { context, tx, activity, now } = held;
  if (activity.status !== 'published') return;

  const change = { status: 'cancelled', cancelledAt: now, cancelReason, updatedAt: now } as const;
  await tx.db.updateTable('activities').set(change).where('id', '=', activity.id).execute();
  Object.assign(activity, change);

  const people = (await rosterOf(held)).map((entry) => entry.userId);
  await context.inbox.send(people, { type: 'cancelled', activityId: activity.id, actorId }, tx);
  await announceChange(held);
}
