// Keeps one account's queries on the device, so screens paint before any reply.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import { config } from '@/config';
import { accountKey } from '@/store/accountStorage';
import { CACHE_LIFETIME_MS, queryClient } from './queryClient';

/** Data whose refetch failed is saved without the failure, and is refreshed when it is next shown. */
function serialize(client: PersistedClient) {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

const THROTTLE_MS = 500;

let stopSaving: (() => void) | undefined;

/** A throttled save can fall due after sign-out, and would leave the account's id behind. */
const storage = {
  getItem: (key: string) => AsyncStorage.getItem(key),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
  setItem: (key: string, value: string) => stopSaving && AsyncStorage.setItem(key, value),
};

const persister = createAsyncStoragePersister({
  storage,
  key: accountKey('queries'),
  throttleTime: THROTTLE_MS,
  serialize,
});

export async function openSavedQueries(accountId: string) {
  stopSaving?.();
  const [stop, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: CACHE_LIFETIME_MS,
    buster: `${accountId}/${config.version}`,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
    },
  });
  stopSaving = stop;
  // The library discards a damaged cache, and the screens load afresh.
  await restored.catch(() => undefined);
}

export function closeSavedQueries() {
  // Cleared first, so that a throttled save that is still due holds nothing for the next account.
  queryClient.clear();
  stopSaving?.();
  stopSaving = undefined;
}

/** Outlasts the save that is due, for a background task that the system may stop once it returns. */
export const queriesSaved = () => new Promise((resolve) => setTimeout(resolve, 2 * THROTTLE_MS));
