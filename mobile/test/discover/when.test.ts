import { addDays, weekdayOf, type Activity } from '@nearby/core';
import { choicesOfDay, datesOf, underHeadings, whenAsOf } from '@/features/discover/days';
import { countFilters, inEffect } from '@/features/discover/filters';
import { NO_FILTERS } from '@/store/searchChoices';

const WEDNESDAY = '2027-01-06';
const WEEK = Array.from({ length: 7 }, (_, days) => addDays(WEDNESDAY, days));

it.each([
  ['any', WEDNESDAY, []],
  ['today', WEDNESDAY, [WEDNESDAY]],
  ['tomorrow', '2026-12-31', ['2027-01-01']],
  ['2027-01-12', WEDNESDAY, ['2027-01-12']],
  ['weekend', '2027-01-09', ['2027-01-09', '2027-01-10']],
  ['weekend', '2027-01-10', ['2027-01-10']],
  ['weekend', '2027-01-11', ['2027-01-16', '2027-01-17']],
] as const)('"%s" on %s is %j', (when, today, dates) => {
  expect(datesOf(when, today)).toEqual(dates);
});

it.each(WEEK)('on %s the strip has 14 days, and the weekend before its first', (today) => {
  const choices = choicesOfDay(today);
  const days = choices.filter((when) => when !== 'weekend').flatMap((when) => datesOf(when, today));
  expect(days).toEqual(Array.from({ length: 14 }, (_, ahead) => addDays(today, ahead)));
  const next = days[choices.indexOf('weekend') - 1]!;
  expect(weekdayOf(next)).toBe(weekdayOf(today) === 0 ? 0 : 6);
});

it('lets a remembered date draw near, and then pass', () => {
  const seen = WEEK.slice(1, 5).map((today) => whenAsOf('2027-01-09', today));
  expect(seen).toEqual(['2027-01-09', 'tomorrow', 'today', 'any']);
});

it('heads each day once, and keeps all of a chosen date under one heading in Global', () => {
  const starts = [
    '2027-01-06T22:00Z',
    '2027-01-07T10:00Z',
    '2027-01-07T11:00Z',
    '2027-01-08T03:00Z',
  ];
  const activities = starts.map((startAt) => ({ startAt }) as Activity);
  const rows = (dates?: string[]) =>
    underHeadings(activities, 'Europe/Lisbon', dates).map((row) => (row.activity ? '·' : row.day));
  expect(rows()).toEqual(['2027-01-06', '·', '2027-01-07', '·', '·', '2027-01-08', '·']);
  expect(rows(['2027-01-07'])).toEqual(['2027-01-07', '·', '·', '·', '·']);
});

it('counts a filter only where it applies', () => {
  const filters = {
    ...NO_FILTERS,
    radiusKm: 50,
    sort: 'nearest',
    when: 'today',
    ownGender: true,
  } as const;
  const today = WEDNESDAY;
  expect(countFilters(inEffect(filters, { scope: 'nearby', today, gender: 'man' }))).toBe(4);
  expect(
    countFilters(inEffect(filters, { scope: 'global', today, gender: 'prefer_not_to_say' })),
  ).toBe(1);
});
