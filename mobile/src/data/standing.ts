// Where the signed-in person stands with an activity, and so what they can do about it.
import {
  hasEnded,
  hasStarted,
  isLastCall,
  joinRefusal,
  unmetRestriction,
  type Activity,
  type Instant,
  type RestrictionKind,
  type Traits,
} from '@nearby/core';
import { useReader } from '@/device/clock';
import { useMe } from '@/store/session';

export type Standing =
  | { kind: 'cancelled' | 'ended' | 'open' | 'full' | 'asked' }
  | { kind: 'underway'; attending: boolean }
  | { kind: 'hosting' | 'joined' }
  | { kind: 'refused'; brief: string; reason: string; unmet: RestrictionKind | null }
  | { kind: 'waiting'; lastCall: boolean };

function standingOf(activity: Activity, me: Traits & { id: string }, now: Instant): Standing {
  const { state } = activity.viewer;
  const refusal = joinRefusal(activity, { ...me, state }, now);

  if (refusal?.code === 'cancelled') return { kind: 'cancelled' };
  if (hasEnded(activity, now)) return { kind: 'ended' };
  if (hasStarted(activity, now)) return { kind: 'underway', attending: state === 'joined' };
  if (state === 'joined') return { kind: activity.hostId === me.id ? 'hosting' : 'joined' };
  if (!refusal) return { kind: activity.approval && state === 'waiting' ? 'asked' : 'open' };
  if (refusal.code === 'full') {
    const lastCall = isLastCall(activity, now);
    return state === 'waiting' ? { kind: 'waiting', lastCall } : { kind: 'full' };
  }
  const unmet = refusal.code === 'restricted' ? unmetRestriction(activity, me) : null;
  // A restriction is named by its own tag, which has room for it.
  const brief = unmet ? 'Join' : activity.approval ? 'Not accepted' : 'Removed';
  return { kind: 'refused', brief, reason: refusal.message, unmet };
}

/** The signed-in person, as restrictions see them. */
export function useJoiner() {
  const me = useMe();
  if (!me?.ageGroup || !me.gender) return null;
  const { id, ageGroup, gender, languages } = me;
  return { id, ageGroup, gender, languages };
}

/** Worked out on the device, so a saved card follows the clock and a changed profile. */
export function useStanding(activity: Activity) {
  const me = useJoiner();
  const now = useReader((reader) => reader.now);
  return me && standingOf(activity, me, now);
}
