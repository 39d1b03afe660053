// What counts as a change, and which changes are allowed when.
import { expect, test } from 'vitest';
import {
  changedFields,
  editRefusal,
  isAnnounced,
  MINUTE_MS,
  topicsOf,
  type ActivityEdit,
  type ActivityFields,
} from '../src';

const before: ActivityFields = {
  category: 'coffee',
  title: 'Coffee',
  description: 'Upstairs',
  startAt: '2027-06-12T17:00:00.000Z',
  durationMin: 60,
  placeName: 'The kiosk',
  address: '',
  lat: 1,
  lon: 2,
  spots: 5,
  ageGroups: [],
  genders: [],
  languages: ['en', 'de'],
  photoUrl: '/media/0123456789abcdef.jpg',
};

test.each<[ActivityEdit, string[]]>([
  [{}, []],
  [before, []],
  [{ startAt: '2027-06-12T19:00:00+02:00', languages: ['de', 'en'], title: undefined }, []],
  [
    { description: '', lat: 0, languages: [], photoUrl: null },
    ['lat', 'description', 'languages', 'photoUrl'],
  ],
])('finds what really changes, case %#', (edit, changed) => {
  expect(changedFields(before, edit)).toEqual(changed);
});

test('guests hear of the time, the place and the description', () => {
  const everything = topicsOf(Object.keys(before) as (keyof ActivityFields)[]);
  expect(everything.filter(isAnnounced).sort()).toEqual(['description', 'place', 'time']);
});

test.each<[number, ActivityEdit, string | undefined]>([
  [-1, { title: 'Tea', spots: 3 }, undefined],
  [-1, { spots: 2 }, 'spots_taken'],
  [0, { description: 'Outside' }, undefined],
  [0, { description: 'Outside', spots: 9 }, 'started'],
  [60, { description: 'Outside' }, 'ended'],
])('%i minutes after the start, %j: %s', (minutes, changes, code) => {
  const activity = { ...before, status: 'published', joinedCount: 3 } as const;
  const now = Date.parse(before.startAt) + minutes * MINUTE_MS;
  expect(editRefusal(activity, changes, now)?.code).toBe(code);
  expect(editRefusal({ ...activity, status: 'cancelled' }, changes, now)?.code).toBe('cancelled');
});
