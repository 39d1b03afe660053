// What the person has chosen to look for. All but the words and the map's area is remembered on the device.
import {
  cleanLine,
  foldForSearch,
  LIMITS,
  type Category,
  type DiscoverQuery,
  type DiscoverSort,
  type Point,
  type TimeOfDay,
} from '@nearby/core';
import { createAccountStore } from './accountStorage';

export type Scope = DiscoverQuery['scope'];

export interface Town extends Point {
  name: string;
  timezone: string;
}

export type When = 'any' | 'today' | 'tomorrow' | 'weekend' | `${number}-${number}-${number}`;

export interface Filters {
  radiusKm: number;
  categories: Category[];
  when: When;
  timesOfDay: TimeOfDay[];
  sort: DiscoverSort;
  joinable: boolean;
  ownGender: boolean;
}

/** Everything that can leave out an activity which is within reach. */
export const UNNARROWED: Omit<Filters, 'radiusKm' | 'sort'> = {
  categories: [],
  when: 'any',
  timesOfDay: [],
  joinable: false,
  ownGender: false,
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
  typed: string;
  /** The latest first. */
  recentWords: string[];
}

const MOST_RECENT = 5;

export const useChoices = createAccountStore<Choices>(
  'discover',
  () => ({
    scope: 'nearby',
    around: null,
    mapArea: null,
    filters: NO_FILTERS,
    typed: '',
    recentWords: [],
  }),
  { partialize: ({ mapArea, typed, ...remembered }) => remembered },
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

export const typeWords = (typed: string) => useChoices.setState({ typed });

export function rememberWords() {
  const { typed, recentWords } = useChoices.getState();
  const words = cleanLine(typed);
  if (!words || words === recentWords[0]) return;
  const others = recentWords.filter((other) => foldForSearch(other) !== foldForSearch(words));
  useChoices.setState({ recentWords: [words, ...others].slice(0, MOST_RECENT) });
}

export const forgetWords = () => useChoices.setState({ recentWords: [] });
