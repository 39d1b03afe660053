// Undoes the completion of activities that have not ended, which a clock that ran ahead leaves.
import { sql } from 'kysely';
import { REVIEW_WINDOW } from '../../model/activities/reviewsPending';
import type { Context } from '../../model/context';
import { latestBelievable } from '../../platform/clock';
import type { Db, Tx } from '../../platform/db/database';

export const selectEarly = (db: Db, now: Date, limit: number) =>
  db
    .selectFrom('completions')
    .select('activityId as id')
    .where('settleAt', '>', sql<Date>`${latestBelievable(now)}::timestamptz + ${REVIEW_WINDOW}`)
    .orderBy('settleAt')
    .limit(limit)
    .execute();

/** From the rows, since people may have joined or left after they were credited. */
const recountAttendance = (db: Db, activityIds: string[]) =>
  sql<{ id: string }>`
    update users set (activities_attended, activities_hosted) = (
      select count(*), count(*) filter (where role = 'host')
      from participations join completions using (activity_id) join activities a on a.id = activity_id
      where user_id = users.id and state = 'joined' and not missed and a.joined_count > 1)
    where status <> 'deleted'
      and id in (select user_id from participations where activity_id = any(${activityIds}::uuid[]))
    returning id`.execute(db);

export async function reopen({ live }: Context, tx: Tx, activityIds: string[]) {
  await sql`
    with undone as (
      delete from completions where activity_id = any(${activityIds}::uuid[]) returning activity_id
    ), prompts as (
      delete from notifications where type = 'reviewPrompt' and activity_id in (table undone)
    )
    update activities set status = 'published'
    where status = 'completed' and id in (table undone)`.execute(tx.db);
  const { rows } = await recountAttendance(tx.db, activityIds);
  tx.afterCommit(() => rows.forEach(({ id }) => live.inboxChanged(id)));
}
