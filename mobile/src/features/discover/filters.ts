// The filters: their words, and their form as a search.
import {
  CATEGORIES,
  CATEGORY_LABELS,
  RESTRICTABLE_GENDER_LABELS,
  type Gender,
  type Point,
  type SearchFilters,
} from '@nearby/core';
import { NO_FILTERS, type Filters, type Scope } from '@/store/searchChoices';
import { categoryLooks } from '@/theme';
import { datesOf, whenAsOf } from './days';

export const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
  icon: categoryLooks[value].icon,
}));

export const SORT_OPTIONS = [
  { value: 'soonest', label: 'Soonest first' },
  { value: 'nearest', label: 'Nearest first' },
] as const;

export const JOINABLE_LABEL = 'Only ones I can join';
export const RADIUS_STEP_KM = 5;

/** Undefined for someone who has not said, since no activity can be limited to them. */
export const ownGenderLabel = (gender?: Gender | null) =>
  gender && gender !== 'prefer_not_to_say'
    ? `For ${RESTRICTABLE_GENDER_LABELS[gender]} only`
    : undefined;

/** Everything but the filters that shapes a search. */
export interface Setting {
  scope: Scope;
  centre: Point | undefined;
  q: string;
  /** Where the search is. */
  today: string;
  gender: Gender | null;
}

/** Global has no radius, and is always by start time. */
export const inEffect = (
  filters: Filters,
  { scope, today, gender }: Pick<Setting, 'scope' | 'today' | 'gender'>,
): Filters => ({
  ...filters,
  when: whenAsOf(filters.when, today),
  ownGender: filters.ownGender && ownGenderLabel(gender) !== undefined,
  ...(scope === 'global' && { radiusKm: NO_FILTERS.radiusKm, sort: NO_FILTERS.sort }),
});

export function searchFor(chosen: Filters, setting: Setting): SearchFilters {
  const { scope, centre, q, today } = setting;
  const { radiusKm, sort, ...filters } = inEffect(chosen, setting);
  return {
    scope,
    ...(scope === 'nearby' && { lat: centre?.lat, lon: centre?.lon, radiusKm, sort }),
    q: q || undefined,
    category: filters.categories,
    date: datesOf(filters.when, today),
    timeOfDay: filters.timesOfDay,
    joinable: filters.joinable || undefined,
    ownGender: filters.ownGender || undefined,
  };
}

/** How many of the filters in `defaults` have been changed. */
export const countFilters = (filters: Filters, defaults: Partial<Filters> = NO_FILTERS) =>
  (Object.keys(defaults) as (keyof Filters)[]).filter(
    (name) => String(filters[name]) !== String(defaults[name]),
  ).length;
