// The trust score: a function of the reviews that stand for a person, one from each reviewer.
import type { PublicUser } from './contract/people';
import type { Review } from './contract/reviews';

export const TRUST = {
  start: 50,
  min: 0,
  max: 100,
  positive: { fromStars: 4, points: 3 },
  negative: { toStars: 2, points: 5 },
  /** Every tag is praise, so the app offers none with fewer stars. */
  tagsFromStars: 3,
  vouching: { fromReviewers: 3, negativeUnderOneIn: 5 },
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

export type TrustEvidence = Pick<
  PublicUser,
  'trustScore' | 'ratingCount' | 'reviewerCount' | 'negativeCount'
>;

export type TrustLevel = 'vouched' | 'neutral' | 'low';

/** What the badge says beside the number. A high score alone is too easy to come by. */
export function trustLevel(person: TrustEvidence): TrustLevel {
  if (person.trustScore < TRUST.start) return 'low';
  const { fromReviewers, negativeUnderOneIn } = TRUST.vouching;
  const fewComplaints = person.negativeCount * negativeUnderOneIn < person.ratingCount;
  return person.reviewerCount >= fromReviewers && fewComplaints ? 'vouched' : 'neutral';
}

export interface ReviewTotals extends Counts, TrustEvidence, Pick<PublicUser, 'ratingAvg'> {
  starCounts: Partial<Record<number, number>>;
  tagCounts: Partial<PublicUser['tagCounts']>;
}

export const NO_REVIEWS: ReviewTotals = {
  trustScore: TRUST.start,
  ratingAvg: 0,
  ratingCount: 0,
  reviewerCount: 0,
  positiveCount: 0,
  negativeCount: 0,
  starCounts: {},
  tagCounts: {},
};

function recounted<Key extends string | number>(
  counts: Partial<Record<Key, number>>,
  added: readonly Key[],
  removed: readonly Key[] = [],
) {
  const result = { ...counts };
  for (const key of added) result[key] = (result[key] ?? 0) + 1;
  for (const key of removed) result[key] = (result[key] ?? 0) - 1;
  return result;
}

export type Rating = Pick<Review, 'stars' | 'tags'>;

/** The totals once `given` stands, in place of its author's earlier review if there is one. */
export function addReview(
  totals: ReviewTotals,
  given: Rating,
  replaced?: Rating | null,
): ReviewTotals {
  const starCounts = recounted(totals.starCounts, [given.stars], replaced ? [replaced.stars] : []);
  const sumOf = (weigh: (stars: number) => number | boolean) =>
    Object.entries(starCounts).reduce(
      (sum, [stars, count = 0]) => sum + Number(weigh(Number(stars))) * count,
      0,
    );
  const counts = { positiveCount: sumOf(isPositive), negativeCount: sumOf(isNegative) };
  const ratingCount = sumOf(() => 1);

  return {
    ...counts,
    trustScore: trustScore(counts),
    ratingAvg: sumOf((stars) => stars) / ratingCount,
    ratingCount,
    reviewerCount: totals.reviewerCount + Number(!replaced),
    starCounts,
    tagCounts: recounted(totals.tagCounts, given.tags, replaced?.tags),
  };
}
