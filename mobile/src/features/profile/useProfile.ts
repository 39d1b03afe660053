// A person's profile: painted from whatever the app already knows of them, then refreshed.
import type { OwnUser, PublicUser } from '@nearby/core';
import { useQuery } from '@tanstack/react-query';
import { useScreenRefresh } from '@/api/useScreenRefresh';
import { peopleInActivities, profileQuery } from '@/data/people';
import { peopleOnSheets } from '@/data/reviews';
import { useMe } from '@/store/session';

/** An edit shows at once, whatever the cached totals came with. */
function ownProfile(me: OwnUser, fetched?: PublicUser | null): PublicUser {
  const { displayName, photoUrl, ageGroup, languages } = me;
  return { ...(fetched ?? me), displayName: displayName ?? '', photoUrl, ageGroup, languages };
}

export function useProfile(userId: string) {
  const me = useMe();
  const own = me?.id === userId;
  const among = (people: PublicUser[]) => people.find(({ id }) => id === userId);
  const options = profileQuery(userId);
  const { data, error, isPending, isFetching, refetch } = useQuery(options);
  const known = isPending ? among(peopleInActivities()) : data;

  return {
    userId,
    own,
    met: data === null ? among([...peopleInActivities(), ...peopleOnSheets()]) : undefined,
    query: { data: own ? ownProfile(me, data) : known, error, isFetching, refetch },
    refresh: useScreenRefresh(options.queryKey),
  };
}
