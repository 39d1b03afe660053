// A search's results from the server, in pages, for as far as they are wanted.
import { hasStarted, haversineKm, type Activity, type Instant, type Page } from '@nearby/core';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';
import { resultsQuery } from '@/data/discover';
import { useReader } from '@/device/clock';
import type { Search } from './useSearch';

/** An activity whose start is moved between two pages comes in both. */
const distinct = ({ pages }: InfiniteData<Page<Activity>>) => [
  ...new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item])).values(),
];

export function useResults({ params, ready }: Search, pageSize: number, wanted: number) {
  const results = useInfiniteQuery({
    ...resultsQuery({ ...params, limit: pageSize }),
    enabled: ready,
    select: distinct,
  });

  // Waiting for a refresh to end, rather than ignoring the wish, keeps paging from getting stuck.
  const { data, hasNextPage, fetchStatus, isFetchNextPageError, fetchNextPage } = results;
  const loaded = data?.length ?? 0;
  // With no card left there is nothing to scroll, so nothing else would ask for the next page.
  const isSpent = useReader(({ now }) => data?.every((activity) => hasStarted(activity, now)));
  const needsMore = loaded < wanted || isSpent;
  const isDue = hasNextPage && needsMore && fetchStatus === 'idle' && !isFetchNextPageError;
  useEffect(() => {
    if (isDue) void fetchNextPage();
  }, [isDue, loaded, fetchNextPage]);

  return results;
}

/**
 * Leaves out what has started since it was loaded, or is no longer on the chosen days, and
 * measures from the person, not the map.
 */
export function asShown(activities: Activity[], { origin, mapArea, params }: Search, now: Instant) {
  const { from, to } = params;
  const coming = activities.filter(
    (item) =>
      !hasStarted(item, now) && (!from || item.startAt >= from) && (!to || item.startAt < to),
  );
  if (!origin && !mapArea) return coming;
  return coming.map((item) => ({ ...item, distanceKm: origin && haversineKm(origin, item) }));
}
