// Hermes refuses a zone that is missing from the phone's own list.
import { afterEach, expect, it, vi } from 'vitest';
import { offsetMinutes } from '../src/zonedTime';

const { DateTimeFormat } = Intl;
const MONTHS = Array.from({ length: 12 }, (_, month) => Date.UTC(2027, month, 20));

/** The module as it works on a phone in `own`, whose list lacks `missing`. */
function onPhone(missing: string, own = { name: 'UTC', clocks: 'UTC' }) {
  vi.resetModules();
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    if (options?.timeZone === missing) throw new RangeError('Invalid timezone name!');
    const timeZone = options?.timeZone ?? own.clocks;
    const format = new DateTimeFormat(locale, { ...options, timeZone });
    const resolved = { ...format.resolvedOptions(), timeZone: options?.timeZone ?? own.name };
    return Object.assign(format, { resolvedOptions: () => resolved });
  });
  return import('../src/zonedTime');
}

afterEach(() => vi.restoreAllMocks());

it.each([
  'America/Ciudad_Juarez',
  'America/Nuuk',
  'America/Punta_Arenas',
  'Asia/Atyrau',
  'Asia/Famagusta',
  'Asia/Yangon',
  'Europe/Kyiv',
  'Europe/Saratov',
  'Pacific/Kanton',
])('tells the time in %s on a phone that predates the name', async (zone) => {
  const offsets = MONTHS.map((instant) => offsetMinutes(instant, zone));
  const phone = await onPhone(zone);
  expect(MONTHS.map((instant) => phone.offsetMinutes(instant, zone))).toEqual(offsets);
});

// Some releases of Node 20 predate these two themselves.
it.each([
  ['America/Coyhaique', -180],
  ['Asia/Qostanay', 300],
])('keeps %s at %i minutes', async (zone, offset) => {
  expect((await onPhone(zone)).offsetMinutes('2027-07-20', zone)).toBe(offset);
});

it('tells the time on a phone that refuses the name of its own zone', async () => {
  const phone = await onPhone('GMT+03:00', { name: 'GMT+03:00', clocks: 'Etc/GMT-3' });
  expect(phone.toWallTime('2027-01-06T22:30Z', phone.deviceTimeZone())).toBe('2027-01-07T01:30');
});

it('never guesses at any other zone', async () => {
  const phone = await onPhone('Europe/Lisbon');
  expect(() => phone.offsetMinutes(0, 'Europe/Lisbon')).toThrow(RangeError);
});
