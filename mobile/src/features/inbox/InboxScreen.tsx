// The Inbox tab: what has happened to the person's activities, newest first.
import type { InboxPage, Notification } from '@nearby/core';
import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { api } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { useScreenRefresh } from '@/api/useScreenRefresh';
import { EmptyState, Header, IconButton, QueryState, Row, Screen, Tag } from '@/components';
import { space } from '@/theme';

export function InboxScreen() {
  const refresh = useScreenRefresh(['inbox']);
  const inbox = useInfiniteQuery({
    queryKey: ['inbox', 'entries'],
    initialPageParam: null as string | null,
    queryFn: ({ pageParam: cursor }) =>
      api.get<InboxPage>('/notifications', { params: { cursor } }),
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
  const markRead = useMutation({
    mutationFn: (which: { ids?: string[] }) => api.post('/notifications/read', which),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['inbox'] }),
  });
  function open({ id, read, activityId }: Notification) {
    if (!read) markRead.mutate({ ids: [id] });
    router.push(`/activity/${activityId}`);
  }
  const markAll = (
    <IconButton
      icon="checkmark-done"
      label="Mark all as read"
      onPress={() => markRead.mutate({})}
    />
  );

  return (
    <Screen scroll={false} header={<Header title="Inbox" actions={markAll} />}>
      <QueryState query={inbox}>
        {(entries) => (
          <FlashList
            {...refresh}
            data={entries}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => (
              <Row
                icon="notifications"
                style={{ paddingVertical: space.sm }}
                title={item.activityTitle}
                subtitle={item.message}
                trailing={item.read ? undefined : <Tag label="New" />}
                onPress={() => open(item)}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="notifications"
                title="No news"
                message="Changes to your activities appear here."
              />
            }
            onEndReached={() => void (inbox.hasNextPage && inbox.fetchNextPage())}
            contentContainerStyle={{ padding: space.gutter }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
