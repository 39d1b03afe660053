// An activity as one viewer sees it: the columns to select, and the answer made from them.
import {
  ageGroupOn,
  haversineKm,
  joinRefusal,
  statusAt,
  utcDate,
  type Activity,
  type Gender,
  type Point,
  type Traits,
  type ViewerState,
} from '@nearby/core';
import { sql, type Selectable } from 'kysely';
import type { ActivitiesTable } from '../db/tables';
import { personJson, toPublicUser, type PersonRow } from '../people/publicUser';
import type { UserRef } from '../safety/visibility';

export interface ActivityRow extends Omit<
  Selectable<ActivitiesTable>,
  'endAt' | 'idempotencyKey' | 'createdAt'
> {
  host: PersonRow;
  viewerState: ViewerState;
  waitlistPosition: number | null;
  /** Selected only where an activity can have ended. */
  reviewsPending?: number;
}

/** Over `activities a` followed by `activityJoins`. */
export const activityColumns = sql`
  a.id, a.host_id, a.category, a.title, a.description, a.photo_url, a.start_at, a.duration_min,
  a.timezone, a.place_name, a.address, a.lat, a.lon, a.geohash5, a.spots, a.joined_count,
  a.age_groups, a.genders, a.languages, a.status, a.updated_at, ${personJson('host')} as host,
  coalesce(mine.state, 'none') as viewer_state,
  case when mine.state = 'waiting' then (select count(*) from participations ahead
    where ahead.activity_id = a.id and ahead.state = 'waiting' and ahead.turn <= mine.turn)
  end as waitlist_position`;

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

export const toActivity = (row: ActivityRow, { traits, now, position }: Viewpoint): Activity => ({
  id: row.id,
  hostId: row.hostId,
  category: row.category,
  title: row.title,
  description: row.description,
  photoUrl: row.photoUrl,
  startAt: row.startAt.toISOString(),
  durationMin: row.durationMin,
  timezone: row.timezone,
  placeName: row.placeName,
  address: row.address,
  lat: row.lat,
  lon: row.lon,
  geohash5: row.geohash5,
  spots: row.spots,
  joinedCount: row.joinedCount,
  ageGroups: row.ageGroups,
  genders: row.genders,
  languages: row.languages,
  status: statusAt(row, now),
  updatedAt: row.updatedAt.toISOString(),
  host: toPublicUser(row.host, now),
  distanceKm: position && Math.round(haversineKm(position, row) * 1000) / 1000,
  viewer: {
    state: row.viewerState,
    joinRefusal: joinRefusal(row, { ...traits, state: row.viewerState }, now),
    waitlistPosition: row.waitlistPosition,
    reviewsPending: row.reviewsPending ?? 0,
  },
});
