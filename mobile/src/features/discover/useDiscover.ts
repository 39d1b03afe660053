// Discover's list: the saved one at once, then fresh pages for where the person is.
import { LIMITS } from '@nearby/core';
import { useEffect, useState } from 'react';
import { saveList, useSavedList } from '@/data/discover';
import { useReader } from '@/device/clock';
import { asShown, useResults } from './useResults';
import { useSearch } from './useSearch';

export function useDiscover() {
  const search = useSearch();
  const { scope, name, mapArea } = search;
  const now = useReader((reader) => reader.now);
  const [reached, setReached] = useState({ name, count: 0 });
  const wanted = reached.name === name ? reached.count + 1 : 0;
  const results = useResults(search, LIMITS.page.default, wanted);
  const { data: items, dataUpdatedAt } = results;

  useEffect(() => {
    if (items && !mapArea) saveList(scope, { name, items }, dataUpdatedAt);
  }, [items, dataUpdatedAt, scope, name, mapArea]);

  const saved = useSavedList(scope);
  const known = items ?? (saved?.name === name ? saved.items : []);
  const shown = asShown(known, search, now);
  // Only the server's last page can tell that there is nothing.
  const isWhole = items !== undefined && !results.hasNextPage;

  return {
    search,
    results,
    /** Undefined while there is nothing to show yet. */
    activities: shown.length > 0 || isWhole ? shown : undefined,
    loadMore() {
      const count = known.length;
      if (count >= wanted) setReached({ name, count });
    },
  };
}

export type Discover = ReturnType<typeof useDiscover>;
