// Reads what one person can review: one activity's people, and the activities that still wait.
import type { Reviewee } from '@nearby/core';
import { sql } from 'kysely';
import { reviewsPausedUntil } from '../../model/accounts/formerNumbers';
import { personJson, type PersonRow } from '../../model/accounts/publicUser';
import { reviewee, reviewsPending } from '../../model/activities/reviewsPending';
import { activityVisible } from '../../model/visibility';
import type { Db } from '../../platform/db/database';

export interface Reviewing {
  activityId: string;
  reviewerId: string;
}

export const findActivityToReview = (db: Db, { activityId, reviewerId }: Reviewing) =>
  db
    .selectFrom('activities as a')
    .leftJoin('participations as mine', (join) =>
      join.onRef('mine.activityId', '=', 'a.id').on('mine.userId', '=', reviewerId),
    )
    .select([
      'a.status',
      'a.startAt',
      'a.durationMin',
      reviewsPausedUntil(reviewerId).as('pausedUntil'),
    ])
    .select(['mine.state as viewerState', 'mine.went', 'mine.reviewsDone'])
    .select(
      sql<boolean>`exists (select from completions
        where activity_id = ${activityId} and settle_at is null)`.as('isSettled'),
    )
    .where('a.id', '=', activityId)
    .where(activityVisible('a', reviewerId))
    .executeTakeFirst();

export type ActivityToReview = NonNullable<Awaited<ReturnType<typeof findActivityToReview>>>;

export interface RevieweeRow extends Pick<Reviewee, 'isHost' | 'stars' | 'mark'> {
  person: PersonRow;
  earlierStars: number | null;
  earlierAt: Date | null;
}

/**
 * The host first. A review that came with the person's number is not shown as an earlier one: that
 * would tell its author whose new account this is.
 */
export async function selectReviewees(db: Db, { activityId, reviewerId }: Reviewing) {
  const { rows } = await sql<RevieweeRow>`
    select ${personJson('u')} as person, p.role = 'host' as is_host,
      (select stars from reviews where reviewer_id = mine.user_id and reviewee_id = u.id
        and activity_id = p.activity_id),
      (select mark from marks where marker_id = mine.user_id and marked_id = u.id
        and activity_id = p.activity_id),
      earlier.stars as earlier_stars, earlier.created_at as earlier_at
    from participations mine, participations p join users u on u.id = p.user_id
    left join lateral (select stars, created_at from reviews
      where reviewer_id = ${reviewerId} and counts_for = u.id and reviewee_id = u.id
        and activity_id <> p.activity_id limit 1) earlier on true
    where mine.activity_id = ${activityId} and mine.user_id = ${reviewerId} and ${reviewee('p', 'u')}
    order by p.turn`.execute(db);
  return rows;
}

/** The one whose window closes first, with the count of them all. */
export const findNextToReview = (db: Db, reviewerId: string, now: Date) =>
  db
    .selectFrom('participations as mine')
    .innerJoin('activities as a', 'a.id', 'mine.activityId')
    .select(['a.id', 'a.title', 'a.startAt', 'a.durationMin'])
    .select(sql<number>`count(*) over ()`.as('activityCount'))
    .where('mine.userId', '=', reviewerId)
    .where(reviewsPending(now), '>', 0)
    .orderBy('a.endAt')
    .orderBy('a.id')
    .limit(1)
    .executeTakeFirst();
