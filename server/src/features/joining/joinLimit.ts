// Guests see who else is going, so without a limit someone could join everything to find a person.
import { DAY_MS, LIMITS } from '@nearby/core';
import { sql } from 'kysely';
import { assertRoomWithin } from '../../model/rollingLimit';
import type { HeldActivity } from '../../model/roster/heldActivity';
import { holdLock } from '../../platform/db/locks';

const max = LIMITS.perAccount.joinsPerDay;

/** Waiting counts, since it ends in a spot. So do the joins of the number's deleted accounts. */
export async function assertMayJoinMore({ tx, activity, now }: HeldActivity, userId: string) {
  await holdLock(tx.db, `joins ${userId}`);
  await assertRoomWithin(DAY_MS, tx.db, now, {
    max,
    code: 'too_many_joins',
    rule: `You can join ${max} different activities a day.`,
    times: sql`select joined_at from participations
      where role = 'guest' and activity_id <> ${activity.id} and user_id = any(
        array(select user_id from former_numbers where successor_id = ${userId}) || ${userId}::uuid)`,
  });
}
