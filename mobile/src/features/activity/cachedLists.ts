// Reads and rewrites the activities inside cached lists: arrays, single pages and paged queries.
import type { Activity } from '@nearby/core';
import type { Query } from '@tanstack/react-query';
import { queryClient } from '@/api/queryClient';
import { activityKeys } from './activityKeys';

const isObject = (value: unknown) => typeof value === 'object' && value !== null;

const isActivity = (value: unknown): value is Activity => isObject(value) && 'hostId' in value;

export function activitiesIn(data: unknown): Activity[] {
  if (Array.isArray(data)) return data.filter(isActivity);
  if (!isObject(data)) return [];
  if ('pages' in data && Array.isArray(data.pages)) return data.pages.flatMap(activitiesIn);
  return 'items' in data ? activitiesIn(data.items) : [];
}

type Rewrite = (activity: Activity) => Activity | null;

function rewritten(data: unknown, rewrite: Rewrite): unknown {
  if (Array.isArray(data)) {
    return data.flatMap((item: unknown) => (isActivity(item) ? (rewrite(item) ?? []) : [item]));
  }
  if (!isObject(data)) return data;
  if ('pages' in data && Array.isArray(data.pages)) {
    return { ...data, pages: data.pages.map((page) => rewritten(page, rewrite)) };
  }
  return 'items' in data ? { ...data, items: rewritten(data.items, rewrite) } : data;
}

export const activityQueries = () =>
  queryClient.getQueryCache().findAll({ queryKey: activityKeys.all });

export const refetchList = ({ queryKey }: Query) =>
  void queryClient.invalidateQueries({ queryKey, exact: true });

/** Null takes an activity out. The list stays exactly as old, and as stale, as it was. */
export function rewriteList(list: Query, rewrite: Rewrite) {
  const { data, dataUpdatedAt, isInvalidated, fetchStatus } = list.state;
  const next = rewritten(data, rewrite);
  if (JSON.stringify(next) === JSON.stringify(data)) return;
  queryClient.setQueryData(list.queryKey, next, { updatedAt: dataUpdatedAt });
  // An answer that is already on its way would bring the old activity back.
  if (isInvalidated || fetchStatus !== 'idle') refetchList(list);
}

/** A first answer that is already on its way would undo a change made on a saved copy. */
export function restartFirstLoads() {
  for (const query of activityQueries()) {
    const { data, fetchStatus } = query.state;
    if (query.isActive() && data === undefined && fetchStatus === 'fetching') {
      void queryClient.resetQueries({ queryKey: query.queryKey, exact: true });
    }
  }
}

export const listsHolding = (matches: (activity: Activity) => boolean) =>
  activityQueries().filter(({ state }) => activitiesIn(state.data).some(matches));

/** The most recently loaded copy. */
export const findListed = (id: string) =>
  activityQueries()
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => activitiesIn(state.data))
    .find((activity) => activity.id === id);

export const cachedDetails = () =>
  activityQueries()
    .map(({ state }) => state.data)
    .filter(isActivity);
