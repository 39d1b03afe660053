// What the person has been to, latest first.
import { useNavigation } from '@react-navigation/native';
import { EmptyState, Notice, Spinner } from '@/components';
import { space } from '@/theme';
import { AgendaList } from './AgendaList';
import type { usePastList } from './useMyActivities';

export function PastList(list: ReturnType<typeof usePastList>) {
  const navigation = useNavigation();
  const { hosting, query, loadingMore, moreFailed, loadMore } = list;
  const retry = moreFailed ? (
    <Notice
      tone="danger"
      message="Earlier activities did not load."
      action={{ label: 'Try again', onPress: loadMore }}
      style={{ marginTop: space.lg }}
    />
  ) : null;

  return (
    <AgendaList
      query={query}
      onEndReached={loadMore}
      footer={loadingMore ? <Spinner /> : retry}
      empty={
        <EmptyState
          icon="time"
          title={hosting ? 'Nothing hosted yet' : 'No past activities'}
          message="When an activity ends, it moves here and you can review the people you met."
          action={{
            label: 'Find an activity',
            onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
          }}
        />
      }
    />
  );
}
