import { dateIn, HOUR_MS, weekdayOf } from '@nearby/core';
import { countFilters, inEffect, NO_FILTERS, startRange } from '@/features/discover/filters';

it.each([
  ['today', '2027-01-06T19:00Z', 'Asia/Kolkata', '2027-01-06T18:30', '2027-01-07T18:30'],
  ['tomorrow', '2027-01-01T03:00Z', 'America/Los_Angeles', '2027-01-01T08:00', '2027-01-02T08:00'],
  // A day of 23 hours, and one that has no midnight.
  ['tomorrow', '2027-03-27T12:00Z', 'Europe/Berlin', '2027-03-27T23:00', '2027-03-28T22:00'],
  ['tomorrow', '2027-03-13T17:00Z', 'America/Havana', '2027-03-14T05:00', '2027-03-15T04:00'],
  // Sunday evening in London is Monday in Auckland.
  ['weekend', '2027-01-10T20:00Z', 'Europe/London', '2027-01-09T00:00', '2027-01-11T00:00'],
  ['weekend', '2027-01-10T20:00Z', 'Pacific/Auckland', '2027-01-15T11:00', '2027-01-17T11:00'],
] as const)('"%s" at %s in %s runs from %s to %s', (when, now, zone, from, to) => {
  expect(startRange(when, now, zone)).toEqual({ from: `${from}:00.000Z`, to: `${to}:00.000Z` });
});

it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kathmandu', 'Europe/Lisbon'])(
  'in %s, this weekend is the first Saturday and Sunday that are not over, at any hour',
  (zone) => {
    // The fortnight holds Europe's change of clocks.
    for (let hour = 0; hour < 14 * 24; hour += 5) {
      const now = Date.UTC(2027, 2, 20, hour);
      const range = startRange('weekend', now, zone);
      const [from, to] = [Date.parse(range.from!), Date.parse(range.to!)];
      const weekdays = [from - 1, from, to - 1, to].map((ms) => weekdayOf(dateIn(ms, zone)));
      expect(weekdays).toEqual([5, 6, 0, 1]);
      expect(to - from).toBeLessThanOrEqual(49 * HOUR_MS);
      expect(to).toBeGreaterThan(now);
      expect(to - now).toBeLessThanOrEqual((7 * 24 + 1) * HOUR_MS);
    }
  },
);

it('counts the radius and the order only where they apply', () => {
  const filters = { ...NO_FILTERS, radiusKm: 50, sort: 'nearest', when: 'today' } as const;
  expect(countFilters(inEffect(filters, 'nearby'))).toBe(3);
  expect(countFilters(inEffect(filters, 'global'))).toBe(1);
});
