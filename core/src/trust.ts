// The trust score: a function of all the reviews that a person has received.

export const TRUST = {
  start: 50,
  min: 0,
  max: 100,
  positive: { fromStars: 4, points: 3 },
  negative: { toStars: 2, points: 5 },
} as const;

export const isPositive = (stars: number) => stars >= TRUST.positive.fromStars;
export const isNegative = (stars: number) => stars <= TRUST.negative.toStars;

/** Clamped once, at the end, so the order of reviews cannot matter. */
export function trustScore(totals: { positiveCount: number; negativeCount: number }) {
  const score =
    TRUST.start +
    TRUST.positive.points * totals.positiveCount -
    TRUST.negative.points * totals.negativeCount;
  return Math.min(TRUST.max, Math.max(TRUST.min, score));
}
