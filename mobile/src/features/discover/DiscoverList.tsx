// The results as an endless list of cards.
import type { Activity } from '@nearby/core';
import { FlashList } from '@shopify/flash-list';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useScreenRefresh } from '@/api/useScreenRefresh';
import { QueryState, Spinner } from '@/components';
import { ActivityCard, ActivityCardSkeleton } from '@/features/activity/ActivityCard';
import { colors, space } from '@/theme';
import { NothingFound } from './NothingFound';
import { DISCOVER_KEY, type Discover } from './useDiscover';

const renderCard = ({ item }: { item: Activity }) => (
  <View style={styles.card}>
    <ActivityCard activity={item} />
  </View>
);

export function DiscoverList({ discover }: { discover: Discover }) {
  const refresh = useScreenRefresh(DISCOVER_KEY);
  const loading = (
    <View style={[styles.content, styles.skeletons]}>
      <ActivityCardSkeleton />
      <ActivityCardSkeleton />
    </View>
  );
  return (
    <QueryState query={discover.list} loading={loading}>
      {(activities) => (
        <FlashList
          data={activities}
          keyExtractor={({ id }) => id}
          renderItem={renderCard}
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={<NothingFound discover={discover} />}
          ListFooterComponent={discover.list.isFetchingNextPage ? <Spinner /> : null}
          onEndReached={discover.loadMore}
          onEndReachedThreshold={2}
          refreshControl={<RefreshControl tintColor={colors.crimson} {...refresh} />}
          contentContainerStyle={styles.content}
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.gutter },
  skeletons: { gap: space.lg },
  card: { paddingBottom: space.lg },
});
