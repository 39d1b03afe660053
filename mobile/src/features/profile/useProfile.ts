// A person's profile: painted from whatever the app already knows of them, then refreshed.
import type { OwnUser, PublicUser } from '@nearby/core';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { api } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { useScreenRefresh } from '@/api/useScreenRefresh';
import { activityKeys } from '@/features/activity/activityKeys';
import { useMe } from '@/store/session';

const profileQuery = (userId: string) =>
  queryOptions({
    queryKey: ['users', userId],
    queryFn: () => api.get<PublicUser>(`/users/${encodeURIComponent(userId)}`),
    meta: { persist: true },
  });

/** Updates the profiles that have been opened before. */
export function storeProfiles(people: PublicUser[]) {
  for (const person of people) {
    queryClient.setQueryData(profileQuery(person.id).queryKey, (known) => known && person);
  }
}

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

/** An edit shows at once, whatever the cached totals came with. */
function ownProfile(me: OwnUser, fetched: PublicUser | undefined): PublicUser {
  const { displayName, photoUrl, ageGroup, languages } = me;
  return { ...(fetched ?? me), displayName: displayName ?? '', photoUrl, ageGroup, languages };
}

export function useProfile(userId: string) {
  const me = useMe();
  const own = me?.id === userId;
  const options = profileQuery(userId);
  const { data, error, isFetching, refetch } = useQuery({
    ...options,
    placeholderData: () =>
      own
        ? undefined
        : findPerson(queryClient.getQueriesData({ queryKey: activityKeys.all }), userId),
  });

  return {
    own,
    query: { data: own ? ownProfile(me, data) : data, error, isFetching, refetch },
    refresh: useScreenRefresh(options.queryKey),
  };
}
