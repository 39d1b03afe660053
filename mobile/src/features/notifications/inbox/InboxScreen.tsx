// The Inbox tab: what has happened to the person's activities, newest first.
import type { InboxRow } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  Header,
  IconButton,
  List,
  Notice,
  OfflineBanner,
  QueryState,
  Screen,
  Skeleton,
  Spinner,
} from '@/components';
import { radii, space } from '@/theme';
import { PermissionNotice } from '../PermissionNotice';
import { InboxEntry } from './InboxEntry';
import type { useInbox } from './useInbox';

type Inbox = ReturnType<typeof useInbox>;

const Loading = () => (
  <View accessible role="progressbar" aria-label="Loading" style={styles.loading}>
    {[1, 2, 3].map((row) => (
      <Skeleton key={row} height={84} radius={radii.control} />
    ))}
  </View>
);

function Empty() {
  const navigation = useNavigation();
  return (
    <View style={styles.empty}>
      <EmptyState
        icon="notifications"
        title="Nothing new"
        message="When one of your activities changes or someone joins it, you hear of it here."
        action={{
          label: 'Find an activity',
          onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
        }}
      />
    </View>
  );
}

const Failure = ({ message, retry }: { message: string; retry: () => unknown }) => (
  <Notice
    tone="danger"
    message={message}
    action={{ label: 'Try again', onPress: () => void retry() }}
    style={styles.notice}
  />
);

function Entries({ entries, inbox }: { entries: InboxRow[]; inbox: Inbox }) {
  return (
    <List
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <InboxEntry entry={item} onPress={() => inbox.open(item)} />}
      ListHeaderComponent={
        <>
          <OfflineBanner style={styles.notice} />
          {inbox.refreshFailed && (
            <Failure message="The latest news did not load." retry={inbox.query.refetch} />
          )}
          <PermissionNotice style={styles.notice} />
        </>
      }
      ListFooterComponent={
        <>
          {inbox.loadingMore && <Spinner />}
          {inbox.moreFailed && !inbox.loadingMore && (
            <Failure message="Older entries did not load." retry={inbox.loadMore} />
          )}
        </>
      }
      ListEmptyComponent={Empty}
      onEndReached={() => void inbox.loadMore()}
      {...inbox.refresh}
      contentContainerStyle={styles.content}
    />
  );
}

export function InboxScreen(inbox: Inbox) {
  const { query, unread, markAllRead } = inbox;
  const markAll = markAllRead && (
    <IconButton icon="checkmark-done" label="Mark all as read" onPress={markAllRead} />
  );
  const subtitle = unread > 0 ? `${unread} unread` : undefined;

  return (
    <Screen scroll={false} header={<Header title="Inbox" subtitle={subtitle} actions={markAll} />}>
      <QueryState query={query} loading={<Loading />}>
        {(entries) => <Entries entries={entries} inbox={inbox} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.xl },
  notice: { marginTop: space.md },
  loading: { padding: space.gutter, gap: space.md },
  empty: { paddingTop: space.xl * 2 },
});
