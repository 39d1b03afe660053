// The trust score and the running totals behind it.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addReview, trustScore, trustTerms, type ReviewTotals } from '../src';

const NONE: ReviewTotals = {
  trustScore: 50,
  ratingAvg: 0,
  ratingCount: 0,
  reviewerCount: 0,
  positiveCount: 0,
  negativeCount: 0,
  tagCounts: {},
};

const after = (stars: number[]) =>
  stars.reduce(
    (totals, count) => addReview(totals, { stars: count, tags: [] }, { newReviewer: true }),
    NONE,
  );

test.each([
  [0, 0, 50],
  [1, 0, 53],
  [0, 1, 45],
  [16, 0, 98],
  [17, 0, 100],
  [0, 10, 0],
  [0, 11, 0],
  [30, 1, 100],
  [4, 12, 2],
])('%i positive and %i negative reviews give %i', (positiveCount, negativeCount, score) => {
  expect(trustScore({ positiveCount, negativeCount })).toBe(score);
});

test('the terms show the sum before it is clamped', () => {
  expect(trustTerms({ positiveCount: 30, negativeCount: 1 })).toEqual({
    gained: 90,
    lost: 5,
    sum: 135,
  });
});

test('running totals equal the formula over all reviews, with an exact average', () => {
  const reviews = fc.array(fc.integer({ min: 1, max: 5 }), {
    minLength: 1,
    maxLength: 2000,
    size: 'max',
  });
  const property = fc.property(reviews, (stars) => {
    const points = stars.reduce((sum, count) => sum + [-5, -5, 0, 3, 3][count - 1]!, 50);
    expect(after(stars)).toMatchObject({
      trustScore: Math.max(0, Math.min(100, points)),
      ratingAvg: stars.reduce((sum, count) => sum + count) / stars.length,
      ratingCount: stars.length,
    });
    expect(after([...stars].sort())).toEqual(after(stars));
  });
  fc.assert(property, { seed: 5, numRuns: 40 });
});

test('a second review from the same person counts its tags, but no new reviewer', () => {
  const first = addReview(NONE, { stars: 5, tags: ['fun'] }, { newReviewer: true });
  const second = addReview(first, { stars: 4, tags: ['fun', 'helpful'] }, { newReviewer: false });
  expect(second).toMatchObject({
    ratingCount: 2,
    reviewerCount: 1,
    tagCounts: { fun: 2, helpful: 1 },
  });
  expect(first.tagCounts).toEqual({ fun: 1 });
});
