// The part of a thread that a report keeps, which is all that moderators ever read of it.
import { LIMITS, type NewReport, type ReportedThread } from '@nearby/core';
import { sql } from 'kysely';
import { nameOf } from '../../model/reportedContent';
import { personVisible } from '../../model/visibility';
import type { Db } from '../../platform/db/database';
import { notFound } from '../../platform/http/errors';

/** Someone who has left or was removed still can, or a host could silence them by a removal. */
async function findReportable(db: Db, reporterId: string, messageId: string, targetId: string) {
  const message = await db
    .selectFrom('messages as m')
    .innerJoin('activities as a', 'a.id', 'm.activityId')
    .innerJoin('participations as p', 'p.activityId', 'a.id')
    .select(['m.activityId', 'm.authorId', 'm.createdAt', 'a.title'])
    .where('m.id', '=', messageId)
    .where(sql<boolean>`${targetId} in (m.author_id, a.id)`)
    .where('p.userId', '=', reporterId)
    .where('p.state', '<>', 'waiting')
    .executeTakeFirst();
  if (!message) throw notFound('That message could not be found.');
  return message;
}

/** A report of a message is against its author, and keeps it with the few that came before. */
export async function withMessages(db: Db, reporterId: string, sent: NewReport) {
  const { messageId } = sent;
  if (!messageId) return { ...sent, messageId: null, seenThread: null };

  const reported = await findReportable(db, reporterId, messageId, sent.targetId);
  const rows = await db
    .selectFrom('messages as m')
    .innerJoin('users as u', 'u.id', 'm.authorId')
    .select(['m.text', 'm.createdAt', 'm.authorId', 'u.displayName', 'u.status'])
    .where('m.activityId', '=', reported.activityId)
    .where('m.createdAt', '<=', reported.createdAt)
    .where(sql<boolean>`(m.text is not null or m.id = ${messageId})`)
    .where(
      sql<boolean>`(u.id = ${reported.authorId}
      or (m.deleted_at is null and ${personVisible('u', reporterId)}))`,
    )
    .orderBy('m.createdAt', 'desc')
    .limit(LIMITS.thread.reportedBefore + 1)
    .execute();
  const seenThread: ReportedThread = {
    activityTitle: reported.title,
    messages: rows.reverse().map((row) => ({
      authorName: nameOf(row),
      isByReported: row.authorId === reported.authorId,
      text: row.text,
      createdAt: row.createdAt.toISOString(),
    })),
  };
  const against = { targetType: 'user', targetId: reported.authorId } as const;
  return { ...sent, ...against, messageId, seenThread };
}
