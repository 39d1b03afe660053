// Completes the activities that have ended: counts each once on its people's profiles, and prompts.
import { sql } from 'kysely';
import { fromReviewees, REVIEW_WINDOW } from '../../model/activities/reviewsPending';
import type { Context } from '../../model/context';
import type { Db, Tx } from '../../platform/db/database';

export const selectEnded = (db: Db, now: Date, limit: number) =>
  db
    .selectFrom('activities')
    .select('id')
    .where('status', '=', sql.lit('published'))
    .where('endAt', '<=', now)
    .orderBy('endAt')
    .limit(limit)
    .execute();

/** Returns the ids of those completed for the first time: not by another process, nor before. */
async function markCompleted(db: Db, activityIds: string[], now: Date) {
  const { rows } = await sql<{ activityId: string }>`
    with completed as (
      update activities set status = 'completed'
      where id = any(array(select id from activities
        where id = any(${activityIds}::uuid[]) and status = 'published' and end_at <= ${now}
        order by id for no key update))
      returning id, end_at
    )
    insert into completions (activity_id, settle_at) select id, end_at + ${REVIEW_WINDOW} from completed
    on conflict do nothing returning activity_id`.execute(db);
  return activityIds.filter((id) => rows.some(({ activityId }) => activityId === id));
}

/** Everyone counts as having come until the settling says otherwise. Nobody meets alone. */
const creditAttendance = (db: Db, activityIds: string[]) =>
  sql`
    update users set activities_attended = activities_attended + credit.attended,
      activities_hosted = activities_hosted + credit.hosted
    from (select user_id, count(*) as attended, count(*) filter (where role = 'host') as hosted
      from activities a join participations on activity_id = a.id and state = 'joined'
      where a.id = any(${activityIds}::uuid[]) and a.joined_count > 1
      group by user_id) credit
    where users.id = credit.user_id and users.status <> 'deleted'`.execute(db);

async function selectPeople(db: Db, activityIds: string[], now: Date) {
  const { rows } = await sql<{ activityId: string; userId: string; canReview: boolean }>`
    select mine.activity_id, mine.user_id,
      ${now} < settle_at and (select true ${fromReviewees} limit 1) is true as can_review
    from participations mine join completions using (activity_id)
    where activity_id = any(${activityIds}::uuid[]) and mine.state = 'joined'`.execute(db);
  return rows;
}

const idsOf = (people: { userId: string }[]) => people.map(({ userId }) => userId);

export async function complete({ inbox, live }: Context, tx: Tx, endedIds: string[], now: Date) {
  const activityIds = await markCompleted(tx.db, endedIds, now);
  await creditAttendance(tx.db, activityIds);
  const people = await selectPeople(tx.db, activityIds, now);

  for (const activityId of activityIds) {
    const group = people.filter((person) => person.activityId === activityId);
    tx.afterCommit(() => live.activityUpdated(activityId, idsOf(group)));
    const reviewers = group.filter(({ canReview }) => canReview);
    await inbox.send(idsOf(reviewers), { type: 'reviewPrompt', activityId }, tx);
  }
}
