// A search's results from the server, in pages, for as far as they are wanted.
import {
  hasStarted,
  haversineKm,
  HOUR_MS,
  type Activity,
  type Instant,
  type Page,
} from '@nearby/core';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '@/api/client';
import { useReader } from '@/device/clock';
import { activityKeys } from '@/features/activity/activityKeys';
import type { Search } from './useSearch';

export const DISCOVER_KEY = [...activityKeys.all, 'discover'];

/** An activity whose start is moved between two pages comes in both. */
const distinct = ({ pages }: InfiniteData<Page<Activity>>) => [
  ...new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item])).values(),
];

export function useResults({ params, ready }: Search, pageSize: number, wanted: number) {
  // A cursor belongs to one position, so a new position is a new query.
  const results = useInfiniteQuery({
    queryKey: [...DISCOVER_KEY, params, pageSize],
    enabled: ready,
    gcTime: HOUR_MS,
    initialPageParam: null as string | null,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get<Page<Activity>>('/activities', {
        params: { ...params, limit: pageSize, cursor },
        signal,
      }),
    getNextPageParam: (page) => page.nextCursor,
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
