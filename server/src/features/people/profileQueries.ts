// Reads one person's public profile, from totals that are kept on their row.
import { LIMITS, type Meeting, type PublicProfile } from '@nearby/core';
import { sql } from 'kysely';
import { personJson, toPublicUser, type PersonRow } from '../../model/accounts/publicUser';
import { personVisible } from '../../model/visibility';
import type { Database } from '../../platform/db/database';
import { readPrepared } from '../../platform/db/readPrepared';

/**
 * Activities count from their end, so those that the sweep has yet to reach are added here. Without
 * the lower bound on `end_at`, PostgreSQL expects many of them and reads the whole table.
 */
const unswept = (now: Date) => sql`
  select count(*) as attended, count(*) filter (where a.host_id = u.id) as hosted
  from activities a
  where a.status = 'published' and a.joined_count > 1
    and a.end_at between (select min(end_at) from activities where status = 'published') and ${now}
    and (select state from participations where activity_id = a.id and user_id = u.id) = 'joined'
    and (select true from completions where activity_id = a.id) is null`;

/**
 * Where both came, unless the viewer said that they did not meet. What the other said shows only
 * once it is settled. Scalar subqueries stay index probes, so a long history of theirs costs nothing.
 */
const meetings = (viewerId: string, now: Date) => sql`
  select a.id as "activityId", a.title, a.start_at as "startAt", a.timezone, count(*) over ()
  from activities a
  where a.id = any(array(select activity_id from participations mine
      where user_id = ${viewerId} and user_id <> u.id and state = 'joined'
        and not missed and went is not false
        and (select state = 'joined' and not missed from participations
          where activity_id = mine.activity_id and user_id = u.id)))
    and a.status in ('published', 'completed') and a.end_at <= ${now}
    and (select true from marks
      where marker_id = ${viewerId} and marked_id = u.id and activity_id = a.id) is null
  order by a.start_at desc, a.id limit ${sql.lit(LIMITS.meetingsShown)}`;

interface ProfileRow {
  person: PersonRow;
  attended: number;
  hosted: number;
  met: (Meeting & { count: number })[];
}

interface Lookup {
  userId: string;
  viewerId: string;
  now: Date;
}

export async function findProfile(
  database: Database,
  { userId, viewerId, now }: Lookup,
): Promise<PublicProfile | undefined> {
  const query = sql<ProfileRow>`
    select ${personJson('u')} as person, unswept.attended, unswept.hosted,
      (select coalesce(json_agg(met), '[]') from (${meetings(viewerId, now)}) met) as met
    from users u, lateral (${unswept(now)}) unswept
    where u.id = ${userId} and ${personVisible('u', viewerId)}`;
  const [row] = await readPrepared(database, query);
  if (!row) return undefined;

  const profile = toPublicUser(row.person, now);
  return {
    ...profile,
    activitiesAttended: profile.activitiesAttended + row.attended,
    activitiesHosted: profile.activitiesHosted + row.hosted,
    meetings: row.met.map((met) => ({ ...met, startAt: new Date(met.startAt).toISOString() })),
    meetingCount: row.met[0]?.count ?? 0,
  };
}
