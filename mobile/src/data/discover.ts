// Searches for activities: their pages, their number, their pins and the closest one.
import { HOUR_MS, LIMITS, type SearchFilters } from '@nearby/core';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { read } from '@/api/client';
import { byCursor } from '@/api/paging';
import { activityKeys } from './activityKeys';

/** Each typed letter is a search, so they are not kept for long. */
const gcTime = HOUR_MS / 4;

/** A cursor belongs to one position, so a new position is a new query. */
export const resultsQuery = (search: SearchFilters) =>
  infiniteQueryOptions({
    queryKey: [...activityKeys.results, search],
    queryFn: ({ pageParam, signal }) =>
      read('GET /activities', {
        query: { ...search, limit: LIMITS.page.default, cursor: pageParam ?? undefined },
        signal,
      }),
    ...byCursor,
    gcTime,
  });

export const countQuery = ({ sort, ...search }: SearchFilters) =>
  queryOptions({
    queryKey: [...activityKeys.discover, 'count', search],
    queryFn: ({ signal }) => read('GET /activities/count', { query: search, signal }),
    gcTime,
  });

export const pinsQuery = ({ sort, ...search }: SearchFilters) =>
  queryOptions({
    queryKey: [...activityKeys.discover, 'pins', search],
    queryFn: ({ signal }) => read('GET /activities/map', { query: search, signal }),
    gcTime,
  });

export const closestQuery = (search: SearchFilters) =>
  queryOptions({
    queryKey: [...activityKeys.discover, 'closest', search],
    queryFn: ({ signal }) => read('GET /activities/closest', { query: search, signal }),
    gcTime,
  });
