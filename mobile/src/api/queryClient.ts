// The cache of server data, and what every query and mutation does when it fails.
import { DAY_MS } from '@nearby/core';
import { MutationCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { toast } from '@/device/toast';
import { ApiError, isRetryable } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist` keeps the answer on the device, for cold starts and for offline use. */
    queryMeta: { persist?: boolean };
    /** `inlineErrors` is for forms that show refusals themselves. The retry toast stays. */
    mutationMeta: { inlineErrors?: boolean };
  }
}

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
  mutationCache: new MutationCache({
    onError(error, variables, _result, mutation) {
      if (isRetryable(error)) {
        // A failed retry comes back to this handler.
        toast.retry(error.message, () => void mutation.execute(variables).catch(() => undefined));
      } else if (!mutation.meta?.inlineErrors) {
        const signedOut = error instanceof ApiError && error.status === 401;
        if (!signedOut) toast.error(error.message);
      }
    },
  }),
});

/** Drops a read that is under way, since it may have begun before the change. */
export async function readAgain({ queryKey }: { queryKey: QueryKey }) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
