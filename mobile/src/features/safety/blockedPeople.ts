// The people whom the person has blocked, the latest first.
import { LIMITS, type Page, type BlockedPerson } from '@nearby/core';
import { infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';
import { api } from '@/api/client';
import { queryClient } from '@/api/queryClient';

const blockedQuery = infiniteQueryOptions({
  queryKey: ['blocks'],
  queryFn: ({ pageParam: cursor, signal }) =>
    api.get<Page<BlockedPerson>>('/blocks', { params: { cursor, limit: LIMITS.page.max }, signal }),
  initialPageParam: null as string | null,
  getNextPageParam: (page) => page.nextCursor,
  select: ({ pages }) => pages.flatMap((page) => page.items),
  meta: { persist: true },
});

export const BLOCKED_KEY = blockedQuery.queryKey;

export const useBlockedPeople = () => useInfiniteQuery(blockedQuery);

/** The person, if they are among the blocks that have loaded. */
export const useBlocked = (userId: string) =>
  useBlockedPeople().data?.find(({ id }) => id === userId);

export function listAsBlocked(person: BlockedPerson, blocked: boolean) {
  // A read that began earlier must not land on top of it.
  void queryClient.cancelQueries({ queryKey: BLOCKED_KEY });
  queryClient.setQueryData(
    BLOCKED_KEY,
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page, index) => {
          const others = page.items.filter(({ id }) => id !== person.id);
          return { ...page, items: blocked && index === 0 ? [person, ...others] : others };
        }),
      },
  );
  void queryClient.invalidateQueries({ queryKey: BLOCKED_KEY });
}
