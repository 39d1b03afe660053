// Guests see who else is going, so without a limit someone could join everything to find a person.
import { DAY_MS, LIMITS } from '@nearby/core';
import { sql } from 'kysely';
import { rollingLimit } from '../../model/rollingLimit';
import type { HeldActivity } from '../../model/roster/heldActivity';

const max = LIMITS.perAccount.joinsPerDay;

/** Waiting counts, since it ends in a spot. So do the joins of the number's deleted accounts. */
const assertRoom = rollingLimit<{ userId: string; activityId: string }>({
  spanMs: DAY_MS,
  max,
  code: 'too_many_joins',
  rule: `You can join ${max} different activities a day.`,
  times: ({ userId, activityId }) => sql`select joined_at from participations
    where role = 'guest' and activity_id <> ${activityId} and user_id = any(
      array(select user_id from former_numbers where successor_id = ${userId}) || ${userId}::uuid)`,
});

/** The count is exact while the account is held. */
export const assertMayJoinMore = ({ tx, activity, now }: HeldActivity, userId: string) =>
  assertRoom(tx.db, now, { userId, activityId: activity.id });
