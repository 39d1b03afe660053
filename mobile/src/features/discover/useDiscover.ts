// Discover's list: at once what the device holds of it, then the server's pages.
import { hasStarted, haversineKm, matchesSearch, publicPoint, type Activity } from '@nearby/core';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { distinct, saveList, useSavedList } from '@/data/savedLists';
import { useReader } from '@/device/clock';
import { useResults } from './useResults';
import { useSearch, type Search } from './useSearch';

const ORDERS = {
  soonest: (a: Activity, b: Activity) => Date.parse(a.startAt) - Date.parse(b.startAt),
  nearest: (a: Activity, b: Activity) => (a.distanceKm ?? 0) - (b.distanceKm ?? 0),
};

/** In the server's order, so that nothing moves when its answer replaces what was saved. */
const measuredAndSorted = (activities: Activity[], { origin, filters }: Search) =>
  activities
    .map((item) => ({ ...item, distanceKm: origin && haversineKm(origin, publicPoint(item)) }))
    .sort((a, b) => ORDERS[filters.sort](a, b) || (a.id < b.id ? -1 : 1));

export function useDiscover() {
  const search = useSearch();
  const { scope, name, mapArea, params, gender, isNarrowed, ready } = search;
  const now = useReader((reader) => reader.now);
  const [reached, setReached] = useState({ name, count: 0 });
  const wanted = reached.name === name ? reached.count + 1 : 0;
  const { results, found } = useResults(search, wanted);
  const isSought = (activity: Activity) => matchesSearch(activity, params, { gender, now });

  const save = useLatestCallback((items: Activity[], updatedAt: number) =>
    saveList(scope, items, updatedAt, isNarrowed || mapArea ? isSought : undefined),
  );
  const { dataUpdatedAt } = results;
  useEffect(() => {
    if (found) save(found, dataUpdatedAt);
  }, [found, dataUpdatedAt, save]);

  const saved = useSavedList(scope) ?? [];
  const previous = (ready && results.data) || [];
  const shown = found
    ? found.filter((activity) => !hasStarted(activity, now))
    : distinct([...saved, ...previous]).filter(isSought);
  // Only the server's last page can tell that there is nothing.
  const isWhole = found !== undefined && !results.hasNextPage;

  return {
    search,
    results,
    isAnswered: found !== undefined,
    hasSaved: saved.length > 0,
    /** Undefined while there is nothing to show yet. */
    activities: shown.length > 0 || isWhole ? measuredAndSorted(shown, search) : undefined,
    loadMore() {
      const count = (found ?? shown).length;
      if (count >= wanted) setReached({ name, count });
    },
  };
}

export type Discover = ReturnType<typeof useDiscover>;
