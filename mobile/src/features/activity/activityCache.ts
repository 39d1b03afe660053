// Shows a change to an activity at once, in every list and detail screen that holds it.
import { hasEnded, hasStarted, type Activity, type ActivityDetail } from '@nearby/core';
import { queryOptions } from '@tanstack/react-query';
import { api } from '@/api/client';
import { ApiError } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import {
  MY_ACTIVITIES_KEY,
  upcomingActivitiesQuery,
} from '@/features/myActivities/useUpcomingActivities';
import { activityKeys } from './activityKeys';
import {
  cachedDetails,
  findListed,
  listsHolding,
  refetchList,
  restartFirstLoads,
  rewriteList,
} from './cachedLists';

/** What decides whether, and where, an activity is among the person's own. */
const placeInMine = (activity?: Activity) =>
  activity && activity.viewer.state !== 'none'
    ? [activity.viewer.state, activity.status, activity.startAt, activity.durationMin].join()
    : null;

const knownCopy = (id: string) =>
  findListed(id) ?? queryClient.getQueryData<ActivityDetail>(activityKeys.detail(id));

/**
 * Puts an activity among the person's upcoming ones, or takes it out, and tells whether it did.
 * The network may be gone before that list reloads, and reminders are planned from it.
 */
function updatePlans(fresh: Activity) {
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

function updateLists(detail: ActivityDetail) {
  const { participants, waitlistCount, blockedPersonGoing, ...fresh } = detail;
  const isSame = ({ id }: Activity) => id === fresh.id;
  const reshapesMine = placeInMine(knownCopy(fresh.id)) !== placeInMine(fresh);
  // Only the server can measure a list's distances again, or put it back in order.
  const outdated = listsHolding(
    (old) =>
      isSame(old) &&
      (old.lat !== fresh.lat || old.lon !== fresh.lon || old.startAt !== fresh.startAt),
  );

  for (const list of listsHolding(isSame)) {
    rewriteList(list, (old) => (isSame(old) ? { ...fresh, distanceKm: old.distanceKm } : old));
  }
  outdated.forEach(refetchList);
  if (updatePlans(fresh) || reshapesMine) {
    void queryClient.invalidateQueries({ queryKey: MY_ACTIVITIES_KEY });
  }
}

/** For the answer to any change of an activity. */
export function storeActivity(detail: ActivityDetail) {
  const queryKey = activityKeys.detail(detail.id);
  // A read that began before the change must not land on top of it.
  void queryClient.cancelQueries({ queryKey });
  updateLists(detail);
  queryClient.setQueryData(queryKey, detail);
  restartFirstLoads();
}

function dropFromLists(matches: (activity: Activity) => boolean) {
  for (const list of listsHolding(matches)) {
    rewriteList(list, (activity) => (matches(activity) ? null : activity));
  }
}

/** Takes activities out of every list. An open detail screen asks the server afresh. */
export function forgetActivities(matches: (activity: Activity) => boolean) {
  dropFromLists(matches);
  for (const { id } of cachedDetails().filter(matches)) {
    void queryClient.resetQueries({ queryKey: activityKeys.detail(id) });
  }
}

export const activityOptions = (id: string) =>
  queryOptions({
    queryKey: activityKeys.detail(id),
    staleTime: 0,
    async queryFn({ signal }) {
      try {
        const path = `/activities/${encodeURIComponent(id)}`;
        const detail = await api.get<ActivityDetail>(path, { signal });
        updateLists(detail);
        return detail;
      } catch (error) {
        if (error instanceof ApiError && error.status === 404) {
          dropFromLists((activity) => activity.id === id);
        }
        throw error;
      }
    },
  });

/** Reads an activity again and shows the result everywhere. It never throws. */
export async function refreshActivity(id: string) {
  await queryClient.cancelQueries({ queryKey: activityKeys.detail(id) });
  await queryClient.prefetchQuery(activityOptions(id));
}
