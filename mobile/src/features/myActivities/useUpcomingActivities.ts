// Everything that the person hosts, has joined or is waiting for, until it ends. Soonest first.
import { LIMITS, type Activity, type Page } from '@nearby/core';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { api } from '@/api/client';

export const MY_ACTIVITIES_KEY = ['activities', 'mine'] as const;

/** Reads every page: reminders and overlap warnings must miss nothing. */
async function fetchUpcoming({ signal }: { signal: AbortSignal }) {
  const activities: Activity[] = [];
  let cursor: string | undefined;
  do {
    const params = { when: 'upcoming', limit: LIMITS.page.max, cursor };
    const page = await api.get<Page<Activity>>('/me/activities', { params, signal });
    activities.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return activities;
}

export const upcomingActivitiesQuery = queryOptions({
  queryKey: [...MY_ACTIVITIES_KEY, 'upcoming'],
  queryFn: fetchUpcoming,
  meta: { persist: true },
});

/** Cancelled activities are included, and a cached one may have ended since it was loaded. */
export const useUpcomingActivities = () => useQuery(upcomingActivitiesQuery);
