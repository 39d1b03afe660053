// What the person is looking for, remembered on the device, and its form as a query.
import {
  addDays,
  dateIn,
  instantsAt,
  LIMITS,
  weekdayOf,
  type Category,
  type DiscoverSort,
  type Reader,
} from '@nearby/core';
import { createAccountStore } from '@/store/accountStorage';

export interface Filters {
  radiusKm: number;
  categories: Category[];
  when: 'any' | 'today' | 'tomorrow' | 'weekend';
  sort: DiscoverSort;
  joinable: boolean;
}

export const NO_FILTERS: Filters = {
  radiusKm: LIMITS.radiusKm.default,
  categories: [],
  when: 'any',
  sort: 'soonest',
  joinable: false,
};

interface Search {
  scope: 'nearby' | 'global';
  /** A chosen town takes the place of the device's position. */
  town: { name: string; lat: number; lon: number } | null;
  filters: Filters;
}

export const useSearch = createAccountStore<Search>('discover', () => ({
  scope: 'nearby',
  town: null,
  filters: NO_FILTERS,
}));

export const changeFilters = (change: Partial<Filters>) =>
  useSearch.setState(({ filters }) => ({ filters: { ...filters, ...change } }));

export const countFilters = (filters: Filters) =>
  (Object.keys(NO_FILTERS) as (keyof Filters)[]).filter(
    (name) => String(filters[name]) !== String(NO_FILTERS[name]),
  ).length;

/** The reader's own days, as instants. */
export function startRange(when: Filters['when'], { now, timeZone }: Reader) {
  if (when === 'any') return {};
  const today = dateIn(now, timeZone);
  const untilSunday = (7 - weekdayOf(today)) % 7;
  const [first, last] = {
    today: [0, 0] as const,
    tomorrow: [1, 1] as const,
    weekend: [untilSunday - 1, untilSunday] as const,
  }[when];
  // Where a clock change skips midnight, the day begins at one.
  const dayStart = (days: number) =>
    ['00:00', '01:00']
      .flatMap((time) => instantsAt(`${addDays(today, days)}T${time}`, timeZone))[0]
      ?.toISOString();
  return { from: dayStart(first), to: dayStart(last + 1) };
}
