// The Inbox tab's data and actions.
import { useOnline } from '@/api/connection';
import { useScreenRefresh } from '@/api/useScreenRefresh';
import { useWrite } from '@/api/useWrite';
import { inboxQuery, markAllRead, useInboxEntries } from '@/data/inbox';
import { useOpenEntry } from './useOpenEntry';

export function useInbox() {
  const { query: inbox, entries, unread } = useInboxEntries();
  const { error, isFetching, refetch } = inbox;
  const online = useOnline();
  const marking = useWrite(markAllRead);

  return {
    query: { data: entries, error, isFetching, refetch },
    unread,
    refresh: useScreenRefresh(inboxQuery.queryKey),
    open: useOpenEntry(),
    markAllRead: unread > 0 && online ? () => marking.run(null) : undefined,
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
