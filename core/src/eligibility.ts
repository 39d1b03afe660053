// The one decision on who may join or wait, for the card, the detail screen and the server.
// Visibility (blocks, suspension) is settled before it: what is not visible is not found.
import { hasStarted } from './lifecycle';
import { HOUR_MS, LIMITS } from './limits';
import {
  restrictionPhrase,
  unmetRestriction,
  type Restrictions,
  type Traits,
} from './restrictions';
import type { ActivityStatus, ViewerState } from './vocabulary';
import { toMs, type Instant } from './zonedTime';

/** Each refusal's HTTP status. */
export const REFUSAL_STATUS = {
  cancelled: 409,
  started: 409,
  removed: 403,
  restricted: 403,
  full: 409,
  not_full: 409,
  already_joined: 409,
  waitlist_closed: 409,
} as const;

export interface Refusal {
  code: keyof typeof REFUSAL_STATUS;
  message: string;
}

export interface Joinable extends Restrictions {
  status: ActivityStatus;
  startAt: Instant;
  spots: number;
  joinedCount: number;
}

export interface Joiner extends Traits {
  state: ViewerState;
}

/** What Join would answer: null for success, which includes joining twice. */
export function joinRefusal(activity: Joinable, person: Joiner, now: Instant): Refusal | null {
  if (activity.status === 'cancelled' || activity.status === 'hidden') {
    return { code: 'cancelled', message: 'This activity was cancelled' };
  }
  if (person.state === 'joined') return null;
  if (hasStarted(activity, now)) {
    return { code: 'started', message: 'This activity has already started' };
  }
  if (person.state === 'removed') {
    return { code: 'removed', message: 'The host removed you from this activity' };
  }
  const unmet = unmetRestriction(activity, person);
  if (unmet) {
    const message = `This activity is only for ${restrictionPhrase(activity, unmet)}`;
    return { code: 'restricted', message };
  }
  return activity.joinedCount < activity.spots
    ? null
    : { code: 'full', message: 'This activity is full' };
}

/** It closes early so that nobody is signed up too late to notice. */
export const isWaitlistOpen = (activity: Pick<Joinable, 'startAt'>, now: Instant) =>
  toMs(now) < toMs(activity.startAt) - LIMITS.waitlistClosesHours * HOUR_MS;

/** The waitlist is for people whom only a full activity keeps out. */
export function waitlistRefusal(activity: Joinable, person: Joiner, now: Instant): Refusal | null {
  const refusal = joinRefusal(activity, person, now);
  if (refusal && refusal.code !== 'full') return refusal;
  if (person.state === 'joined') {
    return { code: 'already_joined', message: 'You have already joined this activity' };
  }
  if (!refusal) return { code: 'not_full', message: 'There is a free spot, so you can join now' };
  if (isWaitlistOpen(activity, now)) return null;
  const message = `The waitlist closes ${LIMITS.waitlistClosesHours} hours before the start`;
  return { code: 'waitlist_closed', message };
}
