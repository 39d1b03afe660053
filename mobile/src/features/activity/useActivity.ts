// One activity. It paints at once from any cached list, and fills in when its detail arrives.
import type { Activity, ActivityDetail } from '@nearby/core';
import { useQuery } from '@tanstack/react-query';
import { activityOptions } from './activityCache';
import { findListed } from './cachedLists';

/** A list's copy lacks the participants and the other fields that only the detail has. */
export type KnownActivity = Activity & Partial<ActivityDetail>;

export function useActivity(id: string) {
  const { data: detail, error, isFetching, refetch } = useQuery(activityOptions(id));
  const data: KnownActivity | undefined = detail ?? findListed(id);
  return { data, detail, error, isFetching, refetch };
}
