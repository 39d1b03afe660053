import { describe, expect, it } from 'vitest';
import {
  formatClock,
  formatDuration,
  formatFixedStart,
  formatSpan,
  formatStart,
  zoneName,
} from '../src';

const LISBON = 'Europe/Lisbon';
const reader = { now: '2027-01-06T10:00:00Z', timeZone: LISBON, uses24Hours: true };

describe('formatStart', () => {
  it.each([
    ['2027-01-06T23:59:00Z', LISBON, 'Today, 23:59'],
    ['2027-01-07T00:00:00Z', LISBON, 'Tomorrow, 00:00'],
    ['2027-01-05T18:00:00Z', LISBON, 'Yesterday, 18:00'],
    ['2028-01-09T10:00:00Z', LISBON, 'Sun 9 Jan 2028, 10:00'],
    ['2027-01-09T10:00:00Z', 'Europe/London', 'Sat 9 Jan, 10:00'],
    ['2027-06-12T23:00:00Z', 'America/New_York', 'Sat 12 Jun, 19:00 New York time'],
    ['2027-01-07T04:00:00Z', 'Asia/Kathmandu', 'Tomorrow, 09:45 Kathmandu time'],
  ])('reads %s in %s as "%s"', (instant, zone, words) => {
    expect(formatStart(instant, zone, reader)).toBe(words);
  });

  it('gives the date where it is already tomorrow at the place', () => {
    const evening = { ...reader, now: '2027-01-06T20:00:00Z' };
    expect(formatStart('2027-01-07T09:00:00Z', 'Asia/Tokyo', evening)).toBe(
      'Thu 7 Jan, 18:00 Tokyo time',
    );
  });
});

describe('formatSpan', () => {
  it.each([
    ['2027-01-07T07:30:00Z', 120, LISBON, 'Tomorrow, 07:30 to 09:30', '2 h'],
    ['2027-01-09T22:00:00Z', 180, LISBON, 'Sat 9 Jan, 22:00 to Sun 10 Jan, 01:00', '3 h'],
    // The clocks go forward at 01:00.
    ['2027-03-28T00:30:00Z', 60, LISBON, 'Sun 28 Mar, 00:30 to 02:30', '1 h'],
    [
      '2027-06-12T23:00:00Z',
      90,
      'America/New_York',
      'Sat 12 Jun, 19:00 to 20:30',
      '1 h 30 min · New York time',
    ],
    // Only the end differs from the reader's clock.
    [
      '2027-03-28T00:30:00Z',
      60,
      'Atlantic/Reykjavik',
      'Sun 28 Mar, 00:30 to 01:30',
      '1 h · Reykjavik time',
    ],
  ])('reads %s for %i minutes in %s', (startAt, durationMin, zone, headline, detail) => {
    expect(formatSpan({ startAt, durationMin }, zone, reader)).toEqual({ headline, detail });
  });
});

it.each([
  ['00:05', '12:05 AM'],
  ['11:59', '11:59 AM'],
  ['12:00', '12:00 PM'],
  ['19:30', '7:30 PM'],
])('reads %s as %s on a 12-hour clock', (time, words) => {
  expect(formatClock(time, false)).toBe(words);
});

it.each([
  [45, '45 min'],
  [1440, '1 day'],
  [3075, '2 days 3 h 15 min'],
])('reads %i minutes as "%s"', (minutes, words) => {
  expect(formatDuration(minutes)).toBe(words);
});

it.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires time'],
  ['Etc/GMT+5', 'UTC−5'],
  ['Etc/GMT-12', 'UTC+12'],
])('names %s "%s"', (zone, name) => {
  expect(zoneName(zone)).toBe(name);
});

it('gives stored text its year and zone', () => {
  expect(formatFixedStart('2027-07-09T18:00:00Z', LISBON)).toBe(
    'Fri 9 Jul 2027, 19:00 Lisbon time',
  );
});
