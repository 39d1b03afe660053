// The search in force: the person's choices, as far as the device's position allows them.
import { cleanLine, dateIn } from '@nearby/core';
import { hashKey, useQuery } from '@tanstack/react-query';
import { useOnline } from '@/api/connection';
import { placeAtQuery } from '@/data/places';
import { useSavedList } from '@/data/savedLists';
import { useOrigin } from '@/data/useOrigin';
import { useSettled } from '@/data/useSettled';
import { useReader } from '@/device/clock';
import { UNNARROWED, useChoices, type Scope } from '@/store/searchChoices';
import { useMe } from '@/store/session';
import { countFilters, inEffect, searchFor } from './filters';

export function useSearch() {
  const { scope: chosenScope, mapArea, filters: remembered, typed } = useChoices();
  const { point, name: originName, town, device } = useOrigin();
  const online = useOnline();
  const savedNearby = useSavedList('nearby');
  const q = useSettled(cleanLine(typed));
  const gender = useMe()?.gender ?? null;

  // With neither network nor position, as in a tunnel, the last Nearby list is the best there is.
  const keepsSaved = !online && device.problem === 'unavailable' && savedNearby !== undefined;
  const problem = chosenScope === 'nearby' && !point && !keepsSaved ? device.problem : undefined;
  const scope: Scope = mapArea ? 'nearby' : problem ? 'global' : chosenScope;
  const centre = scope === 'nearby' ? point : undefined;

  // "Tomorrow" in a faraway place is that place's tomorrow, as its cards show it.
  const { data: place } = useQuery(placeAtQuery(town && !mapArea ? undefined : centre));
  const deviceZone = useReader((reader) => reader.timeZone);
  const timeZone = (centre && ((mapArea && place) || town)?.timezone) ?? deviceZone;
  const today = useReader(({ now }) => dateIn(now, timeZone));

  const setting = { scope, centre, q, today, gender };
  const chosen = { ...remembered, radiusKm: mapArea?.radiusKm ?? remembered.radiusKm };
  const filters = inEffect(chosen, setting);

  return {
    ...setting,
    timeZone,
    /** As the sheet shows them, with those that do not apply now. */
    chosen,
    filters,
    params: searchFor(chosen, setting),
    isNarrowed: q !== '' || countFilters(filters, UNNARROWED) > 0,
    town,
    mapArea,
    origin: point,
    originName,
    /** The town that the origin lies in, where none was chosen. */
    around: place?.town,
    device,
    /** Why Global is shown in place of Nearby. */
    problem,
    /** False while Nearby waits for the position. */
    ready: scope === 'global' || centre !== undefined,
    /** Tells the person's searches apart. A new position or date makes no new one. */
    name: hashKey([scope, filters, q, town, mapArea]),
  };
}

export type Search = ReturnType<typeof useSearch>;
