// The results as an endless list of cards under their days, with what explains them above and below.
import { addDays, formatDay, formatLongDate } from '@nearby/core';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useOnline } from '@/api/connection';
import { useScreenRefresh } from '@/api/useScreenRefresh';
import { List, Notice, QueryState, Spinner, Text } from '@/components';
import { ActivityCard, ActivityCardSkeleton } from '@/components/activity/ActivityCard';
import { activityKeys } from '@/data/activityKeys';
import { holdPosition } from '@/data/useOrigin';
import { rememberWords } from '@/store/searchChoices';
import { space } from '@/theme';
import { ActiveFilters } from './ActiveFilters';
import { underHeadings, type ListRow } from './days';
import type { Fold } from './Folding';
import { LocationCard } from './LocationCard';
import { ListEnd, NothingFound, NothingSaved } from './NothingFound';
import type { Discover } from './useDiscover';

interface Props {
  discover: Discover;
  fold: Fold;
  onChooseTown: () => void;
}

export function DiscoverList({ discover, fold, onChooseTown }: Props) {
  const { search, results, isAnswered, hasSaved, activities, loadMore } = discover;
  const { filters, timeZone, params, today, device } = search;
  const { refreshing, onRefresh } = useScreenRefresh(activityKeys.discover);
  const online = useOnline();
  const failed = online && results.isError && !results.isFetching;
  const rows: ListRow[] | undefined =
    filters.sort === 'soonest'
      ? activities && underHeadings(activities, timeZone, params.date)
      : activities?.map((activity) => ({ activity }));

  useEffect(() => () => holdPosition(undefined), []);
  function followScroll(offset: number) {
    fold.follow(offset);
    holdPosition(offset > fold.height ? device.position : undefined);
  }

  function pull() {
    device.locateAgain();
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
  const empty =
    !online && !activities && hasSaved && search.isNarrowed ? (
      <NothingSaved />
    ) : (
      <QueryState query={{ ...results, data: activities }} loading={<Skeletons />}>
        {() => <NothingFound search={search} />}
      </QueryState>
    );

  function footer() {
    if (!online || !activities?.length) return null;
    if (!isAnswered) return failed ? null : <Spinner />;
    if (!results.hasNextPage) return <ListEnd search={search} />;
    if (!failed || !results.isFetchNextPageError) return <Spinner />;
    return <Failure message="The next ones did not load." onRetry={results.fetchNextPage} />;
  }

  return (
    <List
      data={rows}
      keyExtractor={({ activity, day = '' }) => activity?.id ?? day}
      getItemType={({ activity }) => (activity ? (activity.photoUrl ? 'photo' : 'card') : 'day')}
      renderItem={({ item }) => <Entry {...item} today={today} />}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer()}
      onScroll={({ nativeEvent }) => followScroll(nativeEvent.contentOffset.y)}
      // On a phone, a tap on a card leaves the field focused.
      onTouchStart={rememberWords}
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      refreshing={refreshing}
      onRefresh={pull}
      progressViewOffset={fold.height}
      contentContainerStyle={{ padding: space.gutter, paddingTop: fold.height + space.xs }}
    />
  );
}

function Entry({ activity, day, today }: ListRow & { today: string }) {
  if (activity) {
    return (
      <View style={styles.item}>
        <ActivityCard activity={activity} day={day} />
      </View>
    );
  }
  return (
    <Text role="heading" variant="strong" style={styles.heading}>
      {day && (day <= addDays(today, 1) ? formatDay : formatLongDate)(day, today)}
    </Text>
  );
}

function Skeletons() {
  return (
    <View accessible role="progressbar" aria-label="Loading activities" style={styles.skeletons}>
      <ActivityCardSkeleton />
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
  skeletons: { gap: space.sm },
  item: { marginBottom: space.sm },
  heading: { marginBottom: space.xs },
});
