// Tells people whose request was still unanswered at the start, once.
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { REQUEST_LAPSED } from '@nearby/core';
import { sql } from 'kysely';
import type { Context } from '../../model/context';
import { latestBelievable } from '../../platform/clock';

const BATCH_SIZE = 25;
const detail = `${REQUEST_LAPSED}.`;

/** Resolves to how many activities had started. */
const lapseBatch = ({ database, clock, inbox }: Context) =>
  database.transact(async (tx) => {
    const { rows } = await sql<{ activityId: string; userIds: string[] }>`
      update activities a set requests_lapsed = true
      where id = any(array(select id from activities
        where approval and not requests_lapsed and start_at <= ${clock.now()}
        limit ${BATCH_SIZE} for no key update skip locked))
      returning id as activity_id, array(select user_id::text from participations
        where activity_id = a.id and state = 'waiting'
          and a.status in ('published', 'completed')) as user_ids`.execute(tx.db);
    for (const { activityId, userIds } of rows) {
      await inbox.send(userIds, { type: 'declined', activityId, detail }, tx);
    }
    return rows.length;
  });

/** Takes back what a clock that ran ahead said of activities that have not started. */
async function reviveEarly({ database, clock, live }: Context) {
  const { rows } = await sql<{ userId: string }>`
    with revived as (
      update activities set requests_lapsed = false
      where id = any(array(select id from activities
        where requests_lapsed and start_at > ${latestBelievable(clock.now())}
        for no key update skip locked))
      returning id)
    delete from notifications n using participations p
    where p.activity_id in (table revived) and (n.user_id, n.activity_id) = (p.user_id, p.activity_id)
      and n.type = 'declined' and n.detail = ${detail}
    returning n.user_id`.execute(database.db);
  for (const { userId } of rows) live.inboxChanged(userId);
}

export async function lapseRequests(context: Context): Promise<void> {
  await reviveEarly(context);
  while ((await lapseBatch(context)) === BATCH_SIZE) await yieldToRequests();
}
