// Searches for activities. The last Nearby and the last Global list are kept on the device.
import { HOUR_MS, type Activity, type CallQuery, type DiscoverQuery } from '@nearby/core';
import { infiniteQueryOptions, queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { read } from '@/api/client';
import { byCursor } from '@/api/paging';
import { queryClient } from '@/api/queryClient';
import { activityKeys } from './activityKeys';

export type SearchQuery = CallQuery<'GET /activities'>;
type Scope = DiscoverQuery['scope'];

/** A cursor belongs to one position, so a new position is a new query. */
export const resultsQuery = (query: SearchQuery) =>
  infiniteQueryOptions({
    queryKey: [...activityKeys.results, query],
    queryFn: ({ pageParam, signal }) =>
      read('GET /activities', { query: { ...query, cursor: pageParam ?? undefined }, signal }),
    ...byCursor,
    gcTime: HOUR_MS,
  });

export const closestQuery = (query: SearchQuery) =>
  queryOptions({
    queryKey: [...activityKeys.discover, 'closest', query],
    queryFn: ({ signal }) => read('GET /activities/closest', { query, signal }),
  });

/** Android cannot read back a stored value of more than 2 MB. */
const MOST_SAVED = 60;

export interface SavedList {
  /** The search that it answers. */
  name: string;
  items: Activity[];
}

export const savedListQuery = (scope: Scope) =>
  queryOptions<SavedList>({ queryKey: [...activityKeys.savedLists, scope], queryFn: skipToken });

export const useSavedList = (scope: Scope) => useQuery(savedListQuery(scope)).data;

/** Without their distances, any three of which would give the device's position away. */
export function saveList(scope: Scope, { name, items }: SavedList, updatedAt: number) {
  const list = { name, items: items.slice(0, MOST_SAVED).map(({ distanceKm, ...item }) => item) };
  queryClient.setQueryData(savedListQuery(scope).queryKey, list, { updatedAt });
}
