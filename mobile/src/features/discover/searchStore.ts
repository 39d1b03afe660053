// What the person has chosen to look for. All but the map's area is remembered on the device.
import type { Point } from '@nearby/core';
import type { Area } from '@/components/map';
import { createAccountStore } from '@/store/accountStorage';
import { NO_FILTERS, type Filters, type Scope } from './filters';

export interface Town extends Point {
  name: string;
  timezone: string;
}

interface Choices {
  scope: Scope;
  /** What Nearby is measured from. Null until the person chooses. */
  around: Town | 'device' | null;
  /** Set by "Search this area", in place of the centre and the radius. */
  mapArea: Area | null;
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

export const searchArea = (mapArea: Area | null) => useChoices.setState({ mapArea });

export const changeFilters = (change: Partial<Filters>) =>
  useChoices.setState(({ filters, mapArea }) => ({
    filters: { ...filters, ...change },
    mapArea: mapArea && { ...mapArea, radiusKm: change.radiusKm ?? mapArea.radiusKm },
  }));
