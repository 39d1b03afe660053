// What the host's other activities tell the steps: plans to clash with, and places to go back to.
import { foldForSearch, haversineKm, type Activity } from '@nearby/core';
import { usePastActivities, useUpcomingActivities } from '@/data/myActivities';
import { useMe } from '@/store/session';

const RECENT_PLACES = 3;
const SAME_PLACE_KM = 0.1;

export const useOwnUpcoming = () => useUpcomingActivities().data ?? [];

const isSamePlace = (a: Activity, b: Activity) =>
  foldForSearch(a.placeName) === foldForSearch(b.placeName) && haversineKm(a, b) < SAME_PLACE_KM;

export function useRecentPlaces() {
  const me = useMe();
  const past = usePastActivities({ hosting: true }).data ?? [];
  return [...useOwnUpcoming(), ...past]
    .filter((activity) => activity.hostId === me?.id)
    .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))
    .filter((activity, at, all) => all.findIndex((other) => isSamePlace(activity, other)) === at)
    .slice(0, RECENT_PLACES);
}
