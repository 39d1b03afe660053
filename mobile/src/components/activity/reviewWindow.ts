// Whether an activity waits for the person's reviews, and for how much longer.
import {
  countOf,
  DAY_MS,
  HOUR_MS,
  isReviewWindowOpen,
  toMs,
  type Activity,
  type Instant,
} from '@nearby/core';

/** The clock decides too, since a cached activity may be older than its window. */
export const awaitsReviews = (activity: Activity, now: Instant) =>
  activity.viewer.reviewsPending > 0 && isReviewWindowOpen(activity, now);

/** Rounded down, so that it never promises more time than there is. */
export function timeLeft(closesAt: Instant, now: Instant) {
  const ms = toMs(closesAt) - toMs(now);
  if (ms >= DAY_MS) return `${countOf(Math.floor(ms / DAY_MS), 'day')} left`;
  if (ms >= HOUR_MS) return `${countOf(Math.floor(ms / HOUR_MS), 'hour')} left`;
  return ms > 0 ? 'Under an hour left' : 'Closed';
}
