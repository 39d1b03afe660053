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

async function tell(held: HeldActivity, userIds: string[], changed: readonly EditableField[]) {
  const { context, tx, activity } = held;
  const detail = summariseEdit(activity, changed);
  const news = { type: 'edited', activityId: activity.id, actorId: activity.hostId } as const;
  if (detail) await context.inbox.send(userIds, { ...news, detail }, tx);
}

/** Someone who has blocked the host hears only of what changes when or where to turn up. */
export async function tellOfEdit(held: HeldActivity, changed: readonly EditableField[]) {
  if (!topicsOf(changed).some(isAnnounced)) return;

  const blockers = await blockersOfHost(held);
  // Waiting people too: a free spot would sign them up for a time that they never chose.
  const people = (await rosterOf(held)).map(({ userId }) => userId);
  const spared = people.filter((id) => blockers.includes(id));
  const others = people.filter((id) => !blockers.includes(id));
  const moves = changed.filter((field) => field !== 'description');
  await tell(held, others, changed);
  await tell(held, spared, moves);
}
