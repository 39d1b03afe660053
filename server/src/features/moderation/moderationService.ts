// Deciding on a report, and undoing that. Holding the reported person's row orders all of it.
import type { Decision, ModerationAction } from '@nearby/core';
import type { Selectable } from 'kysely';
import { activityNotFound, holdCaller } from '../../model/activities/activityAccess';
import { revokeSessions } from '../../model/accounts/sessions';
import type { Context } from '../../model/context';
import type { Tx } from '../../platform/db/database';
import type { Tables } from '../../platform/db/tables';
import { HttpError, invalidField, notFound } from '../../platform/http/errors';
import { holdAccounts, holdActivity } from '../../model/roster/heldActivity';
import { releaseFutureSpots } from '../../model/roster/releaseSpots';
import { forgetSettledNumbers, isNumberRemembered } from '../../model/accounts/formerNumbers';
import { logAction } from './actionLog';
import { hideActivity, restoreActivity } from './hiding';

type StoredReport = Selectable<Tables['reports']>;

const alreadyDecided = () =>
  new HttpError(409, 'already_decided', 'This report has already been dealt with.');

/** Reads a report or an action again once the moderator and the person whom it is about are held. */
async function holdCase<Row extends { subjectId: string }>(
  tx: Tx,
  moderatorId: string,
  read: () => Promise<Row | undefined>,
) {
  let row = await read();
  while (row && row.subjectId !== moderatorId) {
    const { subjectId } = row;
    const accounts = await holdAccounts(tx.db, [moderatorId, subjectId], 'sole');
    await holdCaller(tx, moderatorId, 'sole');
    row = await read();
    // Otherwise the report has just followed a number to its new account.
    if (row?.subjectId === subjectId) {
      return { ...row, subjectStatus: accounts.find(({ id }) => id === subjectId)?.status };
    }
  }
  throw notFound();
}

async function holdReportedActivity(context: Context, tx: Tx, id: string) {
  const held = await holdActivity(context, tx, id);
  if (!held) throw activityNotFound();
  return held;
}

interface Deciding {
  context: Context;
  tx: Tx;
  moderatorId: string;
  report: StoredReport & { subjectStatus?: Selectable<Tables['users']>['status'] };
}

const settleReportsOn = ({ db }: Tx, targetIds: string[]) =>
  db
    .updateTable('reports')
    .set({ state: 'actioned' })
    .where('targetId', 'in', targetIds)
    .where('state', '=', 'open')
    .execute();

async function dismiss({ tx, report }: Deciding) {
  if (report.state !== 'open') throw alreadyDecided();
  await tx.db
    .updateTable('reports')
    .set({ state: 'dismissed' })
    .where('id', '=', report.id)
    .execute();
  return { activityId: report.targetType === 'activity' ? report.targetId : null };
}

async function hide({ context, tx, moderatorId, report }: Deciding) {
  if (report.targetType !== 'activity') {
    throw invalidField('action', 'Only an activity can be hidden. A person can be suspended.');
  }
  const held = await holdReportedActivity(context, tx, report.targetId);
  const statusBefore = held.activity.status;
  if (statusBefore === 'hidden') throw alreadyDecided();
  await hideActivity(held, moderatorId);
  await settleReportsOn(tx, [report.targetId]);
  return { activityId: report.targetId, statusBefore };
}

/** Of a deleted account only the number is left to suspend: the log's entry bars it. */
async function suspend({ context, tx, report }: Deciding) {
  const { subjectId, subjectStatus } = report;
  if (subjectStatus === 'suspended' && report.state !== 'open') throw alreadyDecided();
  if (subjectStatus === 'deleted' && !(await isNumberRemembered(tx.db, subjectId))) {
    throw new HttpError(409, 'account_deleted', 'That account has been deleted.');
  }
  if (subjectStatus === 'active') {
    await releaseFutureSpots(context, tx, subjectId);
    await tx.db
      .updateTable('users')
      .set({ status: 'suspended' })
      .where('id', '=', subjectId)
      .execute();
    await revokeSessions(tx, subjectId, context.clock.now());
    tx.afterCommit(() => context.live.disconnectUser(subjectId, 'suspended'));
  }
  await settleReportsOn(tx, [report.targetId, subjectId]);
  return {};
}

const DECISIONS = { dismiss, hide, suspend };

/** A report that led to one sanction can still lead to the other: hide, then suspend the host. */
export const decide = (context: Context, moderatorId: string, reportId: string, action: Decision) =>
  context.database.transact(async (tx): Promise<ModerationAction> => {
    const stored = tx.db.selectFrom('reports').selectAll().where('id', '=', reportId);
    const report = await holdCase(tx, moderatorId, () => stored.executeTakeFirst());
    if (report.state === 'dismissed') throw alreadyDecided();

    const createdAt = context.clock.now();
    const outcome = await DECISIONS[action]({ context, tx, moderatorId, report });
    const { subjectId } = report;
    const entry = { ...outcome, action, moderatorId, reportId, subjectId, createdAt };
    const logged = await logAction(tx.db, entry);
    await forgetSettledNumbers(tx.db);
    return logged;
  });

/** Gives back access or visibility. Tokens, spots and cancelled activities do not come back. */
export const undo = (context: Context, moderatorId: string, actionId: string) =>
  context.database.transact(async (tx): Promise<ModerationAction> => {
    const { db } = tx;
    const stored = db.selectFrom('moderationActions').selectAll().where('id', '=', actionId);
    const sanction = await holdCase(tx, moderatorId, () => stored.executeTakeFirst());
    const { reportId, subjectId, subjectStatus, activityId, statusBefore } = sanction;
    if (!sanction.inForce) {
      const message = 'Only a hiding or suspension that is in force can be undone.';
      throw new HttpError(409, 'not_in_force', message);
    }

    if (activityId && statusBefore) {
      await restoreActivity(await holdReportedActivity(context, tx, activityId), {
        moderatorId,
        statusBefore,
        hiddenAt: sanction.createdAt,
        isHostActive: subjectStatus === 'active',
      });
    } else if (subjectStatus === 'suspended') {
      await db.updateTable('users').set({ status: 'active' }).where('id', '=', subjectId).execute();
    }
    // Several reports may each have led to a suspension, and one undo lifts them all.
    await db
      .updateTable('moderationActions')
      .set({ inForce: false })
      .where('subjectId', '=', subjectId)
      .where('activityId', 'is not distinct from', activityId)
      .where('inForce', '=', true)
      .execute();
    await forgetSettledNumbers(db);

    const action = activityId ? 'restore' : 'reinstate';
    const createdAt = context.clock.now();
    return logAction(db, { action, moderatorId, reportId, subjectId, activityId, createdAt });
  });
