// One activity. A change to it shows at once, in every list and detail screen that holds it.
import {
  activitySchema,
  hasEnded,
  isPlaceHidden,
  type Activity,
  type ActivityDetail,
} from '@nearby/core';
import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { read } from '@/api/client';
import { hasCode } from '@/api/errors';
import { cachedUnder, queryClient } from '@/api/queryClient';
import { activityKeys } from './activityKeys';
import { dropFromLists, listedActivities, listsHolding, restartFirstLoads } from './cachedLists';
import { updatePlans } from './myActivities';

/** What decides whether, and where, an activity is among the person's own. */
const placeInMine = (activity?: Activity) =>
  activity && activity.viewer.state !== 'none'
    ? [activity.viewer.state, activity.status, activity.startAt, activity.durationMin].join()
    : null;

const findListed = (id: string) => listedActivities().find((activity) => activity.id === id);

export const cachedDetails = () =>
  cachedUnder<ActivityDetail>(activityKeys.details).map(({ data }) => data);

const asListed = (detail: ActivityDetail) =>
  Object.fromEntries(
    Object.entries(detail).filter(([field]) => field in activitySchema.shape),
  ) as Activity;

function updateLists(detail: ActivityDetail) {
  const fresh = asListed(detail);
  const isSame = ({ id }: Activity) => id === fresh.id;
  const known = findListed(fresh.id) ?? cachedDetails().find(isSame);
  // Only the server can measure a list's distances again, or put it back in order.
  const outdated = listsHolding(
    (old) =>
      isSame(old) &&
      (old.lat !== fresh.lat || old.lon !== fresh.lon || old.startAt !== fresh.startAt),
  );

  const renew = (old: Activity) => (isSame(old) ? { ...fresh, distanceKm: old.distanceKm } : old);
  for (const list of listsHolding(isSame)) list.rewrite((activities) => activities.map(renew));
  for (const list of outdated) list.refetch();
  if (updatePlans(fresh) || placeInMine(known) !== placeInMine(fresh)) {
    void queryClient.invalidateQueries({ queryKey: activityKeys.mine });
  }
}

/** For the answer to any change of an activity. */
export function storeActivity(detail: ActivityDetail) {
  const { queryKey } = activityQuery(detail.id);
  // A read that began before the change must not land on top of it.
  void queryClient.cancelQueries({ queryKey });
  updateLists(detail);
  queryClient.setQueryData(queryKey, detail);
  restartFirstLoads();
}

/** Takes activities out of every list. An open detail screen asks the server afresh. */
export function forgetActivities(matches: (activity: Activity) => boolean) {
  dropFromLists(matches);
  for (const { id } of cachedDetails().filter(matches)) {
    void queryClient.resetQueries({ queryKey: activityKeys.detail(id) });
  }
}

export const readActivity = (id: string, signal?: AbortSignal) =>
  read('GET /activities/:id', { params: { id }, signal });

export const activityQuery = (id: string) =>
  queryOptions({
    queryKey: activityKeys.detail(id),
    staleTime: 0,
    async queryFn({ signal }) {
      try {
        const detail = await readActivity(id, signal);
        updateLists(detail);
        return detail;
      } catch (error) {
        if (hasCode(error, 'not_found')) dropFromLists((activity) => activity.id === id);
        throw error;
      }
    },
  });

/** What anyone with the link may know. */
export const previewQuery = (id: string | undefined) =>
  queryOptions({
    queryKey: ['preview', id],
    queryFn: id
      ? ({ signal }) => read('GET /activities/:id/preview', { params: { id }, signal })
      : skipToken,
  });

/** Reads an activity again and shows the result everywhere. It never throws. */
export async function refreshActivity(id: string) {
  await queryClient.cancelQueries({ queryKey: activityKeys.detail(id) });
  await queryClient.prefetchQuery(activityQuery(id));
}

/** A removal that came while the app was closed leaves a private address in the saved lists. */
export function dropLostAddresses(plans: Activity[]) {
  const holdsAddress = (activity: Activity) =>
    activity.placeVisibility === 'guests' &&
    !isPlaceHidden(activity) &&
    !hasEnded(activity, Date.now());
  const lost = new Set(
    [...listedActivities(), ...cachedDetails()].filter(holdsAddress).map(({ id }) => id),
  );
  for (const { id } of plans.filter(holdsAddress)) lost.delete(id);
  for (const id of lost) void refreshActivity(id);
}

/** A list's copy lacks the participants and the other fields that only the detail has. */
export type KnownActivity = Activity & Partial<ActivityDetail>;

/** Paints at once from any cached list, and fills in when the detail arrives. */
export function useActivity(id: string) {
  const { data: detail, error, isFetching, refetch } = useQuery(activityQuery(id));
  const data: KnownActivity | undefined = detail ?? findListed(id);
  return { data, detail, error, isFetching, refetch };
}
