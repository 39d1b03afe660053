// Tells people of newly published activities that their alerts match. Each step commits what it sent
// together with how far it got, so a crash loses nothing and repeats nothing.
import { cellsTouching, DAY_MS, EARTH_RADIUS_KM, joinRefusal, LIMITS } from '@nearby/core';
import { sql, type Selectable } from 'kysely';
import { traitsOf, type PrivateTraits } from '../../model/activities/activityView';
import type { Context } from '../../model/context';
import { personVisible } from '../../model/visibility';
import { after } from '../../platform/clock';
import type { Db, Tx } from '../../platform/db/database';
import { holdLock } from '../../platform/db/locks';
import type { Tables } from '../../platform/db/tables';

export const PEOPLE_PER_STEP = 500;
/** A server that is stopping waits for the run to end. */
const STEPS_PER_RUN = 200;

type Unmatched = Selectable<Tables['unmatchedActivities']>;
type Interested = PrivateTraits & { id: string; isFollower: boolean };

/** Core's `matchesSearch`, for the `alert` and the activity `a`. A test keeps the two equal. */
const searchMatches = sql`(alert.lat is null or unit_vector(alert.lat, alert.lon) <-> a.place
    <= 2 * sin(alert.radius_km / ${sql.lit(2 * EARTH_RADIUS_KM)}))
  and (alert.category = '{}' or a.category = any (alert.category))
  and (alert.time_of_day = '{}' or a.time_of_day = any (alert.time_of_day))
  and (not alert.own_gender or cardinality(a.genders) = 1)
  and a.words like all (alert.patterns)`;

async function nextInterested(
  db: Db,
  activity: Unmatched & Selectable<Tables['activities']>,
  now: Date,
) {
  const { id, hostId, lastUserId } = activity;
  const cells = ['', ...cellsTouching(activity, LIMITS.radiusKm.max, 3)];
  const { rows } = await sql<Interested>`
    select person.*, matched.is_follower
    from (
      select alert.user_id, bool_or(alert.host_id is not null) as is_follower
      from alerts alert, activities a
      where a.id = ${id} and (alert.host_id = ${hostId} or alert.cell = any (${cells}))
        and ${searchMatches} and alert.created_at <= a.created_at
        ${lastUserId ? sql`and alert.user_id > ${lastUserId}` : sql``}
      group by alert.user_id order by alert.user_id) matched,
    lateral (
      select u.id, u.birth_date, u.gender, u.languages from users u
      where u.id = matched.user_id and ${personVisible('u', hostId)}
        and not exists (select from participations where activity_id = ${id} and user_id = u.id)
        and (select count(*) from notifications where user_id = u.id and type = 'match'
          and created_at > ${after(now, -DAY_MS)}) < ${LIMITS.alerts.matchesPerDay}
      offset 0) person
    order by matched.user_id limit ${PEOPLE_PER_STEP}`.execute(db);
  return rows;
}

/** False once nothing is left to match. */
async function step({ clock, inbox }: Context, tx: Tx) {
  // One server at a time, which also keeps each person's daily count exact.
  await holdLock(tx.db, 'alerts');
  const activity = await tx.db
    .selectFrom('unmatchedActivities as next')
    .innerJoin('activities', 'activities.id', 'next.activityId')
    .selectAll()
    .orderBy('next.sequence')
    .limit(1)
    .executeTakeFirst();
  if (!activity) return false;

  const { activityId, hostId } = activity;
  const now = clock.now();
  const people = await nextInterested(tx.db, activity, now);
  const able = people.filter(
    (person) => !joinRefusal(activity, { ...traitsOf(person, now), state: 'none' }, now),
  );
  const idsOf = (follows: boolean) => able.filter((p) => p.isFollower === follows).map((p) => p.id);
  await inbox.send(idsOf(true), { type: 'match', activityId, actorId: hostId }, tx);
  await inbox.send(idsOf(false), { type: 'match', activityId }, tx);

  const lastUserId = people[PEOPLE_PER_STEP - 1]?.id;
  const progress = lastUserId
    ? sql`update unmatched_activities set last_user_id = ${lastUserId}`
    : sql`delete from unmatched_activities`;
  await sql`${progress} where activity_id = ${activityId}`.execute(tx.db);
  return true;
}

export async function matchAlerts(context: Context): Promise<void> {
  for (let steps = 0; steps < STEPS_PER_RUN; steps += 1) {
    if (!(await context.database.transact((tx) => step(context, tx)))) return;
  }
}
