// Lists the people whom someone can review, and saves a batch of reviews, all or none.
import { addReview, reviewsCloseAt, type Review, type ReviewSheet } from '@nearby/core';
import type { Context } from '../../model/context';
import type { Db } from '../../platform/db/database';
import { notFound } from '../../platform/http/errors';
import { holdAccounts } from '../../model/roster/heldActivity';
import { toPublicUser } from '../../model/accounts/publicUser';
import {
  findActivityToReview,
  insertReviews,
  saveTotals,
  selectReviewees,
  type Reviewing,
} from './reviewQueries';
import { checkMayReview, matchReviewees } from './reviewRules';

/** When the window closes, if it is open to this person now. */
async function openWindow(db: Db, reviewing: Reviewing, now: Date) {
  const activity = await findActivityToReview(db, reviewing);
  if (!activity) throw notFound('This activity is no longer available.');
  checkMayReview(activity, now);
  return reviewsCloseAt(activity);
}

async function sheetOf(db: Db, reviewing: Reviewing, closesAt: Date, now: Date) {
  const group = await selectReviewees(db, reviewing);
  const items = group.map(({ person, role, reviewedIn }) => ({
    ...toPublicUser(person, now),
    isHost: role === 'host',
    reviewed: reviewedIn !== null,
  }));
  return { items, nextCursor: null, closesAt: closesAt.toISOString() };
}

export async function readReviewSheet(
  { database: { db }, clock }: Context,
  reviewing: Reviewing,
): Promise<ReviewSheet> {
  const now = clock.now();
  return sheetOf(db, reviewing, await openWindow(db, reviewing, now), now);
}

export function submitReviews(
  { database, clock }: Context,
  reviewing: Reviewing,
  reviews: Review[],
): Promise<ReviewSheet> {
  const now = clock.now();
  const { reviewerId } = reviewing;
  return database.transact(async ({ db }) => {
    const closesAt = await openWindow(db, reviewing, now);
    // The author's row too: deleting their account must not miss a review that is being saved.
    const ids = [reviewerId, ...reviews.map((review) => review.revieweeId)];
    const accounts = await holdAccounts(db, ids, 'sole');
    if (!accounts.some(({ id, status }) => id === reviewerId && status === 'active'))
      throw notFound();
    // Read under the locks, so the totals are the latest and no parallel review is lost.
    const group = await selectReviewees(db, reviewing);

    const totals = matchReviewees(reviews, group, reviewerId).map(({ review, member }) => ({
      id: review.revieweeId,
      ...addReview(member.person, review, { newReviewer: member.everReviewedIn === null }),
    }));
    await insertReviews(db, reviewing, reviews, now);
    await saveTotals(db, totals);
    return sheetOf(db, reviewing, closesAt, now);
  });
}
