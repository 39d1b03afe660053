import { describe, expect, it } from 'vitest';
import {
  addDays,
  DAY_MS,
  checkDraft,
  draftOf,
  draftToRepeat,
  editBetween,
  NO_PLACE,
  pinMoved,
  placeChosen,
  type Activity,
  type ActivityDraft,
  type ChosenPlace,
} from '@nearby/core';

const PARK: ChosenPlace = {
  kind: 'venue',
  placeName: 'Bryant Park',
  address: 'New York, United States',
  lat: 40.7536,
  lon: -73.9832,
  timezone: 'America/New_York',
};
const DOWNTOWN = { lat: 40.7128, lon: -74.006 };

const saved = {
  ...PARK,
  category: 'coffee',
  title: 'Coffee walk',
  description: '',
  startAt: '2027-11-07T06:30:15.250Z',
  durationMin: 60,
  spots: 5,
  joinedCount: 3,
  status: 'published',
  ageGroups: [],
  genders: [],
  languages: [],
  placeVisibility: 'public',
  approval: false,
  repeat: null,
  photoUrl: null,
} as unknown as Activity;

const inBerlin = { now: '2027-01-06T12:00:00Z', timeZone: 'Europe/Berlin', uses24Hours: true };

const check = (change: Partial<ActivityDraft>, reader = inBerlin) =>
  checkDraft({ ...draftOf(saved), ...change }, reader, saved);

describe('an edit', () => {
  it('sends only the title, even when the start is a repeated time with seconds', () => {
    expect(editBetween(saved, check({ title: ' Tea  walk ' }).fields!)).toEqual({
      title: 'Tea walk',
    });
  });

  it('holds only a changed start to the 30-minute rule', () => {
    const soon = { ...inBerlin, now: '2027-11-07T06:20:00Z' };
    expect(editBetween(saved, check({ description: 'Late!' }, soon).fields!)).toEqual({
      description: 'Late!',
    });
    const chosenStart = { startAt: '2027-11-07T06:35:00.000Z', timezone: saved.timezone };
    expect(check({ time: '01:35', chosenStart }, soon).problems.startAt).toMatch(/30 minutes/);
  });

  it('keeps the wall time when the place moves to another zone', () => {
    const moved = placeChosen({ ...PARK, lon: -9.1, timezone: 'Europe/Lisbon' });
    expect(editBetween(saved, check(moved).fields!)).toEqual({
      startAt: '2027-11-07T01:30:00.000Z',
      lat: PARK.lat,
      lon: -9.1,
    });
  });
});

it.each([
  [{ title: 'Hi' }, 'title', 'at least 3 characters'],
  [{ spots: 51 }, 'spots', '2 to 50 spots'],
  [{ spots: 2 }, 'spots', '3 people have joined'],
  [{ durationMin: 10 }, 'durationMin', '15 minutes to 7 days'],
  [{ placeName: ' ' }, 'placeName', 'Enter the place name'],
  [placeChosen({ ...PARK, kind: 'town' }), 'lat', 'only the middle'],
  [placeChosen({ ...PARK, kind: 'street' }), 'lat', 'only the middle'],
  [pinMoved(draftOf(saved), DOWNTOWN), 'lat', 'The pin has moved'],
  [{ date: '' }, 'startAt', 'Choose the date'],
] as const)('refuses draft %# on the field that is wrong', (change, field, cause) => {
  const { problems, fields } = check(change);
  expect(problems[field]).toContain(cause);
  expect(fields).toBeUndefined();
});

it('lets the host go on while the pin is not looked up, but has nothing to publish yet', () => {
  const { problems, fields } = check(pinMoved(NO_PLACE, DOWNTOWN));
  expect([Object.values(problems).filter(Boolean), fields]).toEqual([[], undefined]);
});

it.each([
  ['before it', -1, 7],
  ['a day after it', 1, 7],
  ['a week after it', 7, 14],
  ['a month after it', 30, 35],
])('hosting again %s proposes the next such weekday', (_when, daysSince, daysOn) => {
  const { date, time } = draftOf(saved);
  const again = draftToRepeat(saved, Date.parse(saved.startAt) + daysSince * DAY_MS);
  expect(again).toMatchObject({ date: addDays(date, daysOn), time });
});
