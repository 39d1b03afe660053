// When an activity's thread takes messages, and when it offers the quick ones.
import { endOf, hasEnded, type Span } from './lifecycle';
import { HOUR_MS, LIMITS } from './limits';
import type { ActivityStatus } from './vocabulary';
import { toMs, type Instant } from './zonedTime';

/** The first instant at which messages are no longer taken. */
export const threadClosesAt = (activity: Span & { cancelledAt?: Instant | null }) =>
  new Date(toMs(activity.cancelledAt ?? endOf(activity)) + LIMITS.thread.openHours * HOUR_MS);

const QUICK_MESSAGES = ['I’m here', 'Running late', 'Can’t find you'];

/** What one tap can send while people are looking for each other. */
export function quickMessagesAt(activity: Span & { status: ActivityStatus }, now: Instant) {
  const isNear = toMs(now) >= toMs(activity.startAt) - LIMITS.thread.quickLeadHours * HOUR_MS;
  const isOn = activity.status === 'published' && !hasEnded(activity, now);
  return isNear && isOn ? QUICK_MESSAGES : [];
}
