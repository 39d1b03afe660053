// The activities that the person hosts, has joined or is waiting for.
import { hasEnded, hasStarted, LIMITS, type Activity } from '@nearby/core';
import {
  infiniteQueryOptions,
  queryOptions,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { read } from '@/api/client';
import { byCursor, everyPage, itemsOf } from '@/api/paging';
import { queryClient } from '@/api/queryClient';
import { activityKeys } from './activityKeys';

/** Until they end, soonest first. Reads every page: reminders and overlap warnings must miss nothing. */
export const upcomingActivitiesQuery = queryOptions({
  queryKey: activityKeys.upcoming,
  queryFn: ({ signal }) =>
    everyPage((cursor) =>
      read('GET /me/activities', {
        query: { when: 'upcoming', limit: LIMITS.page.max, cursor },
        signal,
      }),
    ),
});

/** Cancelled activities are included, and a cached one may have ended since it was loaded. */
export const useUpcomingActivities = () => useQuery(upcomingActivitiesQuery);

export const pastActivitiesQuery = (hosting: boolean) =>
  infiniteQueryOptions({
    queryKey: [...activityKeys.past, { hosting }],
    queryFn: ({ pageParam, signal }) =>
      read('GET /me/activities', {
        query: { when: 'past', hosting, cursor: pageParam ?? undefined },
        signal,
      }),
    ...byCursor,
  });

/** Latest first, a page at a time. */
export const usePastActivities = ({ hosting }: { hosting: boolean }) =>
  useInfiniteQuery({ ...pastActivitiesQuery(hosting), select: itemsOf<Activity> });

/**
 * Puts an activity among the person's upcoming ones, or takes it out, and tells whether it did.
 * The network may be gone before that list reloads, and reminders are planned from it.
 */
export function updatePlans(fresh: Activity) {
  const { queryKey } = upcomingActivitiesQuery;
  const { data: plans, dataUpdatedAt } = queryClient.getQueryState(queryKey) ?? {};
  const { state } = fresh.viewer;
  const isPlanned = state === 'joined' || state === 'waiting';
  const isOver = (state === 'waiting' ? hasStarted : hasEnded)(fresh, Date.now());
  if (!plans || isOver || isPlanned === plans.some(({ id }) => id === fresh.id)) return false;

  const changed = isPlanned
    ? [...plans, fresh].sort((a, b) => a.startAt.localeCompare(b.startAt))
    : plans.filter(({ id }) => id !== fresh.id);
  queryClient.setQueryData(queryKey, changed, { updatedAt: dataUpdatedAt });
  return true;
}
