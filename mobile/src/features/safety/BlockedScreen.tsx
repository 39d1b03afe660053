// The people whom the person has blocked, each with Unblock.
import type { BlockedPerson } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { useScreenRefresh } from '@/api/useScreenRefresh';
import {
  Avatar,
  Card,
  EmptyState,
  Header,
  Notice,
  OfflineBanner,
  QueryState,
  Row,
  Screen,
  Spinner,
  Text,
} from '@/components';
import { BLOCKED_KEY, useBlockedPeople } from '@/data/blocks';
import { space, useTheme } from '@/theme';
import { BlockButton } from './BlockButton';

const renderPerson = ({ item: person }: { item: BlockedPerson }) => (
  <Card>
    <Row
      leading={<Avatar person={person} />}
      title={person.displayName}
      trailing={<BlockButton person={person} />}
    />
  </Card>
);

function Nobody() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="shield-checkmark"
      title="Nobody is blocked"
      message="To block someone, open the menu on their profile."
      action={{ label: 'Go back', onPress: navigation.goBack }}
    />
  );
}

export function BlockedScreen() {
  const { colors } = useTheme();
  const query = useBlockedPeople();
  const refresh = useScreenRefresh(BLOCKED_KEY);
  const loadMore = () => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }));
  const retry = query.isFetchNextPageError ? (
    <Notice
      tone="danger"
      message="The rest of the list did not load."
      action={{ label: 'Try again', onPress: loadMore }}
    />
  ) : null;

  return (
    <Screen scroll={false} header={<Header back title="Blocked people" />}>
      <QueryState query={query}>
        {(people) => (
          <FlatList
            data={people}
            keyExtractor={({ id }) => id}
            renderItem={renderPerson}
            ListHeaderComponent={
              <View style={styles.intro}>
                <OfflineBanner />
                {people.length > 0 && (
                  <Text variant="caption">
                    You and these people cannot see each other’s profiles or activities.
                  </Text>
                )}
              </View>
            }
            ListEmptyComponent={<Nobody />}
            ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : retry}
            onEndReached={loadMore}
            refreshControl={<RefreshControl tintColor={colors.brand} {...refresh} />}
            contentContainerStyle={styles.list}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: space.gutter, gap: space.lg },
  intro: { gap: space.lg },
});
