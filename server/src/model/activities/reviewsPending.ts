// Whom a participant may review, and how many of them still wait for an answer.
import { LIMITS } from '@nearby/core';
import { sql, type Expression } from 'kysely';

/**
 * Whether the `participations` row `mine` may review another, given with its `users` row. A block
 * stops only someone who joined after it; otherwise blocking everyone would dodge their reviews.
 */
export function reviewee(participation: string, user: string) {
  const [entry, person] = [sql.raw(participation), sql.raw(user)];
  return sql<boolean>`(${entry}.activity_id = mine.activity_id and ${entry}.state = 'joined'
    and ${entry}.user_id <> mine.user_id and ${person}.status <> 'deleted'
    and ${entry}.user_id <> all(array(select blocker_id from blocks
      where blocked_id = mine.user_id and created_at < mine.joined_at)))`;
}

/** The `from` and `where` of a query on all whom `mine` may review, as `peer`. */
export const fromReviewees = sql`from participations other join users peer on peer.id = other.user_id
  where ${reviewee('other', 'peer')}`;

export const REVIEW_WINDOW = sql.raw(`interval '${LIMITS.reviewWindowDays * 24} hours'`);

/** Over `activities a` and the viewer's `participations mine`. */
export const reviewsPending = (now: Date | Expression<unknown>) => sql<number>`
  case when mine.state = 'joined' and a.status in ('published', 'completed')
    and a.end_at <= ${now} and ${now} < a.end_at + ${REVIEW_WINDOW}
    and not mine.reviews_done and mine.went is not false
  then (select count(*) ${fromReviewees}
    and not exists (select from reviews
      where reviewer_id = mine.user_id and reviewee_id = peer.id and activity_id = a.id)
    and not exists (select from marks
      where marker_id = mine.user_id and marked_id = peer.id and activity_id = a.id))
  else 0 end`;
