// The dates of a series, against the clock changes of every kind of zone.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, DAY_MS, instantAt, instantsAt, REPEATS, toWallTime } from '../src';
import { datesDue, rescheduled, scheduleFrom, startsAfter, type MadeDate } from '../src/series';

const ZONES = [
  ...['Europe/Lisbon', 'America/New_York', 'Australia/Lord_Howe', 'America/Santiago'],
  ...['Africa/Cairo', 'Pacific/Chatham', 'Asia/Kathmandu', 'Asia/Tokyo', 'Pacific/Kiritimati'],
];

const weeklyFrom = (wallTime: string, timezone: string) =>
  scheduleFrom({ startAt: instantAt(wallTime, timezone), timezone }, 'weekly');

test('renewed for two years, every date has the wall time of the first', () => {
  const twoDigits = (max: number) => fc.nat(max).map((n) => String(n).padStart(2, '0'));
  // Clocks change in the small hours of a weekend, so those get as many runs as all the rest.
  const hour = fc.oneof(twoDigits(23), twoDigits(2));
  const day = fc.oneof(
    fc.nat(364),
    fc.nat(51).map((week) => 7 * week),
  );
  const parts = [
    fc.constantFrom(...ZONES),
    fc.constantFrom(...REPEATS),
    day,
    hour,
    twoDigits(59),
  ] as const;
  let skipped = 0;

  const holds = fc.property(...parts, (timezone, repeat, days, hours, minutes) => {
    const wallTimeIn = (week: number) =>
      `${addDays('2027-01-03', days + 7 * week)}T${hours}:${minutes}`;
    const [startAt] = instantsAt(wallTimeIn(0), timezone);
    fc.pre(startAt !== undefined);
    const schedule = scheduleFrom({ startAt: startAt!, timezone }, repeat);
    const step = repeat === 'weekly' ? 1 : 2;

    let latest: MadeDate = { week: 0, startAt: startAt!, isOn: true };
    for (let week = step; week <= 104; week += step) {
      const due = datesDue(schedule, [latest], new Date(latest.startAt).getTime() - DAY_MS);
      expect(due.map((date) => date.week)).toEqual([week]);
      latest = { ...due[0]!, isOn: true };
      if (instantsAt(wallTimeIn(week), timezone).length === 0) skipped += 1;
      else expect(toWallTime(latest.startAt, timezone)).toBe(wallTimeIn(week));
    }
  });
  fc.assert(holds, { seed: 2027, numRuns: 120 });
  expect(skipped).toBeGreaterThan(0);
});

test.each([
  [
    'a skipped time moves forward by the gap, once',
    '2027-03-07T02:30',
    'America/New_York',
    ['2027-03-14T07:30', '2027-03-21T06:30'],
  ],
  [
    'so does one in a gap of half an hour',
    '2027-09-26T02:15',
    'Australia/Lord_Howe',
    ['2027-10-02T15:45', '2027-10-09T15:15'],
  ],
  [
    'of a repeated time the first is taken',
    '2027-10-31T01:30',
    'America/New_York',
    ['2027-11-07T05:30', '2027-11-14T06:30'],
  ],
])('%s', (_, wallTime, timezone, utc) => {
  expect(startsAfter(weeklyFrom(wallTime, timezone), 2)).toEqual(
    utc.map((at) => new Date(`${at}Z`)),
  );
});

test('counting anew from a date that a clock change moved keeps the usual time', () => {
  const timezone = 'America/New_York';
  const moved = { startAt: '2027-03-14T07:30:00Z', timezone, week: 1 };
  const schedule = rescheduled(weeklyFrom('2027-03-07T02:30', timezone), moved, 'fortnightly');
  expect(toWallTime(startsAfter(schedule, 1)[0]!, timezone)).toBe('2027-03-28T02:30');
});

test.each([
  ['that has passed', '2027-01-28T20:00Z', [4, 5]],
  ['less than 30 minutes ahead', '2027-01-28T18:31Z', [4, 5]],
  ['less than 30 minutes ahead, and no other', '2027-01-28T18:30Z', [3, 4]],
  ['more than two years ahead', '2025-01-15T12:00Z', [1]],
])('no date is made %s', (_, now, weeks) => {
  const due = datesDue(weeklyFrom('2027-01-07T19:00', 'Europe/Lisbon'), [], now);
  expect(due.map(({ week }) => week)).toEqual(weeks);
});
