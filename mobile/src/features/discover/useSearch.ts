// The search in force: the person's choices, as far as the device's position allows them.
import { hashKey } from '@tanstack/react-query';
import { useOnline } from '@/api/connection';
import { useSavedList, type SearchQuery } from '@/data/discover';
import { useOrigin } from '@/data/useOrigin';
import { useReader } from '@/device/clock';
import { useChoices, type Scope } from '@/store/searchChoices';
import { inEffect, startRange } from './filters';

export function useSearch() {
  const { scope: chosenScope, mapArea, filters: chosenFilters } = useChoices();
  const { now, timeZone } = useReader();
  const { device, town } = useOrigin();
  const online = useOnline();
  const savedNearby = useSavedList('nearby');

  const centre = mapArea?.center ?? town ?? device.position;
  // With neither network nor position, as in a tunnel, the last Nearby list is the best there is.
  const keepsSaved = !online && device.problem === 'unavailable' && savedNearby !== undefined;
  const problem = chosenScope === 'nearby' && !centre && !keepsSaved ? device.problem : undefined;
  const scope: Scope = mapArea ? 'nearby' : problem ? 'global' : chosenScope;
  const isNearby = scope === 'nearby';

  const filters = inEffect(chosenFilters, scope);
  const radiusKm = mapArea?.radiusKm ?? filters.radiusKm;
  const ownTown = isNearby && !mapArea ? town : undefined;
  const params: SearchQuery = {
    scope,
    ...(isNearby && { lat: centre?.lat, lon: centre?.lon, radiusKm, sort: filters.sort }),
    category: filters.categories.length > 0 ? filters.categories : undefined,
    joinable: filters.joinable || undefined,
    // "Tomorrow" in a faraway town is that town's tomorrow, as its cards show it.
    ...startRange(filters.when, now, ownTown?.timezone ?? timeZone),
  };

  return {
    scope,
    filters,
    radiusKm,
    town: ownTown,
    mapArea,
    centre: isNearby ? centre : undefined,
    /** Where the cards' distances are measured from. */
    origin: chosenScope === 'nearby' ? (town ?? device.position) : device.position,
    device,
    /** Why Global is shown in place of Nearby. */
    problem,
    params,
    /** False while Nearby waits for the position. */
    ready: !isNearby || centre !== undefined,
    /** Tells searches apart without the device's position or the date, so it can be saved. */
    name: hashKey([scope, filters, ownTown, mapArea]),
  };
}

export type Search = ReturnType<typeof useSearch>;
