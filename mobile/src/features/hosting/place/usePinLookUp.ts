// Asks the server for the address and time zone of a pin that has none yet.
import { HOUR_MS, pinLookedUp, type DraftPlace, type Place } from '@nearby/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '@/api/client';
import type { DraftUpdate } from '../useHostingForm';

export function usePinLookUp({ point, timezone }: DraftPlace, update: DraftUpdate) {
  const asked = timezone ? null : point;
  const { data, error, isFetching, isPaused, refetch } = useQuery({
    queryKey: ['places', 'reverse', asked],
    queryFn: ({ signal }) => api.get<Place>('/places/reverse', { params: asked, signal }),
    enabled: asked !== null,
    staleTime: HOUR_MS,
    gcTime: HOUR_MS,
  });

  useEffect(() => {
    if (asked && data) update((draft) => pinLookedUp(draft, asked, data));
  }, [asked, data, update]);

  const failure = isFetching ? undefined : error?.message;
  return {
    busy: asked !== null && !failure && !isPaused,
    failure,
    retry: () => void refetch(),
  };
}
