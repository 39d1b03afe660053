// The two lists of My activities. An activity moves to Past at its end, offline too.
import { hasEnded, type Activity } from '@nearby/core';
import { createContext, use } from 'react';
import { usePastActivities, useUpcomingActivities } from '@/data/myActivities';
import { useReader } from '@/device/clock';
import { useMe } from '@/store/session';

export const HostingFilter = createContext(false);

function useFilter() {
  const hosting = use(HostingFilter);
  const myId = useMe()?.id;
  return { hosting, passes: (activity: Activity) => !hosting || activity.hostId === myId };
}

export function useUpcomingList() {
  const { hosting, passes } = useFilter();
  const { now } = useReader();
  const { data, error, isFetching, refetch } = useUpcomingActivities();
  // Loaded with this list, so that it too is there offline.
  usePastActivities({ hosting: false });
  const shown = data?.filter((activity) => passes(activity) && !hasEnded(activity, now));

  return { hosting, query: { data: shown, error, isFetching, refetch } };
}

export function usePastList() {
  const { hosting, passes } = useFilter();
  const { now } = useReader();
  const past = usePastActivities({ hosting });
  const all = usePastActivities({ hosting: false });
  const upcoming = useUpcomingActivities().data ?? [];

  // Until the server has filtered, the pages at hand answer, unless they might wrongly say "none".
  const atHand = all.data?.filter(passes);
  const loaded = past.data ?? (atHand?.length || !all.hasNextPage ? atHand : undefined);
  const justEnded = upcoming
    .filter((activity) => passes(activity) && hasEnded(activity, now))
    .filter(({ id, viewer }) => viewer.state === 'joined' && !loaded?.some((old) => old.id === id))
    .reverse();
  const { error, isFetching, refetch } = past;

  return {
    hosting,
    query: { data: loaded && [...justEnded, ...loaded], error, isFetching, refetch },
    loadingMore: past.isFetchingNextPage,
    moreFailed: past.isFetchNextPageError,
    loadMore: () => void (past.hasNextPage && past.fetchNextPage({ cancelRefetch: false })),
  };
}
