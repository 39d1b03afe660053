// The server's places index.
import { HOUR_MS, type Bounds, type CallQuery, type Point } from '@nearby/core';
import { queryOptions, skipToken } from '@tanstack/react-query';
import { read } from '@/api/client';

const FOR_AN_HOUR = { staleTime: HOUR_MS, gcTime: HOUR_MS };

export const placesQuery = (query: CallQuery<'GET /places'>) =>
  queryOptions({
    queryKey: ['places', 'search', query],
    queryFn: async ({ signal }) =>
      query.q ? (await read('GET /places', { query, signal })).items : [],
    ...FOR_AN_HOUR,
  });

/** Without a point, nothing is asked. */
export const placeAtQuery = (point: Point | null | undefined) =>
  queryOptions({
    queryKey: ['places', 'reverse', point?.lat, point?.lon],
    queryFn: point
      ? ({ signal }) =>
          read('GET /places/reverse', { query: { lat: point.lat, lon: point.lon }, signal })
      : skipToken,
    ...FOR_AN_HOUR,
  });

export const readTowns = (query: Bounds, signal: AbortSignal) =>
  read('GET /places/towns', { query, signal });
