// What sits under the map while no pin is selected: how many results there are, or why none.
import { countOf, type ActivityMap } from '@nearby/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { View } from 'react-native';
import { useOnline } from '@/api/connection';
import { Button, Card, Row, Text } from '@/components';
import { searchArea } from '@/store/searchChoices';
import { makeStyles, radii, shadows, space } from '@/theme';
import { SearchAlertButton, useWaysOnward } from './NothingFound';
import type { Search } from './useSearch';

interface Props {
  search: Search;
  query: UseQueryResult<ActivityMap>;
  /** Undefined while it is on its way. */
  answer: ActivityMap | undefined;
}

export function MapStatus({ search, query: { isError, isFetching, refetch }, answer }: Props) {
  if (!useOnline()) return <Pill words="Offline. Showing what was last loaded." />;
  if (isError && !isFetching) {
    const action = { label: 'Try again', onPress: () => void refetch() };
    return <Pill words="The pins did not load." action={action} />;
  }
  if (!answer) return <Pill words="Searching…" />;
  const { length } = answer.items;
  if (length === 0) return <NoPins search={search} />;

  const clear = { label: 'Clear area', onPress: () => searchArea(null) };
  const words = answer.hasMore
    ? `The ${length.toLocaleString('en-US')} soonest. Zoom in and search again for the rest.`
    : countOf(length, 'activity', 'activities');
  return <Pill words={words} action={search.mapArea ? clear : undefined} />;
}

function NoPins({ search }: { search: Search }) {
  const styles = useStyles();
  const { pending, title, message, create, widenings } = useWaysOnward(search);
  if (pending) return <Pill words="Searching…" />;
  const [best] = widenings;
  return (
    <Card role="status" style={styles.card}>
      <Row title={title} subtitle={message} />
      <View style={styles.offers}>
        <Button compact style={styles.offer} {...create} />
        {best && <Button compact variant="tinted" style={styles.offer} {...best} />}
      </View>
      <SearchAlertButton search={search} />
    </Card>
  );
}

export function Pill({
  words,
  action,
}: {
  words: string;
  action?: { label: string; onPress(): void };
}) {
  const styles = useStyles();
  return (
    <View role="status" style={[styles.pill, action && styles.withAction]}>
      <Text variant="chip" style={styles.words}>
        {words}
      </Text>
      {action && <Button compact variant="plain" {...action} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.gutter,
    borderRadius: radii.photo,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  card: { padding: space.md, gap: 6 },
  offers: { flexDirection: 'row', gap: 6 },
  offer: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
  withAction: { paddingEnd: 0 },
  words: { flexShrink: 1, paddingVertical: space.md },
}));
