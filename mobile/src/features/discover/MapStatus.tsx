// The card under the map while no pin is selected: how many results there are, or why none.
import { Button, Card, Row } from '@/components';
import { useOnline } from '@/api/connection';
import { useWaysOnward } from './NothingFound';
import { searchArea } from './searchStore';
import type { useResults } from './useResults';
import type { Search } from './useSearch';

interface Props {
  search: Search;
  results: ReturnType<typeof useResults>;
  mostPins: number;
}

interface Status {
  title: string;
  subtitle?: string;
  action?: { label: string; onPress: () => void };
}

export function MapStatus({ search, results, mostPins }: Props) {
  const { data, hasNextPage, isError, isFetching, refetch } = results;
  if (!useOnline()) return <StatusCard title="Offline" subtitle="Showing what was last loaded." />;
  if (isError && !isFetching) {
    const action = { label: 'Try again', onPress: () => void refetch() };
    return <StatusCard title="The pins did not load" action={action} />;
  }
  if (!data || (hasNextPage && data.length < mostPins)) return <StatusCard title="Searching…" />;
  if (data.length === 0) return <NoPins search={search} />;

  const action = search.mapArea ? { label: 'Reset', onPress: () => searchArea(null) } : undefined;
  if (hasNextPage) {
    const title = `The ${mostPins} ${search.filters.sort} activities`;
    return <StatusCard title={title} subtitle="Zoom in and search for the rest." action={action} />;
  }
  const title = data.length === 1 ? '1 activity' : `${data.length} activities`;
  return <StatusCard title={title} subtitle="Tap a pin to see it." action={action} />;
}

function NoPins({ search }: { search: Search }) {
  const { pending, title, message, offers } = useWaysOnward(search);
  if (pending) return <StatusCard title="Searching…" />;
  const [best] = offers;
  return (
    <Card>
      <Row title={title} subtitle={message} />
      {best && <Button compact variant="tinted" {...best} />}
    </Card>
  );
}

function StatusCard({ action, ...words }: Status) {
  return (
    <Card>
      <Row {...words} trailing={action && <Button compact variant="tinted" {...action} />} />
    </Card>
  );
}
