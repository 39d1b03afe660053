// The exact instants at which an activity changes.
import { expect, test } from 'vitest';
import {
  DAY_MS,
  HOUR_MS,
  isReviewWindowOpen,
  MINUTE_MS,
  overlaps,
  startProblem,
  statusAt,
} from '../src';

// Europe's clocks change during this hour.
const start = Date.parse('2027-03-28T00:30:00Z');
const end = start + HOUR_MS;
const activity = { startAt: start, durationMin: 60, status: 'published' } as const;

test.each([
  [-1, 'published', false],
  [0, 'completed', true],
  [7 * DAY_MS - 1, 'completed', true],
  [7 * DAY_MS, 'completed', false],
])('%i ms after the end it is %s, and open for reviews: %s', (sinceEnd, status, isOpen) => {
  expect(statusAt(activity, end + sinceEnd)).toBe(status);
  expect(isReviewWindowOpen(activity, end + sinceEnd)).toBe(isOpen);
});

test.each(['cancelled', 'hidden'] as const)('a %s activity never completes', (status) => {
  expect(statusAt({ ...activity, status }, end)).toBe(status);
  expect(isReviewWindowOpen({ ...activity, status }, end)).toBe(false);
});

test('activities that only touch do not overlap', () => {
  expect(overlaps(activity, { startAt: end, durationMin: 15 })).toBe(false);
  expect(overlaps(activity, { startAt: start - 15 * MINUTE_MS, durationMin: 15 })).toBe(false);
  expect(overlaps(activity, { startAt: end - 1, durationMin: 15 })).toBe(true);
});

test('a start is from 30 minutes to 2 years ahead', () => {
  expect(startProblem(start - 1, start)).toMatch(/in the past/);
  expect(startProblem(start + 30 * MINUTE_MS - 1, start)).toMatch(/at least 30 minutes/);
  expect(startProblem(start + 30 * MINUTE_MS, start)).toBeNull();
  expect(startProblem('2029-03-28T00:30:00Z', start)).toBeNull();
  expect(startProblem('2029-03-28T00:30:01Z', start)).toMatch(/at most 2 years/);
});
