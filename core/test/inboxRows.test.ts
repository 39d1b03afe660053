import { expect, test } from 'vitest';
import { foldInbox, type Notification } from '../src';

const joined = (name?: string, more = {}) => ({
  type: 'joined',
  activityId: 'hike',
  message: `${name ?? 'Someone'} joined.`,
  guest: name && { id: name, displayName: name, photoUrl: null },
  read: true,
  ...more,
});
const fold = (entries: object[]) =>
  foldInbox(entries.map((entry, index) => ({ ...entry, id: String(index) }) as Notification));
const [ana, ben] = [joined('Ana'), joined('Ben')];

test.each([
  [['Ana and 8 others joined.'], [ana, ...[...'BCDEFGHI'].map((name) => joined(name))]],
  [['Ana and Ben joined.'], [ana, ben, ana]],
  [['Ana joined.'], [ana, ana]],
  [['Ben and 1 other joined.'], [joined(), ben]],
  [['2 people joined.'], [joined(), joined()]],
  [
    ['Ana joined.', 'Ben joined.'],
    [ana, joined('Ben', { activityId: 'chess' })],
  ],
  [
    ['Ana joined.', 'Hi', 'Ben joined.'],
    [ana, { ...ana, type: 'message', message: 'Hi' }, ben],
  ],
])('%j', (messages, entries) => {
  expect(fold(entries).map(({ message }) => message)).toEqual(messages);
});

test('a row is unread while any of its entries is', () => {
  expect(fold([ana, joined('Ben', { read: false })])).toMatchObject([
    { id: '0', read: false, unreadIds: ['1'] },
  ]);
});
