// Tells people whose request was still unanswered at the start, once.
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { REQUEST_LAPSED } from '@nearby/core';
import { sql } from 'kysely';
import type { Context } from '../../model/context';

const BATCH_SIZE = 25;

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
      await inbox.send(userIds, { type: 'declined', activityId, detail: `${REQUEST_LAPSED}.` }, tx);
    }
    return rows.length;
  });

export async function lapseRequests(context: Context): Promise<void> {
  while ((await lapseBatch(context)) === BATCH_SIZE) await yieldToRequests();
}
