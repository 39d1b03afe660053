// Whom a participant may review, and how many of those reviews are still to be written.
import { LIMITS } from '@nearby/core';
import { sql, type Expression } from 'kysely';
import type { UserRef } from '../visibility';

/** For a `participations` row and its `users` row. A block does not stop a review. */
export function reviewee(participation: string, user: string, viewer: UserRef) {
  const [entry, person] = [sql.raw(participation), sql.raw(user)];
  return sql<boolean>`(${entry}.state = 'joined' and ${entry}.user_id <> ${viewer}
    and ${person}.status <> 'deleted')`;
}

const WINDOW = sql.raw(`interval '${LIMITS.reviewWindowDays * 24} hours'`);

/** Over `activities a` followed by `activityJoins`. */
export const reviewsPending = (viewer: UserRef, now: Date | Expression<unknown>) => sql<number>`
  case when mine.state = 'joined' and a.status in ('published', 'completed')
    and a.end_at <= ${now} and ${now} < a.end_at + ${WINDOW}
  then (select count(*) from participations other join users peer on peer.id = other.user_id
    where other.activity_id = a.id and ${reviewee('other', 'peer', viewer)}
      and not exists (select from reviews
        where reviewer_id = ${viewer} and reviewee_id = peer.id and activity_id = a.id))
  else 0 end`;
