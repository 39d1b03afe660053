// What sits under the map while no pin is selected: how many results there are, or why none.
import { View } from 'react-native';
import { useOnline } from '@/api/connection';
import { Button, Card, Row, Text } from '@/components';
import { makeStyles, radii, shadows, space } from '@/theme';
import { useWaysOnward } from './NothingFound';
import { searchArea } from '@/store/searchChoices';
import type { useResults } from './useResults';
import type { Search } from './useSearch';

interface Props {
  search: Search;
  results: ReturnType<typeof useResults>;
  /** Undefined while more are on their way. */
  pinCount: number | undefined;
}

export function MapStatus({ search, results, pinCount }: Props) {
  const { hasNextPage, isError, isFetching, refetch } = results;
  if (!useOnline()) return <Pill words="Offline. Showing what was last loaded." />;
  if (isError && !isFetching) {
    const action = { label: 'Try again', onPress: () => void refetch() };
    return <Pill words="The pins did not load." action={action} />;
  }
  if (pinCount === undefined) return <Pill words="Searching…" />;
  if (pinCount === 0) return <NoPins search={search} />;

  const clear = { label: 'Clear area', onPress: () => searchArea(null) };
  const all = pinCount === 1 ? '1 activity' : `${pinCount} activities`;
  const some = `The ${pinCount} ${search.filters.sort}. Search a smaller area for more.`;
  return <Pill words={hasNextPage ? some : all} action={search.mapArea ? clear : undefined} />;
}

function NoPins({ search }: { search: Search }) {
  const { pending, title, message, offers } = useWaysOnward(search);
  if (pending) return <Pill words="Searching…" />;
  const [best] = offers;
  return (
    <Card role="status">
      <Row title={title} subtitle={message} />
      {best && <Button compact variant="tinted" {...best} />}
    </Card>
  );
}

function Pill({ words, action }: { words: string; action?: { label: string; onPress(): void } }) {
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
  withAction: { paddingEnd: 0 },
  words: { flexShrink: 1, paddingVertical: space.md },
}));
