// A person's profile: painted from whatever the app already knows of them, then refreshed.
import type { OwnUser, PublicUser } from '@nearby/core';
import { queryOptions, useQuery, type QueryKey } from '@tanstack/react-query';
import { api } from '@/api/client';
import { ApiError } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import { useScreenRefresh } from '@/api/useScreenRefresh';
import { activityKeys } from '@/features/activity/activityKeys';
import { useMe } from '@/store/session';

/** Null for a profile that is gone or hidden, so that it replaces the saved copy. */
async function fetchProfile(userId: string) {
  try {
    return await api.get<PublicUser>(`/users/${encodeURIComponent(userId)}`);
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return null;
    throw error;
  }
}

const profileQuery = (userId: string) =>
  queryOptions({
    queryKey: ['users', userId],
    queryFn: () => fetchProfile(userId),
    meta: { persist: true },
  });

/** Updates the profiles that have been opened before. */
export function storeProfiles(people: PublicUser[]) {
  for (const person of people) {
    queryClient.setQueryData(profileQuery(person.id).queryKey, (known) => known && person);
  }
}

export function hideProfile(userId: string) {
  const { queryKey } = profileQuery(userId);
  // A read that began earlier must not land on top of it.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, null);
}

export const reloadProfile = (userId: string) =>
  void queryClient.resetQueries({ queryKey: profileQuery(userId).queryKey });

/** Hosts and participants sit at various depths of the cached lists and details. */
function findPerson(data: unknown, userId: string): PublicUser | undefined {
  if (typeof data !== 'object' || data === null) return undefined;
  if ('trustScore' in data && 'id' in data) {
    return data.id === userId ? (data as PublicUser) : undefined;
  }
  for (const part of Object.values(data)) {
    const found = findPerson(part, userId);
    if (found) return found;
  }
  return undefined;
}

const findIn = (queryKey: QueryKey, userId: string) =>
  findPerson(queryClient.getQueriesData({ queryKey }), userId);

/** An edit shows at once, whatever the cached totals came with. */
function ownProfile(me: OwnUser, fetched?: PublicUser | null): PublicUser {
  const { displayName, photoUrl, ageGroup, languages } = me;
  return { ...(fetched ?? me), displayName: displayName ?? '', photoUrl, ageGroup, languages };
}

export function useProfile(userId: string) {
  const me = useMe();
  const own = me?.id === userId;
  const options = profileQuery(userId);
  const { data, error, isFetching, refetch } = useQuery({
    ...options,
    placeholderData: () => (own ? undefined : findIn(activityKeys.all, userId)),
  });

  return {
    userId,
    own,
    met:
      data === null ? (findIn(activityKeys.all, userId) ?? findIn(['reviews'], userId)) : undefined,
    query: { data: own ? ownProfile(me, data) : data, error, isFetching, refetch },
    refresh: useScreenRefresh(options.queryKey),
  };
}
