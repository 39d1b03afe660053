// An activity as one viewer sees it: the columns to select, and the answer made from them.
import {
  ageGroupOn,
  haversineKm,
  joinRefusal,
  statusAt,
  unmetRestriction,
  utcDate,
  type Activity,
  type Gender,
  type Point,
  type StoredActivity,
  type Traits,
  type ViewerState,
} from '@nearby/core';
import { sql } from 'kysely';
import type { ActivitiesTable } from '../../platform/db/tables';
import { personJson, toPublicUser, type PersonRow } from '../accounts/publicUser';
import type { UserRef } from '../visibility';
import { activityJson } from './storedFields';

export interface CardRow {
  /** With the public place. */
  fields: StoredActivity;
  /** Null unless the viewer has joined. */
  guestPlace: ActivitiesTable['guestPlace'];
  host: PersonRow;
  hostGender: Gender | null;
  viewerState: ViewerState;
  waitlistPosition: number | null;
  /** Selected only where an activity can have ended. */
  reviewsPending?: number;
}

/** A `CardRow`, over `activities a` followed by `activityJoins`. */
export const cardColumns = sql`
  ${activityJson('a')} as fields, ${personJson('host')} as host, host.gender as "hostGender",
  case when mine.state = 'joined' then a.guest_place end as "guestPlace",
  coalesce(mine.state, 'none') as "viewerState",
  case when mine.state = 'waiting' then (select count(*) from participations ahead
    where ahead.activity_id = a.id and ahead.state = 'waiting' and ahead.turn <= mine.turn)
  end as "waitlistPosition"`;

export const activityJoins = (viewer: UserRef) => sql`
  join users host on host.id = a.host_id
  left join participations mine on mine.activity_id = a.id and mine.user_id = ${viewer}`;

export interface PrivateTraits {
  birthDate: string;
  gender: Gender;
  languages: readonly string[];
}

export const traitsOf = ({ birthDate, gender, languages }: PrivateTraits, now: Date): Traits => ({
  ageGroup: ageGroupOn(birthDate, utcDate(now)),
  gender,
  languages,
});

export interface Viewpoint {
  traits: Traits;
  now: Date;
  position?: Point;
}

/** A deleted host has no traits left to fall short. */
function hostMeetsRestrictions({ fields, host, hostGender: gender }: CardRow, now: Date) {
  const { birthDate, languages } = host;
  if (!birthDate || !gender) return true;
  return !unmetRestriction(fields, traitsOf({ birthDate, gender, languages }, now));
}

export function toActivity(row: CardRow, { traits, now, position }: Viewpoint): Activity {
  const { fields, viewerState: state, waitlistPosition, reviewsPending = 0 } = row;
  const refusal = joinRefusal(fields, { ...traits, state }, now);
  // In place, since copying so many fields for every card is slow.
  return Object.assign(fields, row.guestPlace, {
    status: statusAt(fields, now),
    host: toPublicUser(row.host, now),
    hostMeetsRestrictions: hostMeetsRestrictions(row, now),
    distanceKm: position && Math.round(haversineKm(position, fields) * 1000) / 1000,
    viewer: { state, joinRefusal: refusal, waitlistPosition, reviewsPending },
  });
}
