// The inbox. The list, the badge and the notifications all read this one copy.
import { LIMITS, type CallAnswer, type InboxPage, type Notification } from '@nearby/core';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { read } from '@/api/client';
import { byCursor, itemsOf, withItems } from '@/api/paging';
import { queryClient, readAgain } from '@/api/queryClient';
import { useUnderWay } from '@/api/useWrite';
import { defineWrite, perform } from '@/api/write';
import { createAccountStore } from '@/store/accountStorage';

export const INBOX_PAGE_SIZE = 50;

const readPage = (cursor?: string, signal?: AbortSignal) =>
  read('GET /notifications', { query: { cursor, limit: INBOX_PAGE_SIZE }, signal });

export const inboxQuery = infiniteQueryOptions({
  queryKey: ['inbox'],
  queryFn: ({ pageParam, signal }) => readPage(pageParam ?? undefined, signal),
  ...byCursor,
});

const { queryKey } = inboxQuery;

/** Without `ids`, everything is read. */
function withRead(inbox: InfiniteData<InboxPage>, ids?: string[]) {
  const isMarked = (entry: Notification) => !entry.read && (!ids || ids.includes(entry.id));
  const unreadCount = ids
    ? (inbox.pages[0]?.unreadCount ?? 0) - itemsOf(inbox).filter(isMarked).length
    : 0;
  const pages = inbox.pages.map((page) => ({
    ...page,
    unreadCount,
    unreadThreads: page.unreadThreads.filter(({ id }) => ids && !ids.includes(id)),
  }));
  return withItems({ ...inbox, pages }, (entries) =>
    entries.map((entry) => (isMarked(entry) ? { ...entry, read: true } : entry)),
  );
}

function storeRead(ids?: string[]) {
  void readAgain(inboxQuery);
  queryClient.setQueryData(queryKey, (inbox) => inbox && withRead(inbox, ids));
}

/** Entries that were read on this device, until the server has heard of it. */
const useReadHere = createAccountStore('readEntries', () => ({ ids: [] as string[] }));

export const noteAsRead = (...read: string[]) =>
  void useReadHere.setState(({ ids }) => ({ ids: [...new Set([...ids, ...read])] }));

type Unread = CallAnswer<'POST /notifications/read'>;

export const markRead = defineWrite<string[], Unread>({
  name: 'markRead',
  send: (ids, call) => call('POST /notifications/read', { body: { ids } }),
  findOut: 'resend',
  store(_, sent) {
    storeRead(sent);
    useReadHere.setState(({ ids }) => ({ ids: ids.filter((id) => !sent.includes(id)) }));
  },
});

export const markAllRead = defineWrite<null, Unread>({
  name: 'markAllRead',
  send: (_, call) => call('POST /notifications/read', { body: {} }),
  findOut: () => readPage().then((page) => page.unreadCount === 0 && page),
  store: () => storeRead(),
  reload: () => readAgain(inboxQuery),
});

/** Mounted once. As a query, it waits for a connection and is tried again after a failure. */
export function useReadReceipts() {
  const ids = useReadHere().ids.slice(0, LIMITS.page.max);
  useQuery({
    queryKey: ['readReceipts', ids],
    queryFn: () => perform(markRead, ids),
    enabled: ids.length > 0,
    staleTime: 0,
    gcTime: 0,
  });
}

/** What the person has read shows at once, offline too. */
export function useInboxEntries() {
  const query = useInfiniteQuery(inboxQuery);
  const { ids } = useReadHere();
  const isMarkingAll = useUnderWay(markAllRead).length > 0;
  const inbox = query.data && withRead(query.data, isMarkingAll ? undefined : ids);
  const { unreadCount: unread = 0, unreadThreads = [] } = inbox?.pages[0] ?? {};
  return { query, entries: inbox && itemsOf(inbox), unread, unreadThreads };
}

export const useUnreadCount = () => useInboxEntries().unread;

/** An activity's messages are unread for as long as their inbox entry is. Gives that entry's id. */
export const useUnreadEntryOf = (activityId: string) =>
  useInboxEntries().unreadThreads.find((entry) => entry.activityId === activityId)?.id;
