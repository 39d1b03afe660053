// Keeps inboxes within their limits, so that nobody's flood pushes other news out.
import { LIMITS } from '@nearby/core';
import { sql, type RawBuilder } from 'kysely';

const { entries, unreadEdits } = LIMITS.inbox;

/**
 * Makes room for the rows of `added`, which the same statement inserts and so cannot see. Rows that
 * another transaction holds are left to the next entry, so two trims never deadlock.
 */
export const trimInboxes = (added: RawBuilder<unknown>) => sql`
  delete from notifications where id = any(array(
    with old_edits as (
      select surplus.id from ${added} edit, lateral (select id from notifications
        where user_id = edit.user_id and activity_id = edit.activity_id
          and type = 'edited' and not read
        order by sequence desc offset ${sql.lit(unreadEdits - 1)}) surplus
      where edit.type = 'edited'
    ), oldest as (
      select surplus.id from (select user_id, count(*) from ${added} group by user_id) inbox,
        lateral (select id from notifications
          where user_id = inbox.user_id and id <> all(array(table old_edits))
          order by sequence desc offset greatest(0, ${sql.lit(entries)} - inbox.count)) surplus
    )
    select id from notifications where id = any(array(table old_edits union all table oldest))
    for update skip locked))`;
