// A search's results from the server, in pages, for as far as they are wanted.
import { hasStarted } from '@nearby/core';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { itemsOf } from '@/api/paging';
import type { DataOf } from '@/api/queryClient';
import { resultsQuery } from '@/data/discover';
import { distinct } from '@/data/savedLists';
import { useReader } from '@/device/clock';
import type { Search } from './useSearch';

/** An activity whose start is moved between two pages comes in both. */
const everyItem = (list: DataOf<typeof resultsQuery>) => distinct(itemsOf(list));

export function useResults({ params, ready }: Search, wanted: number) {
  const results = useInfiniteQuery({
    ...resultsQuery(params),
    enabled: ready,
    select: everyItem,
    placeholderData: keepPreviousData,
  });
  const found = results.isPlaceholderData ? undefined : results.data;

  // Waiting for a refresh to end, rather than ignoring the wish, keeps paging from getting stuck.
  const { hasNextPage, fetchStatus, isFetchNextPageError, fetchNextPage } = results;
  const loaded = found?.length ?? 0;
  // With no card left there is nothing to scroll, so nothing else would ask for the next page.
  const isSpent = useReader(({ now }) => found?.every((activity) => hasStarted(activity, now)));
  const needsMore = loaded < wanted || isSpent;
  const isDue = hasNextPage && needsMore && fetchStatus === 'idle' && !isFetchNextPageError;
  useEffect(() => {
    if (isDue) void fetchNextPage();
  }, [isDue, loaded, fetchNextPage]);

  /** Until this search's answer has come, `results.data` is the one before it. */
  return { results, found };
}
