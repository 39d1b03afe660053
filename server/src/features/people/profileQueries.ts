// Reads one person's public profile, from totals that are kept on their row.
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { personVisible } from '../../model/visibility';
import { personJson, toPublicUser, type PersonRow } from '../../model/accounts/publicUser';

interface Lookup {
  userId: string;
  viewerId: string;
  now: Date;
}

/**
 * Activities count from their end, so those that the sweep has yet to reach are added here. Without
 * the lower bound on `end_at`, PostgreSQL expects many of them and reads the whole table.
 */
export async function findProfile(db: Db, { userId, viewerId, now }: Lookup) {
  const { rows } = await sql<{ person: PersonRow; attended: number; hosted: number }>`
    select ${personJson('u')} as person, unswept.attended, unswept.hosted
    from users u, (
      select count(*) as attended, count(*) filter (where p.role = 'host') as hosted
      from participations p
      where p.user_id = ${userId} and p.state = 'joined'
        and p.activity_id = any(array(
          select id from activities where status = 'published' and end_at
            between (select min(end_at) from activities where status = 'published') and ${now}))
        and not exists (select from completions where activity_id = p.activity_id)
    ) unswept
    where u.id = ${userId} and ${personVisible('u', viewerId)}`.execute(db);
  const [row] = rows;
  if (!row) return undefined;

  const profile = toPublicUser(row.person, now);
  return {
    ...profile,
    activitiesAttended: profile.activitiesAttended + row.attended,
    activitiesHosted: profile.activitiesHosted + row.hosted,
  };
}
