// Public profiles.
import type { PublicProfile, PublicUser } from '@nearby/core';
import { queryOptions } from '@tanstack/react-query';
import { read } from '@/api/client';
import { unlessGone } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import { cachedDetails } from './activities';
import { listedActivities } from './cachedLists';

export const PEOPLE_KEY = ['users'];

/** An activity's copy of a person lacks where the viewer has met them. */
export type KnownProfile = PublicUser & Partial<PublicProfile>;

/** Null for a profile that is gone or hidden, so that it replaces the saved copy. */
export const profileQuery = (id: string) =>
  queryOptions({
    queryKey: [...PEOPLE_KEY, id],
    queryFn: () => unlessGone(read('GET /users/:id', { params: { id } })),
  });

/** The hosts and guests of the activities at hand. */
export const peopleInActivities = (): PublicUser[] => [
  ...cachedDetails().flatMap(({ host, participants }) => [host, ...participants]),
  ...listedActivities().map(({ host }) => host),
];

/** Updates the profiles that have been opened before. */
export function storeProfiles(people: PublicUser[]) {
  for (const person of people) {
    queryClient.setQueryData(
      profileQuery(person.id).queryKey,
      (known) => known && { ...known, ...person },
    );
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
