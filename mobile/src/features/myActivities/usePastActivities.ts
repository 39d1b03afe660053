// The activities that the person took part in and that have ended, latest first, a page at a time.
import type { Activity, Page } from '@nearby/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from '@/api/client';
import { MY_ACTIVITIES_KEY } from './useUpcomingActivities';

export const usePastActivities = ({ hosting }: { hosting: boolean }) =>
  useInfiniteQuery({
    queryKey: [...MY_ACTIVITIES_KEY, 'past', { hosting }],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get<Page<Activity>>('/me/activities', {
        params: { when: 'past', hosting, cursor },
        signal,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    meta: { persist: true },
  });
