// Marks ended activities as completed, and counts each of them once on its people's profiles.
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';

declare module '../../platform/db/tables' {
  interface Tables {
    completions: { activityId: string };
  }
}

export const selectDue = (db: Db, now: Date, limit: number) =>
  db
    .selectFrom('activities as a')
    .select([
      'a.id',
      'a.startAt',
      'a.durationMin',
      sql<string[]>`array(select user_id::text from participations
        where activity_id = a.id and state = 'joined')`.as('userIds'),
    ])
    .where('a.status', '=', sql.lit('published'))
    .where('a.endAt', '<=', now)
    .orderBy('a.endAt')
    .limit(limit)
    .execute();

/** Returns the ids of those completed for the first time: not by another process, nor before. */
export async function markCompleted(db: Db, activityIds: string[], now: Date) {
  const { rows } = await sql<{ activityId: string }>`
    with completed as (
      update activities set status = 'completed'
      where id = any(array(select id from activities
        where id = any(${activityIds}::uuid[]) and status = 'published' and end_at <= ${now}
        order by id for no key update))
      returning id
    )
    insert into completions select id from completed
    on conflict do nothing returning activity_id`.execute(db);
  return rows.map(({ activityId }) => activityId);
}

/** Credits those who took part and still have an account, and returns their ids. */
export async function creditAttendance(db: Db, activityIds: string[]) {
  const { rows } = await sql<{ id: string }>`
    update users set activities_attended = activities_attended + credit.attended,
      activities_hosted = activities_hosted + credit.hosted
    from (select user_id, count(*) as attended, count(*) filter (where role = 'host') as hosted
      from participations where activity_id = any(${activityIds}::uuid[]) and state = 'joined'
      group by user_id) credit
    where users.id = credit.user_id and users.status <> 'deleted'
    returning users.id`.execute(db);
  return new Set(rows.map(({ id }) => id));
}
