// Draws a query's data whenever there is any, and otherwise says why there is none.
import type { ReactNode } from 'react';
import { useOnline } from '@/api/connection';
import { ApiError } from '@/api/errors';
import { EmptyState } from './EmptyState';
import { Spinner } from './Skeleton';

interface Props<Data> {
  query: {
    data: Data | undefined;
    error: Error | null;
    isFetching: boolean;
    refetch: () => unknown;
  };
  /** Shown in place of the spinner. */
  loading?: ReactNode;
  /** Shown on a 404, even over cached data: the thing is gone or hidden. */
  notFound?: ReactNode;
  children: (data: Data) => ReactNode;
}

export function QueryState<Data>({ query, loading, notFound, children }: Props<Data>) {
  const online = useOnline();
  const { data, error } = query;

  if (notFound && error instanceof ApiError && error.status === 404) return notFound;
  if (data !== undefined) return children(data);
  if (!online) {
    return (
      <EmptyState
        icon="cloud-offline"
        title="Offline"
        message="Check your connection. This loads by itself when you are back online."
      />
    );
  }
  if (!error || query.isFetching) return loading ?? <Spinner />;
  return (
    <EmptyState
      icon="alert-circle"
      title="This did not load"
      message={error.message}
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}
