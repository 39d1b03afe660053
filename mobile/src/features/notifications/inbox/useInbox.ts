// The Inbox tab's data and actions.
import { useInfiniteQuery } from '@tanstack/react-query';
import { useOnline } from '@/api/connection';
import { useScreenRefresh } from '@/api/useScreenRefresh';
import { inboxQuery, useMarkRead, useUnreadCount } from '@/features/inbox/inboxQuery';
import { useOpenEntry } from './useOpenEntry';

export function useInbox() {
  const inbox = useInfiniteQuery(inboxQuery);
  const { data, error, isFetching, refetch } = inbox;
  const unread = useUnreadCount();
  const online = useOnline();
  const markRead = useMarkRead();

  return {
    query: { data: data?.pages.flatMap((page) => page.items), error, isFetching, refetch },
    unread,
    refresh: useScreenRefresh(inboxQuery.queryKey),
    open: useOpenEntry(),
    markAllRead: unread > 0 && online ? () => markRead({}) : undefined,
    loadingMore: inbox.isFetchingNextPage,
    moreFailed: inbox.isFetchNextPageError,
    refreshFailed: online && inbox.isRefetchError && !isFetching,
    async loadMore() {
      if (!inbox.hasNextPage) return;
      // While the list is being refreshed, the first call only waits for that.
      if (inbox.isRefetching) await inbox.fetchNextPage({ cancelRefetch: false });
      await inbox.fetchNextPage({ cancelRefetch: false });
    },
  };
}
