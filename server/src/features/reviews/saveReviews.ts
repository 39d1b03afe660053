// Saves reviews in place of their author's earlier ones, with the totals that follow.
import { randomUUID } from 'node:crypto';
import { addReview, type Rating, type Review, type ReviewTotals } from '@nearby/core';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import type { Reviewing } from './reviewQueries';

interface Replaced extends Rating {
  revieweeId: string;
  activityId: string;
}

async function retireEarlier(db: Db, reviewerId: string, revieweeIds: string[]) {
  const { rows } = await sql<Replaced>`
    update reviews set counts_for = null from unnest(${revieweeIds}::uuid[]) person (id)
    where reviewer_id = ${reviewerId} and counts_for = person.id
    returning person.id as reviewee_id, activity_id, stars, tags`.execute(db);
  return rows;
}

type Totals = ReviewTotals & { id: string; replacedIn?: string };

/** Between retiring the old reviews and adding the new, when neither is there to be counted. */
function saveTotals(db: Db, activityId: string, people: Totals[]) {
  const noneStandsFrom = (activity: unknown) => sql`((select 1 from reviews
    where counts_for = t.id and activity_id = ${activity} limit 1) is null)`;
  return sql`
    update users set trust_score = t."trustScore", rating_avg = t."ratingAvg",
      rating_count = t."ratingCount", reviewer_count = t."reviewerCount",
      positive_count = t."positiveCount", negative_count = t."negativeCount",
      star_counts = t."starCounts", tag_counts = t."tagCounts",
      reviewed_activity_count = reviewed_activity_count + ${noneStandsFrom(activityId)}::int
        - (t."replacedIn" is not null and ${noneStandsFrom(sql`t."replacedIn"`)})::int
    from json_to_recordset(${JSON.stringify(people)}::text::json) as t (id uuid, "trustScore" int,
      "ratingAvg" float8, "ratingCount" int, "reviewerCount" int, "positiveCount" int,
      "negativeCount" int, "starCounts" jsonb, "tagCounts" jsonb, "replacedIn" uuid)
    where users.id = t.id and users.id = any(${people.map(({ id }) => id)}::uuid[])`.execute(db);
}

/** The caller holds the people's accounts, and has read their `totals` since. */
export async function saveReviews(
  db: Db,
  reviewing: Reviewing,
  given: { review: Review; totals: ReviewTotals }[],
  createdAt: Date,
) {
  if (given.length === 0) return;
  const ids = given.map(({ review }) => review.revieweeId);
  const replaced = await retireEarlier(db, reviewing.reviewerId, ids);
  const people = given.map(({ review, totals }) => {
    const earlier = replaced.find(({ revieweeId }) => revieweeId === review.revieweeId);
    const after = addReview(totals, review, earlier);
    return { ...after, id: review.revieweeId, replacedIn: earlier?.activityId };
  });
  await saveTotals(db, reviewing.activityId, people);

  const rows = given.map(({ review }) => ({
    ...reviewing,
    ...review,
    id: randomUUID(),
    countsFor: review.revieweeId,
    createdAt,
  }));
  await db.insertInto('reviews').values(rows).execute();
}
