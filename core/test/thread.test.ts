import { expect, test } from 'vitest';
import { beginningOf, quickMessagesAt } from '../src';

const hike = { startAt: '2027-06-12T19:00:00Z', durationMin: 60, status: 'published' } as const;

test.each([
  ['16:59:59', 0],
  ['17:00:00', 3],
  ['19:59:59', 3],
  ['20:00:00', 0],
])('at %s there are %i quick messages', (time, count) => {
  expect(quickMessagesAt(hike, `2027-06-12T${time}Z`)).toHaveLength(count);
});

test('a cancelled activity has none', () => {
  expect(quickMessagesAt({ ...hike, status: 'cancelled' }, hike.startAt)).toEqual([]);
});

test.each([
  ['Bring\n\ntea', 'Bring tea'],
  ['0123456789', '0123456789'],
  ['Raining, moved indoors', 'Raining,…'],
  ['雨なので室内に移動しました', '雨なので室内に移動…'],
  ['🥾'.repeat(11), `${'🥾'.repeat(9)}…`],
])('the first 10 characters of %j are %j', (text, beginning) => {
  expect(beginningOf(text, 10)).toBe(beginning);
});
