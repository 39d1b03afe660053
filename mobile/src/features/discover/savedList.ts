// The last Nearby and the last Global list, kept on the device for cold starts and offline use.
import type { Activity } from '@nearby/core';
import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { queryClient } from '@/api/queryClient';
import { activityKeys } from '@/features/activity/activityKeys';
import type { Scope } from './filters';

/** Android cannot read back a stored value of more than 2 MB. */
const MOST_SAVED = 60;

interface SavedList {
  /** The search that it answers. */
  name: string;
  items: Activity[];
}

const savedList = (scope: Scope) =>
  queryOptions<SavedList>({
    queryKey: [...activityKeys.all, 'saved', scope],
    queryFn: skipToken,
    meta: { persist: true },
  });

export const useSavedList = (scope: Scope) => useQuery(savedList(scope)).data;

/** Without their distances, any three of which would give the device's position away. */
export function saveList(scope: Scope, { name, items }: SavedList, updatedAt: number) {
  const list = { name, items: items.slice(0, MOST_SAVED).map(({ distanceKm, ...item }) => item) };
  queryClient.setQueryData(savedList(scope).queryKey, list, { updatedAt });
}
