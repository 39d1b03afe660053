// The inbox in the query cache. The list, the badge and the notifications all read this one copy.
import type { InboxPage } from '@nearby/core';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
} from '@tanstack/react-query';
import { api } from '@/api/client';
import { queryClient, readAgain } from '@/api/queryClient';
import { useSession } from '@/store/session';

export const INBOX_PAGE_SIZE = 50;

export const inboxQuery = infiniteQueryOptions({
  queryKey: ['inbox'],
  initialPageParam: null as string | null,
  queryFn: ({ pageParam: cursor, signal }) =>
    api.get<InboxPage>('/notifications', { params: { cursor, limit: INBOX_PAGE_SIZE }, signal }),
  getNextPageParam: (page) => page.nextCursor,
  meta: { persist: true },
});

const { queryKey } = inboxQuery;

/** Every page that was ever scrolled to would otherwise be read again at each refresh. */
export function forgetOlderPages() {
  queryClient.setQueryData(queryKey, (inbox) =>
    inbox && inbox.pages.length > 1
      ? { pages: inbox.pages.slice(0, 1), pageParams: [null] }
      : undefined,
  );
}

const unreadIn = ({ pages }: InfiniteData<InboxPage>) => pages[0]?.unreadCount;

export const useUnreadCount = () => useInfiniteQuery({ ...inboxQuery, select: unreadIn }).data ?? 0;

function withRead(inbox: InfiniteData<InboxPage>, id?: string) {
  const wasUnread = inbox.pages.some(({ items }) => items.some((e) => e.id === id && !e.read));
  const pages = inbox.pages.map((page) => ({
    ...page,
    unreadCount: id ? page.unreadCount - Number(wasUnread) : 0,
    items: page.items.map((entry) => (!id || entry.id === id ? { ...entry, read: true } : entry)),
  }));
  return { ...inbox, pages };
}

/** Marks one entry, or without an id all of them. It shows at once, and is undone if it fails. */
export const useMarkRead = () =>
  useMutation({
    mutationFn: ({ id }: { id?: string }) => api.post('/notifications/read', { ids: id && [id] }),
    async onMutate({ id }) {
      await queryClient.cancelQueries({ queryKey });
      const before = queryClient.getQueryData<InfiniteData<InboxPage>>(queryKey);
      if (before) queryClient.setQueryData(queryKey, withRead(before, id));
      return { before, token: useSession.getState().token };
    },
    onError(_error, _which, saved) {
      // After a sign-out, the cache is empty or someone else's.
      if (saved?.token === useSession.getState().token) {
        queryClient.setQueryData(queryKey, saved.before);
      }
    },
    onSettled: () => void readAgain(inboxQuery),
  }).mutate;
