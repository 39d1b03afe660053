// The Inbox tab's data and actions.
import { foldInbox, type InboxRow } from '@nearby/core';
import { useOnline } from '@/api/connection';
import { loadNextPage } from '@/api/paging';
import { useScreenRefresh } from '@/api/useScreenRefresh';
import { useWrite } from '@/api/useWrite';
import { inboxQuery, markAllRead, noteAsRead, useInboxEntries } from '@/data/inbox';
import { useOpenEntry } from './useOpenEntry';

export function useInbox() {
  const { query: inbox, entries, unread } = useInboxEntries();
  const { error, isFetching, refetch } = inbox;
  const online = useOnline();
  const openEntry = useOpenEntry();
  const marking = useWrite(markAllRead);

  return {
    query: { data: entries && foldInbox(entries), error, isFetching, refetch },
    unread,
    refresh: useScreenRefresh(inboxQuery.queryKey),
    open(row: InboxRow) {
      noteAsRead(...row.unreadIds);
      openEntry(row);
    },
    markAllRead: unread > 0 && online ? () => marking.run(null) : undefined,
    loadingMore: inbox.isFetchingNextPage,
    moreFailed: inbox.isFetchNextPageError,
    refreshFailed: online && inbox.isRefetchError && !isFetching,
    loadMore: () => loadNextPage(inbox),
  };
}
