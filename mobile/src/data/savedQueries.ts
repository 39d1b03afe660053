// Keeps one account's queries on the device, so screens paint before any reply.
import { SAVED_ANSWERS } from '@nearby/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { partialMatchKey, type QueryKey } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import { CACHE_LIFETIME_MS, queryClient } from '@/api/queryClient';
import { accountKey, onSignOut } from '@/store/accountStorage';
import { activityKeys } from './activityKeys';
import { BLOCKED_KEY } from './blocks';
import { inboxQuery } from './inbox';
import { THREADS_KEY } from './messages';
import { metaQuery } from './meta';
import { PEOPLE_KEY } from './people';
import { REVIEWS_KEY } from './reviews';

/** Which queries are kept, and what each must look like to be shown again. */
const KEPT = [
  [metaQuery.queryKey, SAVED_ANSWERS.meta],
  [activityKeys.savedLists, SAVED_ANSWERS.search],
  [activityKeys.upcoming, SAVED_ANSWERS.upcoming],
  [activityKeys.past, SAVED_ANSWERS.past],
  [activityKeys.toReview, SAVED_ANSWERS.toReview],
  [inboxQuery.queryKey, SAVED_ANSWERS.inbox],
  [THREADS_KEY, SAVED_ANSWERS.thread],
  [PEOPLE_KEY, SAVED_ANSWERS.profile],
  [REVIEWS_KEY, SAVED_ANSWERS.reviewSheet],
  [BLOCKED_KEY, SAVED_ANSWERS.blocks],
] as const;

/** The release that began this format. */
const FORMAT = '0.1.0';

const schemaOf = (queryKey: QueryKey) => KEPT.find(([key]) => partialMatchKey(queryKey, key))?.[1];

/** An earlier release may have saved it. What does not fit today's contract is loaded afresh. */
function deserialize(text: string): PersistedClient {
  const client: PersistedClient = JSON.parse(text);
  const queries = client.clientState.queries.flatMap((query) => {
    const { data } = schemaOf(query.queryKey)?.safeParse(query.state.data) ?? {};
    return data === undefined ? [] : { ...query, state: { ...query.state, data } };
  });
  return { ...client, clientState: { queries, mutations: [] } };
}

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
  deserialize,
});

export async function openSavedQueries(accountId: string) {
  stopSaving?.();
  const [stop, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: CACHE_LIFETIME_MS,
    buster: `${accountId}/${FORMAT}`,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ queryKey, state }) =>
        schemaOf(queryKey) !== undefined && state.data !== undefined,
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

onSignOut(closeSavedQueries);

/** Outlasts the save that is due, for a background task that the system may stop once it returns. */
export const queriesSaved = () => new Promise((resolve) => setTimeout(resolve, 2 * THROTTLE_MS));
