// What Nearby and Global last found, kept on the device for cold starts and for searching offline.
import type { Activity } from '@nearby/core';
import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { queryClient } from '@/api/queryClient';
import type { Scope } from '@/store/searchChoices';
import { activityKeys } from './activityKeys';

/** Android cannot read back a stored value of more than 2 MB. */
const MOST_SAVED = { unfiltered: 60, filtered: 40 };

export const savedListQuery = (scope: Scope) =>
  queryOptions<{ items: Activity[] }>({
    queryKey: [...activityKeys.savedLists, scope],
    queryFn: skipToken,
  });

export const useSavedList = (scope: Scope) => useQuery(savedListQuery(scope)).data?.items;

/** Of two copies, the later one takes the place of the earlier. */
export const distinct = (activities: Activity[]) => [
  ...new Map(activities.map((activity) => [activity.id, activity])).values(),
];

/** A filtered search speaks only for what `wasSought` by it, so the rest of the list stays. */
export function saveList(
  scope: Scope,
  found: Activity[],
  updatedAt: number,
  wasSought?: (activity: Activity) => boolean,
) {
  // Without their distances, any three of which would give the device's position away.
  const fresh = found
    .slice(0, wasSought ? MOST_SAVED.filtered : MOST_SAVED.unfiltered)
    .map(({ distanceKm, ...activity }) => activity);
  const stays = (old: Activity) =>
    wasSought && (!wasSought(old) || found.some(({ id }) => id === old.id));

  const { queryKey } = savedListQuery(scope);
  const kept = queryClient.getQueryData(queryKey)?.items.filter(stays) ?? [];
  const items = distinct([...kept.slice(0, MOST_SAVED.unfiltered), ...fresh]);
  queryClient.setQueryData(queryKey, { items }, { updatedAt });
}
