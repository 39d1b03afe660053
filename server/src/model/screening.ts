// Puts public text that may be offensive before the moderators. A word list is wrong too often to
// refuse anything. Messages are not screened: moderators read only those that someone reports.
import { randomUUID } from 'node:crypto';
import { LIMITS, type NewReport, type ReportedContent } from '@nearby/core';
import type { Db } from '../platform/db/database';
import { listedWordsIn } from './listedWords';
import { activityContent, copyOf, profileContent, type ReportedPerson } from './reportedContent';
import type { HeldActivity } from './roster/heldActivity';

type Target = Pick<NewReport, 'targetType' | 'targetId'> & { subjectId: string };

/** The subject's account is held. A target has one open flag, and none for text already judged. */
async function screen(db: Db, target: Target, content: ReportedContent, createdAt: Date) {
  const words = listedWordsIn([content.name, content.description, content.place].join('\n'));
  if (words.length === 0) return;

  const { seenPhotoUrl, ...text } = copyOf(content);
  const earlier = await db
    .selectFrom('reports')
    .select('id')
    .where('targetId', '=', target.targetId)
    .where('isAutomatic', '=', true)
    .where((is) => is.or([is('state', '=', 'open'), is.and(text)]))
    .executeTakeFirst();
  if (earlier) return;

  // Not as the person wrote them, since a report's note outlives their words.
  const note = `May contain: ${words.join(', ')}`.slice(0, LIMITS.reportNote.max);
  const flag = { id: randomUUID(), isAutomatic: true, reason: 'other', note, createdAt } as const;
  await db
    .insertInto('reports')
    .values({ ...flag, ...target, ...text, seenPhotoUrl })
    .execute();
}

export function screenProfile(db: Db, person: ReportedPerson & { id: string }, now: Date) {
  const target: Target = { targetType: 'user', targetId: person.id, subjectId: person.id };
  return screen(db, target, profileContent(person), now);
}

export function screenActivity({ tx, activity, now }: HeldActivity) {
  const { id, hostId } = activity;
  const target: Target = { targetType: 'activity', targetId: id, subjectId: hostId };
  return screen(tx.db, target, activityContent(activity), now);
}
