// The number on the Inbox tab.
import type { InboxPage } from '@nearby/core';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { useSocketEvent } from '@/api/socket';

export function useUnreadCount() {
  const refresh = () => void queryClient.invalidateQueries({ queryKey: ['inbox'] });
  useSocketEvent('notification.created', refresh);
  useSocketEvent('connect', refresh);
  const { data } = useQuery({
    queryKey: ['inbox', 'unread'],
    queryFn: () => api.get<InboxPage>('/notifications', { params: { limit: 1 } }),
  });
  return data?.unreadCount ?? 0;
}
