// The detail screen, or why there is no activity to show.
import { useNavigation } from '@react-navigation/native';
import { ApiError } from '@/api/errors';
import { EmptyState, Header, QueryState, Screen } from '@/components';
import { useActivity } from '@/data/activities';
import { useWatchActivity } from '../useActivityUpdates';
import { ActivityView } from './ActivityView';
import type { DetailParts } from './parts';

export function ActivityScreen({ id, parts }: { id: string; parts: DetailParts }) {
  const navigation = useNavigation();
  const query = useActivity(id);
  useWatchActivity(id);
  const { data, error, isFetching, refetch } = query;
  const isGone = error instanceof ApiError && error.status === 404;

  if (data && !isGone) {
    const retry = error && !isFetching ? () => void refetch() : undefined;
    return <ActivityView activity={data} detail={query.detail} parts={parts} onRetry={retry} />;
  }
  return (
    <Screen header={<Header back title="Activity" />}>
      <QueryState
        query={query}
        notFound={
          <EmptyState
            icon="compass"
            title="This activity is not available"
            message="It may have been taken down, or the link may be wrong."
            action={{
              label: 'Find something else',
              onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true }),
            }}
          />
        }
      >
        {() => null}
      </QueryState>
    </Screen>
  );
}
