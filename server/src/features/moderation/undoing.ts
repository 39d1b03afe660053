// Undoing a decision gives back the report, visibility or access, but nothing that was cancelled.
import type { ModerationAction } from '@nearby/core';
import type { NotNull, Selectable } from 'kysely';
import { answeredBy } from '../../model/accounts/successors';
import type { Context } from '../../model/context';
import { announceAuthor } from '../../model/messages';
import { holdActivities } from '../../model/roster/heldActivity';
import type { Tables } from '../../platform/db/tables';
import { HttpError } from '../../platform/http/errors';
import { logAction } from './actionLog';
import { holdCase, withAdditions, type Case } from './cases';
import { restoreActivity } from './hiding';

/** What its reporter has sent on the same target since the dismissal is added to it. */
async function reopen({ tx: { db }, subject }: Case, reportId: string) {
  const stored = db.selectFrom('reports').selectAll().where('id', '=', reportId);
  const { targetType, targetId, reporterId } = await stored.executeTakeFirstOrThrow();
  await db
    .updateTable('reports')
    .set({ addsTo: reportId })
    .where('targetId', '=', targetType === 'user' ? subject.id : targetId)
    .where('reporterId', '=', reporterId)
    .where('state', '=', 'open')
    .execute();
  await db
    .updateTable('reports')
    .set({ ...answeredBy(subject.id), state: 'open', decidedAt: null })
    .where(withAdditions(reportId))
    .execute();
}

/** Several reports may each have led to a suspension, and one undo lifts them all. */
async function reinstate({ context, tx, subject }: Case) {
  const { db } = tx;
  if (subject.status === 'suspended') {
    await db.updateTable('users').set({ status: 'active' }).where('id', '=', subject.id).execute();
    await announceAuthor(context, tx, subject.id);
  }
  await db
    .updateTable('moderationActions')
    .set({ inForce: false })
    .where('subjectId', '=', subject.id)
    .where('action', '=', 'suspend')
    .where('inForce', '=', true)
    .execute();
}

/** A report may have led to the hiding of several dates of a series, and one undo restores them all. */
async function restore({ context, tx, moderatorId, subject }: Case, reportId: string) {
  const hidings = await tx.db
    .updateTable('moderationActions')
    .set({ inForce: false })
    .where((entry) => entry.and({ reportId, action: 'hide', inForce: true }))
    .returning(['activityId', 'statusBefore', 'createdAt as hiddenAt'])
    .$narrowType<{ activityId: NotNull; statusBefore: NotNull }>()
    .execute();
  const byId = new Map(hidings.map((hiding) => [hiding.activityId, hiding]));
  for (const hidden of await holdActivities(context, tx, [...byId.keys()])) {
    const hiding = byId.get(hidden.activity.id);
    const isHostActive = subject.id === hidden.activity.hostId && subject.status === 'active';
    if (hiding) await restoreActivity(hidden, { ...hiding, moderatorId, isHostActive });
  }
}

async function reverse(held: Case, { action, reportId }: Selectable<Tables['moderationActions']>) {
  if (action === 'dismiss') {
    await reopen(held, reportId);
    return 'reopen';
  }
  if (action === 'hide') {
    await restore(held, reportId);
    return 'restore';
  }
  await reinstate(held);
  return 'reinstate';
}

export const undo = (context: Context, moderatorId: string, actionId: string) =>
  context.database.transact(async (tx): Promise<ModerationAction> => {
    const stored = tx.db.selectFrom('moderationActions').selectAll().where('id', '=', actionId);
    const [held, decision] = await holdCase({ context, tx, moderatorId }, stored);
    if (!decision.inForce) {
      throw new HttpError(409, 'not_in_force', 'Only a decision that still stands can be undone.');
    }
    const action = await reverse(held, decision);
    await tx.db
      .updateTable('moderationActions')
      .set({ inForce: false })
      .where('id', '=', actionId)
      .execute();
    const { reportId, activityId } = decision;
    return logAction(held, { action, reportId, activityId, inForce: false });
  });
