// Filing a report. A block does not stop one, or blocking first would silence the other person.
import { randomUUID } from 'node:crypto';
import type { NewReport } from '@nearby/core';
import { activityNotFound, holdCaller } from '../../model/activities/activityAccess';
import type { Context } from '../../model/context';
import { assertUnderDailyLimit } from '../../model/dailyLimit';
import type { Db } from '../../platform/db/database';
import { invalidField, notFound } from '../../platform/http/errors';
import { holdAccounts } from '../../model/roster/heldActivity';
import { activityContent, profileContent } from '../../model/reportedContent';

async function readTarget(db: Db, { targetType, targetId }: NewReport) {
  if (targetType === 'user') {
    const person = await db
      .selectFrom('users')
      .select(['displayName', 'photoUrl', 'status'])
      .where('id', '=', targetId)
      .executeTakeFirst();
    if (!person?.displayName) throw notFound('That person could not be found.');
    return { subjectId: targetId, content: profileContent(person) };
  }
  const activity = await db
    .selectFrom('activities')
    .select(['hostId', 'title', 'description', 'placeName', 'address', 'photoUrl'])
    .where('id', '=', targetId)
    .where('status', '<>', 'hidden')
    .executeTakeFirst();
  if (!activity) throw activityNotFound();
  return { subjectId: activity.hostId, content: activityContent(activity) };
}

export const fileReport = ({ database, clock }: Context, reporterId: string, report: NewReport) =>
  database.transact(async (tx) => {
    const { db } = tx;
    const { subjectId } = await readTarget(db, report);
    if (subjectId === reporterId) {
      throw invalidField('targetId', 'You cannot report yourself or your own activity.');
    }
    // The reporter for an exact count; the other so that no deletion or decision misses this report.
    await holdAccounts(db, [reporterId, subjectId], 'sole');
    await holdCaller(tx, reporterId, 'sole');
    const { content } = await readTarget(db, report);

    const earlier = await db
      .selectFrom('reports')
      .select('id')
      .where('targetId', '=', report.targetId)
      .where('reporterId', '=', reporterId)
      .where('state', '=', 'open')
      .executeTakeFirst();
    if (earlier) return;

    const createdAt = clock.now();
    await assertUnderDailyLimit(db, 'reports', reporterId, createdAt);
    await db
      .insertInto('reports')
      .values({
        ...report,
        id: randomUUID(),
        reporterId,
        subjectId,
        seenName: content.name,
        seenDescription: content.description,
        seenPlace: content.place,
        seenPhotoUrl: content.photoUrl,
        createdAt,
      })
      .execute();
  });
