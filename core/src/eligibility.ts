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
  not_waiting: 409,
  hosting: 409,
  ended: 409,
  spots_taken: 409,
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
  approval: boolean;
}

export interface Joiner extends Traits {
  state: ViewerState;
}

export function spotsLeftInWords({ spots, joinedCount }: Pick<Joinable, 'spots' | 'joinedCount'>) {
  return joinedCount < spots ? `${spots - joinedCount} of ${spots} spots left` : 'Full';
}

export const HOST_STAYS: Refusal = {
  code: 'hosting',
  message: 'The host cannot leave. Cancel the activity instead',
};

type Timed = Pick<Joinable, 'status' | 'startAt'>;

export const cancelledRefusal = ({ status }: Pick<Joinable, 'status'>): Refusal | null =>
  status === 'cancelled' || status === 'hidden'
    ? { code: 'cancelled', message: 'This activity was cancelled' }
    : null;

/** From the start nobody joins, leaves or is removed: otherwise people could dodge reviews. */
export const frozenRefusal = (activity: Timed, now: Instant): Refusal | null =>
  cancelledRefusal(activity) ??
  (hasStarted(activity, now)
    ? { code: 'started', message: 'This activity has already started' }
    : null);

export const REQUEST_LAPSED =
  'The host did not answer before the start, so your request has lapsed';

/** What Join would answer: null for success, which includes joining or asking twice. */
export function joinRefusal(activity: Joinable, person: Joiner, now: Instant): Refusal | null {
  if (person.state === 'joined') return cancelledRefusal(activity);
  const hasAsked = activity.approval && person.state === 'waiting';
  const frozen = frozenRefusal(activity, now);
  if (hasAsked && frozen?.code === 'started') return { ...frozen, message: REQUEST_LAPSED };
  if (frozen) return frozen;
  if (person.state === 'removed') {
    const message = activity.approval
      ? 'The host has left you off the guest list'
      : 'The host removed you from this activity';
    return { code: 'removed', message };
  }
  const unmet = unmetRestriction(activity, person);
  if (unmet) {
    const message = `This activity is only for ${restrictionPhrase(activity, unmet)}`;
    return { code: 'restricted', message };
  }
  return hasAsked || activity.joinedCount < activity.spots
    ? null
    : { code: 'full', message: 'This activity is full' };
}

/** From then on nobody is signed up unasked, since they might not notice in time. */
export const isLastCall = (activity: Pick<Joinable, 'startAt'>, now: Instant) =>
  toMs(now) >= toMs(activity.startAt) - LIMITS.lastCallHours * HOUR_MS;

/** The waitlist is for people whom only a full activity, or the host's answer, keeps out. */
export function waitlistRefusal(activity: Joinable, person: Joiner, now: Instant): Refusal | null {
  const refusal = joinRefusal(activity, person, now);
  if (refusal && refusal.code !== 'full') return refusal;
  if (person.state === 'joined') {
    return { code: 'already_joined', message: 'You have already joined this activity' };
  }
  if (refusal || activity.approval) return null;
  return { code: 'not_full', message: 'There is a free spot, so you can join now' };
}

/** Why a waiting person cannot be given a spot, or null. Without `person`, they do not wait. */
export function admissionRefusal(
  activity: Joinable,
  person: Traits | undefined,
  now: Instant,
): Refusal | null {
  if (person) return joinRefusal(activity, { ...person, state: 'none' }, now);
  const message = 'That person is not waiting for a spot';
  return frozenRefusal(activity, now) ?? { code: 'not_waiting', message };
}
