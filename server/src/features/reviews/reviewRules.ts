// Who may review, when, and whom. Each refusal names its cause.
import { isReviewWindowOpen, LIMITS, MARKS, statusAt, type ReviewBatch } from '@nearby/core';
import { HttpError, invalidField } from '../../platform/http/errors';
import type { ActivityToReview, RevieweeRow } from './reviewQueries';

export function checkMayReview(activity: ActivityToReview, now: Date) {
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
  if (activity.isSettled || !isReviewWindowOpen(activity, now)) {
    const message = `Reviews closed ${LIMITS.reviewWindowDays} days after the activity ended.`;
    throw new HttpError(409, 'reviews_closed', message);
  }
}

export const pausedUntil = ({ pausedUntil: until }: ActivityToReview, now: Date) =>
  until && now < until ? until : null;

const ratedIn = ({ reviews }: ReviewBatch) => reviews.map((review) => review.revieweeId);

export const namedIn = (batch: ReviewBatch) => [
  ...ratedIn(batch),
  ...MARKS.flatMap((mark) => batch[mark]),
];

export function checkNotPaused(activity: ActivityToReview, batch: ReviewBatch, now: Date) {
  if (!pausedUntil(activity, now) || namedIn(batch).length === 0) return;
  const message = `A number writes no reviews for ${LIMITS.formerNumberDays} days after its account was deleted.`;
  throw new HttpError(403, 'reviews_paused', message);
}

/** The reviewer's word on whether they went, after this batch. Giving stars says that they did. */
export function wentAfter(batch: ReviewBatch, before: boolean | null, group: RevieweeRow[]) {
  const gaveStars = batch.reviews.length > 0 || group.some(({ stars }) => stars !== null);
  const went = batch.went ?? (gaveStars || before);
  if (went === false && (gaveStars || namedIn(batch).length > 0)) {
    const message = 'Only someone who went can give stars or say who was there.';
    throw invalidField('went', message, 'did_not_go');
  }
  return went;
}

function unreviewed(id: string, group: RevieweeRow[], field: string, verb: string) {
  const member = group.find(({ person }) => person.id === id);
  if (!member) {
    const message = `You can only ${verb} people who took part and still have an account.`;
    throw invalidField(field, message, 'reviewee_not_participant');
  }
  if (member.stars !== null) {
    const message = `You have already reviewed ${member.person.displayName} for this activity.`;
    throw new HttpError(409, 'already_reviewed', message);
  }
  return member;
}

export function checkMarks(batch: ReviewBatch, group: RevieweeRow[], reviewerId: string) {
  const named = namedIn(batch);
  for (const field of MARKS) {
    for (const id of batch[field]) {
      if (id === reviewerId) {
        throw invalidField(field, 'You cannot mark yourself. Say whether you went.', 'self_mark');
      }
      if (named.indexOf(id) !== named.lastIndexOf(id)) {
        const message = 'You cannot both rate and mark someone, or give them two marks.';
        throw invalidField(field, message, 'conflicting_mark');
      }
      unreviewed(id, group, field, 'mark');
    }
  }
}

/** Pairs each review with the totals of the person whom it is about. */
export function matchReviewees(batch: ReviewBatch, group: RevieweeRow[], reviewerId: string) {
  const ids = new Set(ratedIn(batch));
  if (ids.has(reviewerId)) {
    throw invalidField('reviews', 'You cannot review yourself.', 'self_review');
  }
  if (ids.size < batch.reviews.length) {
    throw invalidField('reviews', 'Give each person only one review.', 'duplicate_reviewee');
  }
  return batch.reviews.map((review) => ({
    review,
    totals: unreviewed(review.revieweeId, group, 'reviews', 'review').person,
  }));
}
