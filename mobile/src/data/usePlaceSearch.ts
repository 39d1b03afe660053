// Searches the server's places index as one types.
import { cleanLine, type Point } from '@nearby/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { placesQuery } from './places';
import { useSettled } from './useSettled';

const RESULTS = 6;

interface Options {
  /** Ranks nearer places first, and gives each result its distance. */
  near?: Point | null;
  kind?: 'town';
}

export function usePlaceSearch(typed: string, { near, kind }: Options = {}) {
  const text = cleanLine(typed);
  const q = useSettled(text);
  const query = useQuery({
    ...placesQuery({ q, kind, lat: near?.lat, lon: near?.lon, limit: RESULTS }),
    placeholderData: keepPreviousData,
    // Offline it fails with a message instead of spinning, and runs again on reconnection.
    networkMode: 'always',
    refetchOnReconnect: true,
  });

  const searching = Boolean(text) && (q !== text || query.isFetching);
  const answered = Boolean(text) && !searching;
  return {
    /** The earlier results stay until the next ones come. */
    places: (text && query.data) || [],
    searching,
    nothingFound: answered && query.data?.length === 0,
    error: answered ? query.error?.message : undefined,
    retry: () => void query.refetch(),
  };
}
