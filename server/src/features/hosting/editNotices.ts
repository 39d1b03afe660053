// Who is told of an edit.
import { isAnnounced, topicsOf, type EditableField } from '@nearby/core';
import type { HeldActivity } from '../../model/roster/heldActivity';
import { rosterOf } from '../../model/roster/participations';
import { summariseEdit } from './editSummary';

async function blockersOfHost({ tx, activity }: HeldActivity) {
  const blocks = tx.db.selectFrom('blocks').select('blockerId');
  const rows = await blocks.where('blockedId', '=', activity.hostId).execute();
  return rows.map(({ blockerId }) => blockerId);
}

/** Someone who has blocked the host hears only of what changes when or where to turn up. */
export async function tellOfEdit(held: HeldActivity, changed: readonly EditableField[]) {
  const { context, tx, activity } = held;
  const topics = topicsOf(changed);
  if (!topics.some(isAnnounced)) return;

  const hasMoved = topics.includes('time') || topics.includes('place');
  const spared = hasMoved ? [] : await blockersOfHost(held);
  // Waiting people too: a free spot would sign them up for a time that they never chose.
  const people = (await rosterOf(held)).filter(({ userId }) => !spared.includes(userId));
  const detail = summariseEdit(activity, changed);
  await context.push.send(
    people.map(({ userId }) => userId),
    { type: 'edited', activityId: activity.id, actorId: activity.hostId, detail },
    tx,
  );
}
