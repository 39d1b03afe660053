// Reads and rewrites the activities in every cached list. A new kind of list is added to `KINDS`.
import type { Activity } from '@nearby/core';
import type { QueryKey } from '@tanstack/react-query';
import { itemsOf, withItems } from '@/api/paging';
import { cachedUnder, queryClient, type DataOf } from '@/api/queryClient';
import { activityKeys } from './activityKeys';
import type { resultsQuery } from './discover';
import type { pastActivitiesQuery, upcomingActivitiesQuery } from './myActivities';
import type { savedListQuery } from './savedLists';

type Change = (activities: Activity[]) => Activity[];

const kind =
  <Data>(
    under: QueryKey,
    activitiesIn: (data: Data) => Activity[],
    changed: (data: Data, change: Change) => Data,
  ) =>
  () =>
    cachedUnder<Data>(under).map(
      ({ queryKey, data, dataUpdatedAt, isInvalidated, fetchStatus }) => {
        const refetch = () => void queryClient.invalidateQueries({ queryKey, exact: true });
        return {
          activities: activitiesIn(data),
          dataUpdatedAt,
          refetch,
          /** The list stays exactly as old, and as stale, as it was. */
          rewrite(change: Change) {
            const next = changed(data, change);
            if (JSON.stringify(next) === JSON.stringify(data)) return;
            queryClient.setQueryData(queryKey, next, { updatedAt: dataUpdatedAt });
            // An answer that is already on its way would bring the old activity back.
            if (isInvalidated || fetchStatus !== 'idle') refetch();
          },
        };
      },
    );

const KINDS = [
  kind<DataOf<typeof resultsQuery>>(activityKeys.results, itemsOf, withItems),
  kind<DataOf<typeof pastActivitiesQuery>>(activityKeys.past, itemsOf, withItems),
  kind<DataOf<typeof upcomingActivitiesQuery>>(
    activityKeys.upcoming,
    (plans) => plans,
    (plans, change) => change(plans),
  ),
  kind<DataOf<typeof savedListQuery>>(
    activityKeys.savedLists,
    (list) => list.items,
    (list, change) => ({ ...list, items: change(list.items) }),
  ),
];

const cachedLists = () => KINDS.flatMap((lists) => lists());

type Matches = (activity: Activity) => boolean;

export const listsHolding = (matches: Matches) =>
  cachedLists().filter(({ activities }) => activities.some(matches));

/** The most recently loaded first. */
export const listedActivities = () =>
  cachedLists()
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)
    .flatMap(({ activities }) => activities);

export function dropFromLists(matches: Matches) {
  for (const list of listsHolding(matches)) {
    list.rewrite((activities) => activities.filter((activity) => !matches(activity)));
  }
}

/** A first answer that is already on its way would undo a change made on a saved copy. */
export function restartFirstLoads() {
  const loading = { queryKey: activityKeys.all, type: 'active', fetchStatus: 'fetching' } as const;
  for (const { queryKey, state } of queryClient.getQueryCache().findAll(loading)) {
    if (state.data === undefined) void queryClient.resetQueries({ queryKey, exact: true });
  }
}
