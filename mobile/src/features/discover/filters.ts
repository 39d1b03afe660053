// The filters: their choices, their words, and their form as a query.
import {
  addDays,
  CATEGORIES,
  CATEGORY_LABELS,
  dateIn,
  instantsAt,
  weekdayOf,
  type Instant,
} from '@nearby/core';
import { NO_FILTERS, type Filters, type Scope } from '@/store/searchChoices';
import { categoryLooks } from '@/theme';

export { NO_FILTERS, UNNARROWED, type Filters, type Scope } from '@/store/searchChoices';

export const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
  icon: categoryLooks[value].icon,
}));

export const WHEN_OPTIONS = [
  { value: 'any', label: 'Any time' },
  { value: 'today', label: 'Today' },
  { value: 'tomorrow', label: 'Tomorrow' },
  { value: 'weekend', label: 'This weekend' },
] as const;

export const SORT_OPTIONS = [
  { value: 'soonest', label: 'Soonest first' },
  { value: 'nearest', label: 'Nearest first' },
] as const;

export const JOINABLE_LABEL = 'Only ones I can join';
export const RADIUS_STEP_KM = 5;

/** Global has no radius, and is always by start time. */
export const inEffect = (filters: Filters, scope: Scope): Filters =>
  scope === 'global'
    ? { ...filters, radiusKm: NO_FILTERS.radiusKm, sort: NO_FILTERS.sort }
    : filters;

/** How many of the filters in `defaults` have been changed. */
export const countFilters = (filters: Filters, defaults: Partial<Filters> = NO_FILTERS) =>
  (Object.keys(defaults) as (keyof Filters)[]).filter(
    (name) => String(filters[name]) !== String(defaults[name]),
  ).length;

/** The chosen days in a zone, as instants. On a Sunday, the weekend is the one that is ending. */
export function startRange(when: Filters['when'], now: Instant, timeZone: string) {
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
