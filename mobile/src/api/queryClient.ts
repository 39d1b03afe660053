// The cache of server data.
import { DAY_MS } from '@nearby/core';
import { QueryClient, type InferDataFromTag, type QueryKey } from '@tanstack/react-query';
import { isRetryable } from './errors';

export const CACHE_LIFETIME_MS = 14 * DAY_MS;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 15_000,
      gcTime: CACHE_LIFETIME_MS,
      retry: (failures, error) => failures < 1 && isRetryable(error),
    },
    // A write fails at once when offline: queued, it could join something long after the tap.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** For `fetchQuery`: asks the server now, and fails instead of waiting for a connection. */
export const AT_ONCE = { staleTime: 0, networkMode: 'always', retry: false } as const;

/** What the cache holds for a query, given its options or the function that makes them. */
export type DataOf<Query> = Query extends (...input: never[]) => infer Options
  ? DataOf<Options>
  : Query extends { queryKey: infer Key extends QueryKey }
    ? InferDataFromTag<never, Key>
    : never;

/** The loaded queries under a key, all of which hold `Data`. */
export const cachedUnder = <Data>(key: QueryKey) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: key, predicate: ({ state }) => state.data !== undefined })
    .map(({ queryKey, state }) => ({ ...state, queryKey, data: state.data as Data }));

/** Drops a read that is under way, since it may have begun before the change. */
export async function readAgain({ queryKey }: { queryKey: QueryKey }) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
