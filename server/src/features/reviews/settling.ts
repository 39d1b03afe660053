// Settles who came when an activity's review window closes, and tells each person their news.
import { hasMissed, reviewSummary, type Testimony } from '@nearby/core';
import { sql } from 'kysely';
import type { Context } from '../../model/context';
import type { Db, Tx } from '../../platform/db/database';

export const selectClosed = (db: Db, now: Date, limit: number) =>
  db
    .selectFrom('completions')
    .select('activityId as id')
    .where('settleAt', '<=', now)
    .orderBy('settleAt')
    .limit(limit)
    .execute();

interface Attendee extends Testimony {
  activityId: string;
  userId: string;
  startAt: Date;
  movedAt: Date | null;
}

/**
 * Takes those activities that no other process has settled, and returns their people. Nobody
 * misses a hidden one: its hiding took away their chance to answer a mark.
 */
async function claimAttendees(db: Db, activityIds: string[]) {
  const { rows } = await sql<Attendee>`
    with claimed as (
      update completions set settle_at = null
      where activity_id = any(${activityIds}::uuid[]) and settle_at is not null
      returning activity_id
    )
    select p.activity_id, p.user_id, p.went, a.start_at, a.moved_at,
      (select count(*) from reviews where activity_id = a.id and reviewee_id = p.user_id) as rated_by,
      (select count(*) from marks where activity_id = a.id and marked_id = p.user_id
        and mark = 'absent') as marked_absent_by
    from claimed join activities a on a.id = claimed.activity_id
    join participations p on p.activity_id = a.id and p.state = 'joined'
    where a.status <> 'hidden' and a.joined_count > 1
      and (select status from users where id = p.user_id) <> 'deleted'
    order by a.end_at, a.id`.execute(db);
  return rows;
}

const recordMisses = (db: Db, absentees: Attendee[]) =>
  sql`
    with missed as (
      update participations set missed = true
      from unnest(${absentees.map(({ activityId }) => activityId)}::uuid[],
        ${absentees.map(({ userId }) => userId)}::uuid[]) absentee (activity, person)
      where activity_id = absentee.activity and user_id = absentee.person
      returning user_id, role
    )
    update users set activities_missed = activities_missed + debit.count,
      activities_attended = activities_attended - debit.count,
      activities_hosted = activities_hosted - debit.hosted
    from (select user_id, count(*), count(*) filter (where role = 'host') as hosted
      from missed group by user_id) debit
    where users.id = debit.user_id`.execute(db);

export async function settle({ inbox }: Context, tx: Tx, activityIds: string[]) {
  const attendees = await claimAttendees(tx.db, activityIds);
  const absentees = attendees.filter((person) => hasMissed(person, person));
  await recordMisses(tx.db, absentees);

  // People with the same news of the same activity are told in one statement.
  const letters = new Map<string, { activityId: string; detail: string; to: string[] }>();
  for (const person of attendees) {
    const { activityId, userId, ratedBy } = person;
    const detail = reviewSummary({ ratedBy, missed: absentees.includes(person) });
    const to = [...(letters.get(activityId + detail)?.to ?? []), userId];
    if (detail) letters.set(activityId + detail, { activityId, detail, to });
  }
  for (const { to, ...news } of letters.values()) {
    await inbox.send(to, { type: 'reviewSummary', ...news }, tx);
  }
}
