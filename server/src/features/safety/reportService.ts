// Filing a report. A block does not stop one, or blocking first would silence the other person.
import { randomUUID } from 'node:crypto';
import type { NewReport } from '@nearby/core';
import { activityNotFound } from '../../model/activities/activityAccess';
import type { Context } from '../../model/context';
import { assertUnderDailyLimit } from '../../model/dailyLimit';
import { activityContent, copyOf, profileContent } from '../../model/reportedContent';
import type { Db, Tx } from '../../platform/db/database';
import { invalidField } from '../../platform/http/errors';
import { withMessages } from './reportedMessages';
import { holdSubject } from './subjects';

async function readActivity(db: Db, id: string) {
  const activity = await db
    .selectFrom('activities')
    .selectAll()
    .where('id', '=', id)
    .where('status', '<>', 'hidden')
    .executeTakeFirst();
  if (!activity) throw activityNotFound();
  return activity;
}

/** The subject is held before the copy is made, so that no deletion or decision misses the report. */
async function holdTarget(
  context: Context,
  tx: Tx,
  reporterId: string,
  { targetType, targetId }: Pick<NewReport, 'targetType' | 'targetId'>,
) {
  if (targetType === 'activity') {
    const { hostId } = await readActivity(tx.db, targetId);
    const subjectId = await holdSubject(context, tx, reporterId, hostId);
    return { subjectId, targetId, ...copyOf(activityContent(await readActivity(tx.db, targetId))) };
  }
  const subjectId = await holdSubject(context, tx, reporterId, targetId);
  const person = await tx.db
    .selectFrom('users')
    .select(['displayName', 'photoUrl', 'status'])
    .where('id', '=', targetId)
    .where('status', '<>', 'deleted')
    .executeTakeFirst();
  return { subjectId, targetId: subjectId, ...copyOf(person && profileContent(person)) };
}

/** A further report is added to the open one. Only an exact repeat, as a retry is, adds nothing. */
export const fileReport = (context: Context, reporterId: string, sent: NewReport) =>
  context.database.transact(async (tx) => {
    const { seenThread, ...said } = await withMessages(tx.db, reporterId, sent);
    const report = { ...said, ...(await holdTarget(context, tx, reporterId, said)) };
    if (report.subjectId === reporterId) {
      throw invalidField('targetId', 'You cannot report yourself or your own activity.');
    }
    const open = await tx.db
      .selectFrom('reports')
      .selectAll()
      .where('targetId', '=', report.targetId)
      .where('reporterId', '=', reporterId)
      .where('state', '=', 'open')
      .execute();
    const fields = Object.keys(report) as (keyof typeof report)[];
    if (open.some((earlier) => fields.every((field) => earlier[field] === report[field]))) return;

    const createdAt = context.clock.now();
    await assertUnderDailyLimit(tx.db, 'reports', reporterId, createdAt);
    const addsTo = open.find((earlier) => !earlier.addsTo)?.id;
    await tx.db
      .insertInto('reports')
      .values({ ...report, id: randomUUID(), reporterId, seenThread, addsTo, createdAt })
      .execute();
  });
