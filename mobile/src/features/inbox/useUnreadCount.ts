// The number on the Inbox tab.
import type { InboxPage } from '@nearby/core';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/api/client';

export function useUnreadCount() {
  const { data } = useQuery({
    queryKey: ['inbox', 'unread'],
    queryFn: () => api.get<InboxPage>('/notifications', { params: { limit: 1 } }),
  });
  return data?.unreadCount ?? 0;
}
