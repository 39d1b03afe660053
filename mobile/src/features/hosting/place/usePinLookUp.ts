// Asks the server for the address and time zone of a pin that has none yet.
import { pinLookedUp, type DraftPlace } from '@nearby/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { placeAtQuery } from '@/data/places';
import type { DraftUpdate } from '../useHostingForm';

export function usePinLookUp({ point, timezone }: DraftPlace, update: DraftUpdate) {
  const asked = timezone ? null : point;
  const { data, error, isFetching, isPaused, refetch } = useQuery(placeAtQuery(asked));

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
