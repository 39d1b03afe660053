// What a reviewer is shown: one activity's people, and how many activities still wait.
import { reviewsCloseAt, type ReviewSheet, type WaitingReviews } from '@nearby/core';
import { toPublicUser } from '../../model/accounts/publicUser';
import type { Context } from '../../model/context';
import type { Db } from '../../platform/db/database';
import { notFound } from '../../platform/http/errors';
import {
  findActivityToReview,
  findNextToReview,
  selectReviewees,
  type ActivityToReview,
  type Reviewing,
} from './reviewQueries';
import { checkMayReview, pausedUntil } from './reviewRules';

/** The activity, if its window is open to this person now. */
export async function openWindow(db: Db, reviewing: Reviewing, now: Date) {
  const activity = await findActivityToReview(db, reviewing);
  if (!activity) throw notFound('This activity is no longer available.');
  checkMayReview(activity, now);
  return activity;
}

export async function sheetOf(
  db: Db,
  reviewing: Reviewing,
  activity: ActivityToReview,
  now: Date,
): Promise<ReviewSheet> {
  const group = await selectReviewees(db, reviewing);
  const items = group.map(({ person, earlierStars, earlierAt, ...answers }) => ({
    ...toPublicUser(person, now),
    ...answers,
    reviewed: answers.stars !== null,
    earlier:
      earlierStars && earlierAt
        ? { stars: earlierStars, createdAt: earlierAt.toISOString() }
        : null,
  }));
  const { went, reviewsDone } = activity;
  return {
    items,
    nextCursor: null,
    closesAt: reviewsCloseAt(activity).toISOString(),
    went,
    done: reviewsDone || went === false || items.every(({ reviewed, mark }) => reviewed || mark),
    pausedUntil: pausedUntil(activity, now)?.toISOString() ?? null,
  };
}

export async function readReviewSheet({ database: { db }, clock }: Context, reviewing: Reviewing) {
  const now = clock.now();
  return sheetOf(db, reviewing, await openWindow(db, reviewing, now), now);
}

export async function readWaitingReviews(
  { database, clock }: Context,
  reviewerId: string,
): Promise<WaitingReviews> {
  const next = await findNextToReview(database.db, reviewerId, clock.now());
  if (!next) return { activityCount: 0, next: null };
  return {
    activityCount: next.activityCount,
    next: { activityId: next.id, title: next.title, closesAt: reviewsCloseAt(next).toISOString() },
  };
}
