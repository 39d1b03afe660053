// Saves a batch of reviews and marks, all or none.
import type { ReviewBatch, ReviewSheet } from '@nearby/core';
import type { Context } from '../../model/context';
import { holdAccounts } from '../../model/roster/heldActivity';
import type { Db } from '../../platform/db/database';
import { notFound } from '../../platform/http/errors';
import { selectReviewees, type Reviewing } from './reviewQueries';
import { checkMarks, checkNotPaused, matchReviewees, namedIn, wentAfter } from './reviewRules';
import { openWindow, sheetOf } from './reviewSheet';
import { saveMarks, saveOwnAnswers } from './saveAttendance';
import { saveReviews } from './saveReviews';

const markPromptRead = (db: Db, { activityId, reviewerId }: Reviewing) =>
  db
    .updateTable('notifications')
    .set({ read: true })
    .where('activityId', '=', activityId)
    .where('userId', '=', reviewerId)
    .where('type', '=', 'reviewPrompt')
    .execute();

export const submitReviews = (
  { database, clock, live }: Context,
  reviewing: Reviewing,
  batch: ReviewBatch,
): Promise<ReviewSheet> =>
  database.transact(async ({ db, afterCommit }) => {
    const { reviewerId } = reviewing;
    await openWindow(db, reviewing, clock.now());
    // The author's row too: neither their deletion nor the settling may miss what is being saved.
    const accounts = await holdAccounts(db, [reviewerId, ...namedIn(batch)], 'sole');
    if (!accounts.some(({ id, status }) => id === reviewerId && status === 'active'))
      throw notFound();

    // Read under the locks, so the totals are the latest and no parallel review is lost.
    const now = clock.now();
    const activity = await openWindow(db, reviewing, now);
    const group = await selectReviewees(db, reviewing);
    checkNotPaused(activity, batch, now);
    checkMarks(batch, group, reviewerId);
    const given = matchReviewees(batch, group, reviewerId);
    const answers = {
      went: wentAfter(batch, activity.went, group),
      reviewsDone: Boolean(batch.done ?? activity.reviewsDone),
    };

    await saveReviews(db, reviewing, given, now);
    await saveMarks(db, reviewing, batch);
    await saveOwnAnswers(db, reviewing, answers);
    const sheet = await sheetOf(db, reviewing, { ...activity, ...answers }, now);
    if (sheet.done) {
      await markPromptRead(db, reviewing);
      afterCommit(() => live.inboxChanged(reviewerId));
    }
    return sheet;
  });
