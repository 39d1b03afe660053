// Saves what a reviewer says of who was there. None of it counts until the window closes.
import { MARKS, type ReviewBatch } from '@nearby/core';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import type { Reviewing } from './reviewQueries';
import { namedIn } from './reviewRules';

/** Someone who did not go cannot know who came, so all their marks are withdrawn. */
export async function saveMarks(db: Db, { activityId, reviewerId }: Reviewing, batch: ReviewBatch) {
  await db
    .deleteFrom('marks')
    .where('activityId', '=', activityId)
    .where('markerId', '=', reviewerId)
    .where(sql<boolean>`(${batch.went === false} or marked_id = any(${namedIn(batch)}::uuid[]))`)
    .execute();
  const marks = MARKS.flatMap((mark) =>
    batch[mark].map((markedId) => ({ activityId, markerId: reviewerId, markedId, mark })),
  );
  if (marks.length > 0) await db.insertInto('marks').values(marks).execute();
}

export const saveOwnAnswers = (
  db: Db,
  { activityId, reviewerId }: Reviewing,
  answers: { went: boolean | null; reviewsDone: boolean },
) =>
  db
    .updateTable('participations')
    .set(answers)
    .where('activityId', '=', activityId)
    .where('userId', '=', reviewerId)
    .execute();
