import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  couldStartElsewhere,
  deviceTimeZone,
  instantAt,
  instantsAt,
  quickDates,
  resolveStart,
  toWallTime,
} from '@nearby/core';

/** No instant is a skipped time, and two are a repeated one. From tzdata 2026c. */
const WALL_TIMES: [zone: string, wallTime: string, instants: string[]][] = [
  ['America/New_York', '2027-03-14T02:30', []],
  ['America/New_York', '2027-11-07T01:30', ['2027-11-07T05:30:00Z', '2027-11-07T06:30:00Z']],
  ['Europe/London', '2027-03-20T19:00', ['2027-03-20T19:00:00Z']],
  ['Europe/Berlin', '2028-10-29T02:30', ['2028-10-29T00:30:00Z', '2028-10-29T01:30:00Z']],
  ['America/Santiago', '2027-09-05T00:00', []],
  ['Australia/Lord_Howe', '2027-10-03T02:15', []],
  ['Australia/Lord_Howe', '2028-04-02T01:45', ['2028-04-01T14:45:00Z', '2028-04-01T15:15:00Z']],
  ['Asia/Kathmandu', '2028-02-29T05:30', ['2028-02-28T23:45:00Z']],
  ['Asia/Kolkata', '2028-01-01T00:15', ['2027-12-31T18:45:00Z']],
  ['America/St_Johns', '2027-07-10T22:00', ['2027-07-11T00:30:00Z']],
  ['America/Phoenix', '2027-07-10T18:00', ['2027-07-11T01:00:00Z']],
  ['Europe/Madrid', '2027-06-12T19:00', ['2027-06-12T17:00:00Z']],
  ['Europe/Lisbon', '2027-06-12T19:00', ['2027-06-12T18:00:00Z']],
  // These changed their rules in 2026, after Node 20's copy was made.
  ['America/Vancouver', '2027-12-04T19:00', ['2027-12-05T02:00:00Z']],
  ['America/Edmonton', '2027-12-04T19:00', ['2027-12-05T01:00:00Z']],
  ['Africa/Casablanca', '2027-06-12T19:00', ['2027-06-12T19:00:00Z']],
];

const reader = { now: '2027-01-06T12:00:00Z', timeZone: 'America/Chicago', uses24Hours: true };

function draftAt(wallTime: string, timezone: string | null) {
  const [date = '', time = ''] = wallTime.split('T');
  return { date, time, timezone, chosenStart: null };
}

afterEach(() => void vi.unstubAllEnvs());

describe.each(['America/Chicago', 'Pacific/Auckland', 'Europe/Berlin'])(
  'on a device in %s',
  (device) => {
    it.each(WALL_TIMES)('reads %s %s as wall time at the place', (timezone, wallTime, expected) => {
      vi.stubEnv('TZ', device);
      expect(deviceTimeZone()).toBe(device);
      const instants = expected.map((instant) => new Date(instant).toISOString());
      const draft = draftAt(wallTime, timezone);
      const onDevice = { ...reader, timeZone: device };
      const start = resolveStart(draft, onDevice);

      expect(start.startAt).toBe(instants.length === 1 ? instants[0] : undefined);
      expect(start.choices).toEqual(instants.length === 2 ? instants : []);
      expect(start.problem ?? '').toMatch(
        [/does not exist.*clocks go forward/, /^$/, /comes twice/][instants.length]!,
      );
      for (const startAt of instants) {
        expect(
          resolveStart({ ...draft, chosenStart: { startAt, timezone } }, onDevice).startAt,
        ).toBe(startAt);
      }
    });
  },
);

it('finds every instant again from its wall time', () => {
  const minutes = fc.integer({ min: Date.UTC(2027, 0) / 60_000, max: Date.UTC(2029, 0) / 60_000 });
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  fc.assert(
    fc.property(minutes, zones, (minute, zone) => {
      const instant = new Date(minute * 60_000);
      expect(instantsAt(toWallTime(instant, zone), zone)).toContainEqual(instant);
    }),
    { seed: 4, numRuns: 500 },
  );
});

it.each([
  ['Europe/Lisbon', '2027-06-12T19:00', '2027-06-12T18:00Z'],
  ['America/New_York', '2027-11-07T01:30', '2027-11-07T01:30-04:00'],
  ['America/New_York', '2027-03-14T02:30', '2027-03-14T03:30-04:00'],
  ['Australia/Lord_Howe', '2027-10-03T02:15', '2027-10-03T02:45+11:00'],
])('settles %s %s on one instant where nobody can be asked', (zone, wallTime, instant) => {
  expect(instantAt(wallTime, zone)).toEqual(new Date(instant));
});

it('asks again when the place moves a repeated time to another zone', () => {
  // The first 01:30 in Chicago is also the second 01:30 in New York.
  const chosenStart = { startAt: '2027-11-07T06:30:00.000Z', timezone: 'America/Chicago' };
  const moved = { ...draftAt('2027-11-07T01:30', 'America/New_York'), chosenStart };
  expect(resolveStart(moved, reader).problem).toMatch(/01:30 New York time comes twice/);
});

it.each([
  ['T', 'Choose the date.'],
  ['2027-01-07T', 'Choose the start time.'],
  ['202700-01-07T10:00', 'Choose the date.'],
  ['0002-01-07T10:00', 'in the past'],
  ['2027-01-06T11:59', 'in the past'],
  ['2027-01-06T12:29', 'at least 30 minutes from now'],
  ['2029-01-06T12:01', 'at most 2 years ahead'],
  ['9999-12-31T23:59', 'at most 2 years ahead'],
])('refuses %s with its cause', (wallTime, cause) => {
  expect(resolveStart(draftAt(wallTime, 'Europe/Lisbon'), reader).problem).toContain(cause);
});

it('lets a time that has passed on the device wait for a place further west', () => {
  expect(couldStartElsewhere(draftAt('2027-01-06T05:00', null), reader.now)).toBe(true);
  expect(couldStartElsewhere(draftAt('2027-01-05T23:00', null), reader.now)).toBe(false);
  expect(couldStartElsewhere(draftAt('2027-01-06T05:00', 'Europe/Lisbon'), reader.now)).toBe(false);
});

it('offers seven days from today', () => {
  expect(
    quickDates('2027-01-28')
      .map((date) => date.slice(8))
      .join(' '),
  ).toBe('28 29 30 31 01 02 03');
});
