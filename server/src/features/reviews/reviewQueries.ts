// Reads who can be reviewed, and saves reviews with the totals that follow from them.
import { randomUUID } from 'node:crypto';
import type { Review, ReviewTotals } from '@nearby/core';
import { sql } from 'kysely';
import { reviewee } from '../../model/activities/reviewsPending';
import type { Db } from '../../platform/db/database';
import { personJson } from '../../model/accounts/publicUser';
import { activityVisible } from '../../model/visibility';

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
    .select(['a.status', 'a.startAt', 'a.durationMin', 'mine.state as viewerState'])
    .where('a.id', '=', activityId)
    .where(activityVisible('a', reviewerId))
    .executeTakeFirst();

/** The host first. Blocks and suspensions hide nobody here, or they would dodge a review. */
export const selectReviewees = (db: Db, { activityId, reviewerId }: Reviewing) =>
  db
    .selectFrom('participations as p')
    .innerJoin('users as u', 'u.id', 'p.userId')
    .select((eb) => {
      const byReviewer = eb
        .selectFrom('reviews as r')
        .select('r.activityId')
        .where('r.reviewerId', '=', reviewerId)
        .whereRef('r.revieweeId', '=', 'p.userId');
      return [
        'p.role',
        personJson('u').as('person'),
        // Scalar subqueries stay index probes; `exists` may hash all that the reviewer ever wrote.
        byReviewer.limit(1).as('everReviewedIn'),
        byReviewer.where('r.activityId', '=', activityId).as('reviewedIn'),
      ];
    })
    .where('p.activityId', '=', activityId)
    .where(reviewee('p', 'u', reviewerId))
    .orderBy('p.turn')
    .execute();

export type RevieweeRow = Awaited<ReturnType<typeof selectReviewees>>[number];

export const insertReviews = (db: Db, reviewing: Reviewing, reviews: Review[], createdAt: Date) =>
  db
    .insertInto('reviews')
    .values(reviews.map((review) => ({ id: randomUUID(), ...reviewing, ...review, createdAt })))
    .execute();

export const saveTotals = (db: Db, people: (ReviewTotals & { id: string })[]) =>
  sql`
    update users set trust_score = t."trustScore", rating_avg = t."ratingAvg",
      rating_count = t."ratingCount", reviewer_count = t."reviewerCount",
      positive_count = t."positiveCount", negative_count = t."negativeCount",
      tag_counts = t."tagCounts"
    from json_to_recordset(${JSON.stringify(people)}::text::json) as t (id uuid, "trustScore" int,
      "ratingAvg" float8, "ratingCount" int, "reviewerCount" int, "positiveCount" int,
      "negativeCount" int, "tagCounts" jsonb)
    where users.id = t.id and users.id = any(${people.map(({ id }) => id)}::uuid[])`.execute(db);
