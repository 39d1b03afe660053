// The trust score: a function of all the reviews that a person has received.
import type { PublicUser } from './contract/people';
import type { Review } from './contract/reviews';

export const TRUST = {
  start: 50,
  min: 0,
  max: 100,
  positive: { fromStars: 4, points: 3 },
  negative: { toStars: 2, points: 5 },
} as const;

export const isPositive = (stars: number) => stars >= TRUST.positive.fromStars;
export const isNegative = (stars: number) => stars <= TRUST.negative.toStars;

type Counts = Pick<PublicUser, 'positiveCount' | 'negativeCount'>;

/** The formula's terms. `sum` is the score before it is clamped. */
export function trustTerms({ positiveCount, negativeCount }: Counts) {
  const gained = TRUST.positive.points * positiveCount;
  const lost = TRUST.negative.points * negativeCount;
  return { gained, lost, sum: TRUST.start + gained - lost };
}

/** Clamped once, at the end, so the order of reviews cannot matter. */
export const trustScore = (counts: Counts) =>
  Math.min(TRUST.max, Math.max(TRUST.min, trustTerms(counts).sum));

export interface ReviewTotals
  extends Counts, Pick<PublicUser, 'trustScore' | 'ratingAvg' | 'ratingCount' | 'reviewerCount'> {
  tagCounts: Partial<PublicUser['tagCounts']>;
}

/** The totals after one more review, without reading the earlier ones. */
export function addReview(
  totals: ReviewTotals,
  { stars, tags }: Pick<Review, 'stars' | 'tags'>,
  { newReviewer }: { newReviewer: boolean },
): ReviewTotals {
  // The sum of stars is whole, so rounding recovers it exactly and the average never drifts.
  const starSum = Math.round(totals.ratingAvg * totals.ratingCount) + stars;
  const ratingCount = totals.ratingCount + 1;
  const counts = {
    positiveCount: totals.positiveCount + Number(isPositive(stars)),
    negativeCount: totals.negativeCount + Number(isNegative(stars)),
  };
  const tagCounts = { ...totals.tagCounts };
  for (const tag of tags) tagCounts[tag] = (tagCounts[tag] ?? 0) + 1;

  return {
    ...counts,
    trustScore: trustScore(counts),
    ratingAvg: starSum / ratingCount,
    ratingCount,
    reviewerCount: totals.reviewerCount + Number(newReviewer),
    tagCounts,
  };
}
