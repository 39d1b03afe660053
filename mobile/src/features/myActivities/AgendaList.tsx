// A list of the person's activities by day, with its loading, empty, error and offline states.
import type { Activity } from '@nearby/core';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenRefresh } from '@/api/useScreenRefresh';
import { List, OfflineBanner, QueryState, Skeleton, Text } from '@/components';
import { activityKeys } from '@/data/activityKeys';
import { useReader } from '@/device/clock';
import { radii, space } from '@/theme';
import { toAgenda, type AgendaRow } from './agenda';
import { AgendaEntry } from './AgendaEntry';

interface Props {
  query: ComponentProps<typeof QueryState<Activity[]>>['query'];
  empty: ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  onEndReached?: () => void;
}

const renderRow = ({ item }: { item: AgendaRow }) =>
  item.kind === 'activity' ? (
    <AgendaEntry activity={item.activity} />
  ) : (
    <Text role="heading" variant="heading" style={styles.day}>
      {item.title}
    </Text>
  );

const loading = (
  <View
    accessible
    role="progressbar"
    aria-label="Loading"
    style={{ padding: space.gutter, gap: space.lg }}
  >
    <Skeleton height={18} width={96} />
    <Skeleton height={108} radius={radii.card} />
    <Skeleton height={108} radius={radii.card} />
  </View>
);

export function AgendaList({ query, empty, header, footer, onEndReached }: Props) {
  const reader = useReader();
  const refresh = useScreenRefresh(activityKeys.mine);

  return (
    <QueryState query={query} loading={loading}>
      {(activities) => (
        <>
          <OfflineBanner style={styles.banner} />
          <List
            data={toAgenda(activities, reader)}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.kind}
            renderItem={renderRow}
            ListHeaderComponent={header}
            ListFooterComponent={footer}
            ListEmptyComponent={<View style={styles.empty}>{empty}</View>}
            onEndReached={onEndReached}
            {...refresh}
            contentContainerStyle={styles.content}
          />
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.gutter, marginTop: space.lg },
  content: { paddingHorizontal: space.gutter, paddingBottom: space.xl },
  day: { paddingTop: space.gutter, paddingHorizontal: space.xs },
  empty: { paddingTop: space.xl * 2 },
});
