import moment from 'moment-timezone';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { formatFixedStart, formatStart, offsetMinutes, toWallTime } from '@nearby/core';

afterEach(() => {
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
});

const byMoment = (ms: number, zone: string) => 0 - Math.round(moment.tz.zone(zone)!.utcOffset(ms));

it('reads every zone as moment-timezone does, on both sides of each clock change to 2040', () => {
  const end = Date.UTC(2040, 0);
  const differing = moment.tz.names().filter((zone) => {
    const changes = moment.tz.zone(zone)!.untils.filter((ms) => ms < end);
    const instants = [...changes, end].flatMap((ms) => [ms - 1, ms]);
    return instants.some((ms) => offsetMinutes(ms, zone) !== byMoment(ms, zone));
  });
  expect(moment.tz.names().length).toBeGreaterThan(500);
  expect(differing).toEqual([]);
});

it.each([
  ['America/Ciudad_Juarez', -420, -360],
  ['America/Coyhaique', -180, -180],
  ['America/Nuuk', -120, -60],
  ['America/Punta_Arenas', -180, -180],
  ['Asia/Atyrau', 300, 300],
  ['Asia/Famagusta', 120, 180],
  ['Asia/Qostanay', 300, 300],
  ['Asia/Yangon', 390, 390],
  ['Europe/Kyiv', 120, 180],
  ['Europe/Lisbon', 0, 60],
  ['Europe/Saratov', 240, 240],
  ['Pacific/Kanton', 780, 780],
])('tells the time in %s on a phone that refuses the name', (zone, january, july) => {
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function () {
    throw new RangeError('Invalid timezone name!');
  });
  expect(offsetMinutes('2027-01-20', zone)).toBe(january);
  expect(offsetMinutes('2027-07-20', zone)).toBe(july);
});

describe('a name that the rules lack', () => {
  it('is the device’s clock when it is the device’s own', () => {
    vi.stubEnv('TZ', 'Etc/GMT-3');
    expect(toWallTime('2027-01-06T22:30Z', 'GMT+03:00')).toBe('2027-01-07T01:30');
  });

  it('gives the reader’s own time, and never calls it the place’s', () => {
    vi.stubEnv('TZ', 'Europe/Berlin');
    const reader = { now: '2027-01-06T10:00Z', timeZone: 'Europe/Berlin', uses24Hours: true };
    const [start, zone] = ['2027-01-07T18:00Z', 'America/New_Zone'];
    expect(formatStart(start, zone, reader)).toBe('Tomorrow, 19:00');
    expect(formatFixedStart(start, zone)).toBe('Thu 7 Jan 2027, 19:00 device time');
  });
});
