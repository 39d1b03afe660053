// What the preview of an edit promises about the waitlist.
import { expect, test } from 'vitest';
import { waitlistOutlook, type ActivityDetail } from '../src';

const saved = {
  startAt: '2027-01-07T18:00:00Z',
  ...{ spots: 2, joinedCount: 2, approval: false, ageGroups: [], genders: [], languages: [] },
  waiting: [['en'], ['en', 'es'], ['fr']].map((languages) => ({ ageGroup: '25-34', languages })),
} as unknown as ActivityDetail;

const SOON = '2027-01-06T13:30:00Z';
const TWO_GO =
  'The new limits shut out 2 people on the waitlist, who will be taken off it and told.';

test.each<[Partial<ActivityDetail>, Partial<ActivityDetail>, string]>([
  [{}, { title: 'Renamed' }, ''],
  [{}, { spots: 4 }, '2 people will join from the waitlist.'],
  [{}, { spots: 9, languages: ['es'] }, `${TWO_GO} 1 person will join from the waitlist.`],
  [{}, { spots: 9, approval: true }, ''],
  [{ spots: 3, approval: true }, { approval: false }, '1 person will join from the waitlist.'],
  [{ startAt: SOON }, { spots: 3 }, '3 people waiting will hear that a spot is free.'],
  [{ startAt: SOON, spots: 3 }, { title: 'Renamed' }, ''],
  [
    { genders: ['man'] },
    { spots: 3, genders: ['man', 'woman'] },
    '1 person will join from the waitlist.',
  ],
  [
    {},
    { spots: 3, genders: ['woman'] },
    'Anyone waiting who is outside the gender limit will be taken off the waitlist and told. Up to 1 person will join from the waitlist.',
  ],
])('from %j to %j', (before, edit, outlook) => {
  const activity = { ...saved, ...before };
  expect(waitlistOutlook(activity, { ...activity, ...edit }, '2027-01-06T12:00Z')).toBe(outlook);
});
