// The trust score and the running totals behind it.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addReview, attendanceInWords, hasMissed, HOUR_MS, NO_REVIEWS } from '../src';
import { trackRecord, trustLevel, trustScore, trustTerms } from '../src';

const after = (stars: number[]) =>
  stars.reduce((totals, count) => addReview(totals, { stars: count, tags: [] }), NO_REVIEWS);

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
    maxLength: 300,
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

test('a review that replaces another leaves no trace of it', () => {
  const others = after([4, 2]);
  const first = addReview(others, { stars: 5, tags: ['fun', 'punctual'] });
  const second = addReview(
    first,
    { stars: 3, tags: ['fun'] },
    { stars: 5, tags: ['fun', 'punctual'] },
  );
  expect(second).toMatchObject(addReview(others, { stars: 3, tags: ['fun'] }));
  expect([second.starCounts[5], second.tagCounts.punctual]).toEqual([0, 0]);
  expect(first.tagCounts).toEqual({ fun: 1, punctual: 1 });
});

test.each([
  [[], 'neutral'],
  [[5, 5], 'neutral'],
  [[5, 5, 5], 'vouched'],
  [[3, 3, 3], 'vouched'],
  [[5, 5, 5, 5, 1], 'neutral'],
  [[5, 5, 5, 5, 5, 2], 'vouched'],
  [[5, 5, 5, 5, 1, 1], 'neutral'],
  [[5, 1], 'low'],
])('with the stars %j the badge is %s', (stars, level) => {
  expect(trustLevel(after(stars))).toBe(level);
});

const startAt = Date.parse('2027-03-01T18:00Z');

test.each([
  [null, 0, 0, false],
  [false, 0, 3, true],
  [null, 1, 0, true],
  [true, 1, 0, false],
  [null, 1, 1, false],
  [true, 2, 0, true],
  [true, 2, 1, true],
  [true, 2, 2, false],
])(
  'own word %s, %i marks and %i reviews: missed is %s',
  (went, markedAbsentBy, ratedBy, missed) => {
    const missedIfMoved = (movedAt: number | null) =>
      hasMissed({ went, markedAbsentBy, ratedBy }, { startAt, movedAt });
    expect(missedIfMoved(null)).toBe(missed);
    expect(missedIfMoved(startAt - 24 * HOUR_MS - 1)).toBe(missed);
    expect(missedIfMoved(startAt - 24 * HOUR_MS)).toBe(false);
  },
);

test('attendance has words from the first activity', () => {
  expect(attendanceInWords({ activitiesAttended: 9, activitiesMissed: 1 })).toBe('Came to 9 of 10');
  expect(attendanceInWords({ activitiesAttended: 0, activitiesMissed: 0 })).toBeNull();
});

test('a host’s list gives the month of joining until there is a record', () => {
  const person = { activitiesAttended: 0, activitiesMissed: 0, memberSince: '2026-03' };
  expect(trackRecord(person)).toBe('Member since March 2026');
  expect(trackRecord({ ...person, activitiesMissed: 1 })).toBe('Came to 0 of 1');
});
