// Deciding on a report: dismissing it, hiding the activity or suspending the person.
import { LIMITS, type Decision, type ModerationAction } from '@nearby/core';
import { sql, type Expression, type Selectable } from 'kysely';
import { isNumberRemembered, suspensionInForce } from '../../model/accounts/formerNumbers';
import { revokeSessions } from '../../model/accounts/sessions';
import type { Context } from '../../model/context';
import { announceAuthor } from '../../model/messages';
import type { HeldActivity } from '../../model/roster/heldActivity';
import { releaseFutureSpots } from '../../model/roster/releaseSpots';
import { stopSeries } from '../../model/series';
import type { Tables } from '../../platform/db/tables';
import { HttpError, invalidField } from '../../platform/http/errors';
import { logAction } from './actionLog';
import { holdCase, withAdditions, type Case } from './cases';
import { hideActivity, holdWithRepeats } from './hiding';

type Report = Selectable<Tables['reports']> & { isSuspended: boolean };

const NUMBER_FORGOTTEN = `That account was deleted, and its number is no longer known. A number can be barred for ${LIMITS.formerNumberDays} days after its deletion.`;

const alreadyDecided = () =>
  new HttpError(409, 'already_decided', 'This report has already been dealt with.');

const about = (...targetIds: string[]) => sql<boolean>`target_id in (${sql.join(targetIds)})`;

const close = ({ tx, now }: Case, which: Expression<boolean>, state: Report['state']) =>
  tx.db
    .updateTable('reports')
    .set({ state, decidedAt: now })
    .where(which)
    .where('state', '=', 'open')
    .execute();

async function dismiss(held: Case, report: Report) {
  if (report.state !== 'open') throw alreadyDecided();
  await close(held, withAdditions(report.id), 'dismissed');
  return { activityId: report.targetType === 'activity' ? report.targetId : null };
}

async function hideDate(held: Case, date: HeldActivity) {
  const { id: activityId, status: statusBefore } = date.activity;
  await hideActivity(date, held.moderatorId);
  await close(held, about(activityId), 'actioned');
  return { activityId, statusBefore };
}

async function hide(held: Case, report: Report) {
  if (report.targetType !== 'activity') {
    throw invalidField('action', 'Only an activity can be hidden. A person can be suspended.');
  }
  const dates = await holdWithRepeats(held, report.targetId);
  const reported = dates.find(({ activity }) => activity.id === report.targetId);
  if (!reported || reported.activity.status === 'hidden') throw alreadyDecided();
  const outcome = await hideDate(held, reported);
  for (const repeat of dates.filter((date) => date !== reported)) {
    const hidden = await hideDate(held, repeat);
    await logAction(held, { ...hidden, action: 'hide', reportId: report.id, inForce: true });
  }
  return outcome;
}

/** Of a deleted account only the number is left to suspend: the log's entry bars it. */
async function suspend(held: Case, report: Report) {
  const { context, tx, now } = held;
  const { id, status } = held.subject;
  const isSuspended = report.isSuspended || status === 'suspended';
  if (isSuspended && report.state !== 'open') throw alreadyDecided();
  if (status === 'deleted' && !(await isNumberRemembered(tx.db, id))) {
    throw new HttpError(409, 'account_deleted', NUMBER_FORGOTTEN);
  }
  if (status === 'active') {
    await releaseFutureSpots(context, tx, id);
    await stopSeries(held, { hostId: id }, 'Your account was suspended');
    await tx.db.updateTable('users').set({ status: 'suspended' }).where('id', '=', id).execute();
    await revokeSessions(tx, id, now);
    await announceAuthor(context, tx, id);
    tx.afterCommit(() => context.live.disconnectUser(id, 'suspended'));
  }
  await close(held, about(report.targetId, id), 'actioned');
  return {};
}

const DECISIONS = { dismiss, hide, suspend };

/** A report that led to one sanction can still lead to the other, in either order. */
export const decide = (context: Context, moderatorId: string, reportId: string, action: Decision) =>
  context.database.transact(async (tx): Promise<ModerationAction> => {
    const stored = tx.db
      .selectFrom('reports as r')
      .selectAll()
      .select(suspensionInForce(sql`r.subject_id`).as('isSuspended'))
      .where('r.id', '=', reportId);
    const [held, report] = await holdCase({ context, tx, moderatorId }, stored);
    if (report.state === 'dismissed' || report.addsTo) throw alreadyDecided();

    const outcome = await DECISIONS[action](held, report);
    return logAction(held, { ...outcome, action, reportId, inForce: true });
  });
