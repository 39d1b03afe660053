import { describe, expect, it } from 'vitest';
import {
  checkDraft,
  draftOf,
  draftToRepeat,
  editBetween,
  pinLookedUp,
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
const NEXT_DOOR = { lat: 40.754, lon: -73.9832 };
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
  [pinMoved(draftOf(saved), DOWNTOWN), 'lat', 'not known yet'],
  [draftToRepeat(saved), 'startAt', 'Choose the date'],
] as const)('refuses draft %# on the field that is wrong', (change, field, cause) => {
  const { problems, fields } = check(change);
  expect(problems[field]).toContain(cause);
  expect(fields).toBeUndefined();
});

describe('a moved pin', () => {
  const found = { ...PARK, placeName: 'Broadway', address: 'Manhattan' };
  function lookedUpAt(point: typeof DOWNTOWN, from = placeChosen(PARK)) {
    const moved = pinMoved(from, point);
    return { ...moved, ...pinLookedUp(moved, point, found) };
  }

  it('keeps the chosen name nearby, and takes the look-up’s further away', () => {
    expect(lookedUpAt(NEXT_DOOR).placeName).toBe('Bryant Park');
    expect(lookedUpAt(DOWNTOWN)).toMatchObject({ placeName: 'Broadway', address: 'Manhattan' });
  });

  it('never loses a typed name', () => {
    const typed = { ...placeChosen(PARK), placeName: 'Red door', typedName: true };
    expect(lookedUpAt(DOWNTOWN, typed)).toMatchObject({
      placeName: 'Red door',
      address: 'Manhattan',
    });
  });

  it('ignores the answer for an earlier point', () => {
    expect(pinLookedUp(pinMoved(placeChosen(PARK), NEXT_DOOR), DOWNTOWN, found)).toEqual({});
  });

  it('keeps a street or a house number that the index lacks', () => {
    const town = placeChosen({
      ...PARK,
      kind: 'town',
      placeName: 'New York',
      unmatched: '9 Elm St',
    });
    expect(lookedUpAt(DOWNTOWN, town)).toMatchObject({
      placeName: '9 Elm St',
      address: PARK.address,
      middleOf: null,
    });
    const street = placeChosen({ ...PARK, kind: 'street', placeName: 'Elm St', unmatched: '9' });
    expect(lookedUpAt(NEXT_DOOR, street).placeName).toBe('Elm St 9');
  });
});
