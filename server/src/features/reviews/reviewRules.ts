// Who may review, when, and whom. Each refusal names its cause.
import {
  isReviewWindowOpen,
  LIMITS,
  statusAt,
  type ActivityStatus,
  type Review,
  type Span,
  type ViewerState,
} from '@nearby/core';
import { HttpError, invalidField } from '../../platform/http/errors';
import type { RevieweeRow } from './reviewQueries';

type Reviewed = Span & { status: ActivityStatus; viewerState: ViewerState | null };

export function checkMayReview(activity: Reviewed, now: Date) {
  if (activity.viewerState !== 'joined') {
    throw new HttpError(403, 'not_participant', 'Only people who took part can write reviews.');
  }
  const status = statusAt(activity, now);
  if (status === 'cancelled') {
    throw new HttpError(409, 'cancelled', 'This activity was cancelled, so it has no reviews.');
  }
  if (status !== 'completed') {
    throw new HttpError(409, 'not_completed', 'Reviews open when the activity has ended.');
  }
  if (!isReviewWindowOpen(activity, now)) {
    const message = `Reviews closed ${LIMITS.reviewWindowDays} days after the activity ended.`;
    throw new HttpError(409, 'reviews_closed', message);
  }
}

/** Pairs each review with the person whom it is about. */
export function matchReviewees(reviews: Review[], group: RevieweeRow[], reviewerId: string) {
  const ids = new Set(reviews.map((review) => review.revieweeId));
  if (ids.has(reviewerId)) {
    throw invalidField('reviews', 'You cannot review yourself.', 'self_review');
  }
  if (ids.size < reviews.length) {
    throw invalidField('reviews', 'Give each person only one review.', 'duplicate_reviewee');
  }
  return reviews.map((review) => {
    const member = group.find(({ person }) => person.id === review.revieweeId);
    if (!member) {
      const message = 'You can only review people who took part and still have an account.';
      throw invalidField('reviews', message, 'reviewee_not_participant');
    }
    if (member.reviewedIn) {
      const message = `You have already reviewed ${member.person.displayName} for this activity.`;
      throw new HttpError(409, 'already_reviewed', message);
    }
    return { review, member };
  });
}
