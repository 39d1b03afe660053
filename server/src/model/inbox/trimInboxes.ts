// Keeps inboxes within their limits, so that nobody's flood pushes other news out.
import { LIMITS } from '@nearby/core';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../platform/db/database';
import type { Tables } from '../../platform/db/tables';

type Written = Pick<Tables['notifications'], 'userId' | 'activityId' | 'type'>;

/** Rows that another transaction holds are left to the next entry, so two trims never deadlock. */
async function keepNewest(db: Db, written: Written[], count: number, among: RawBuilder<unknown>) {
  if (written.length === 0) return;
  await sql`
    delete from notifications where id = any(array(
      select id from notifications where id = any(array(
        select surplus.id
        from unnest(${written.map((entry) => entry.userId)}::uuid[],
          ${written.map((entry) => entry.activityId)}::uuid[]) written (user_id, activity_id),
        lateral (select id from notifications where user_id = written.user_id and ${among}
          order by sequence desc offset ${count}) surplus))
      for update skip locked))`.execute(db);
}

export async function trimInboxes(db: Db, written: Written[]): Promise<void> {
  const edits = written.filter(({ type }) => type === 'edited');
  const unreadEdits = sql`activity_id = written.activity_id and type = 'edited' and not read`;
  await keepNewest(db, edits, LIMITS.inbox.unreadEdits, unreadEdits);
  await keepNewest(db, written, LIMITS.inbox.entries, sql`true`);
}
