// An activity through time: start, end, completion and the review window.
import { DAY_MS, LIMITS, MINUTE_MS } from './limits';
import type { ActivityStatus } from './vocabulary';
import { toMs, type Instant } from './zonedTime';

export interface Span {
  startAt: Instant;
  durationMin: number;
}

type Scheduled = Span & { status: ActivityStatus };

export const endOf = (span: Span) => new Date(toMs(span.startAt) + span.durationMin * MINUTE_MS);

export const hasStarted = (span: Pick<Span, 'startAt'>, now: Instant) =>
  toMs(now) >= toMs(span.startAt);

export const hasEnded = (span: Span, now: Instant) => toMs(now) >= endOf(span).getTime();

/** Time alone decides between published and completed, whatever the sweep has stored. */
export function statusAt(activity: Scheduled, now: Instant): ActivityStatus {
  if (activity.status === 'cancelled' || activity.status === 'hidden') return activity.status;
  return hasEnded(activity, now) ? 'completed' : 'published';
}

export const overlaps = (a: Span, b: Span) => !hasEnded(a, b.startAt) && !hasEnded(b, a.startAt);

/** The first instant at which reviews are no longer taken. */
export const reviewsCloseAt = (span: Span) =>
  new Date(endOf(span).getTime() + LIMITS.reviewWindowDays * DAY_MS);

export const isReviewWindowOpen = (activity: Scheduled, now: Instant) =>
  statusAt(activity, now) === 'completed' && toMs(now) < reviewsCloseAt(activity).getTime();

/** Why an activity cannot be set to start then, or null. */
export function startProblem(startAt: Instant, now: Instant) {
  const leadMs = toMs(startAt) - toMs(now);
  const rule = `at least ${LIMITS.startLeadMin} minutes from now`;
  if (leadMs < 0) return `That time is in the past. Pick a start ${rule}.`;
  if (leadMs < LIMITS.startLeadMin * MINUTE_MS) return `The start must be ${rule}.`;

  const latest = new Date(now);
  latest.setUTCFullYear(latest.getUTCFullYear() + LIMITS.startAheadYears);
  return toMs(startAt) > latest.getTime()
    ? `The start can be at most ${LIMITS.startAheadYears} years ahead.`
    : null;
}
