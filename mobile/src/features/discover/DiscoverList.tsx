// The results as an endless list of cards, with what explains them above and below.
import type { Activity } from '@nearby/core';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/api/connection';
import { useScreenRefresh } from '@/api/useScreenRefresh';
import { List, Notice, QueryState, Spinner } from '@/components';
import { ActivityCard, ActivityCardSkeleton } from '@/components/activity/ActivityCard';
import { activityKeys } from '@/data/activityKeys';
import { space } from '@/theme';
import { ActiveFilters } from './ActiveFilters';
import { LocationCard } from './LocationCard';
import { ListEnd, NothingFound } from './NothingFound';
import type { Discover } from './useDiscover';

const renderCard = ({ item }: { item: Activity }) => (
  <View style={styles.item}>
    <ActivityCard activity={item} />
  </View>
);

interface Props {
  discover: Discover;
  onChooseTown: () => void;
}

export function DiscoverList({ discover, onChooseTown }: Props) {
  const { search, results, activities, loadMore } = discover;
  const { refreshing, onRefresh } = useScreenRefresh(activityKeys.discover);
  const online = useOnline();
  const failed = online && results.isError && !results.isFetching;

  function pull() {
    search.device.locateAgain();
    void onRefresh();
  }

  const header = (
    <>
      <LocationCard search={search} onChooseTown={onChooseTown} style={styles.item} />
      <ActiveFilters search={search} />
      {failed && activities && !results.isFetchNextPageError && (
        <Failure message="This list may be out of date." onRetry={results.refetch} />
      )}
    </>
  );
  const empty = (
    <QueryState query={{ ...results, data: activities }} loading={<Skeletons />}>
      {() => <NothingFound search={search} />}
    </QueryState>
  );

  function footer() {
    if (!online || !results.data || !activities?.length) return null;
    if (!results.hasNextPage) return <ListEnd search={search} />;
    if (!failed || !results.isFetchNextPageError) return <Spinner />;
    return <Failure message="The next ones did not load." onRetry={results.fetchNextPage} />;
  }

  return (
    <List
      data={activities}
      keyExtractor={({ id }) => id}
      renderItem={renderCard}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer()}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      refreshing={refreshing}
      onRefresh={pull}
      contentContainerStyle={styles.content}
    />
  );
}

function Skeletons() {
  return (
    <View accessible role="progressbar" aria-label="Loading activities" style={styles.skeletons}>
      <ActivityCardSkeleton />
      <ActivityCardSkeleton />
      <ActivityCardSkeleton />
    </View>
  );
}

function Failure({ message, onRetry }: { message: string; onRetry: () => unknown }) {
  const action = { label: 'Try again', onPress: () => void onRetry() };
  return <Notice tone="warning" message={message} action={action} style={styles.item} />;
}

const styles = StyleSheet.create({
  content: { padding: space.gutter },
  skeletons: { gap: space.lg },
  item: { marginBottom: space.lg },
});
