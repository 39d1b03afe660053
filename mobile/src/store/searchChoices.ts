// What the person has chosen to look for. All but the map's area is remembered on the device.
import {
  LIMITS,
  type Category,
  type DiscoverQuery,
  type DiscoverSort,
  type Point,
} from '@nearby/core';
import { createAccountStore } from './accountStorage';

export type Scope = DiscoverQuery['scope'];

export interface Town extends Point {
  name: string;
  timezone: string;
}

export interface Filters {
  radiusKm: number;
  categories: Category[];
  when: 'any' | 'today' | 'tomorrow' | 'weekend';
  sort: DiscoverSort;
  joinable: boolean;
}

/** Everything that can leave out an activity which is within reach. */
export const UNNARROWED: Omit<Filters, 'radiusKm' | 'sort'> = {
  categories: [],
  when: 'any',
  joinable: false,
};

export const NO_FILTERS: Filters = {
  ...UNNARROWED,
  radiusKm: LIMITS.radiusKm.default,
  sort: 'soonest',
};

interface Choices {
  scope: Scope;
  /** What Nearby is measured from. Null until the person chooses. */
  around: Town | 'device' | null;
  /** Set by "Search this area", in place of the centre and the radius. */
  mapArea: { center: Point; radiusKm: number } | null;
  filters: Filters;
}

export const useChoices = createAccountStore<Choices>(
  'discover',
  () => ({ scope: 'nearby', around: null, mapArea: null, filters: NO_FILTERS }),
  { partialize: ({ mapArea, ...remembered }) => remembered },
);

export const chooseScope = (scope: Scope) => useChoices.setState({ scope, mapArea: null });

export const lookAround = (around: Town | 'device') =>
  useChoices.setState({ around, scope: 'nearby', mapArea: null });

export const searchArea = (mapArea: Choices['mapArea']) => useChoices.setState({ mapArea });

export const changeFilters = (change: Partial<Filters>) =>
  useChoices.setState(({ filters, mapArea }) => ({
    filters: { ...filters, ...change },
    mapArea: mapArea && { ...mapArea, radiusKm: change.radiusKm ?? mapArea.radiusKm },
  }));
