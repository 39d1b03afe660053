// What the person has planned, under a nudge while reviews are waiting.
import { useNavigation } from '@react-navigation/native';
import { useOnline } from '@/api/connection';
import { Button, EmptyState } from '@/components';
import { AgendaList } from './AgendaList';
import { ReviewNudge } from './ReviewNudge';
import type { useUpcomingList } from './useMyActivities';

export function UpcomingList({ hosting, query }: ReturnType<typeof useUpcomingList>) {
  const navigation = useNavigation();
  const offline = !useOnline();
  const create = {
    label: 'Host an activity',
    onPress: () => navigation.navigate('NewActivity'),
    disabled: offline,
  };

  const empty = hosting ? (
    <EmptyState
      icon="megaphone"
      title="You are not hosting anything"
      message="Pick a time and a place, and people nearby can join you."
      action={create}
    />
  ) : (
    <EmptyState
      icon="calendar"
      title="Nothing planned yet"
      message="Activities that you join or host appear here."
      action={{
        label: 'Find an activity',
        onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
      }}
    >
      <Button variant="tinted" {...create} />
    </EmptyState>
  );

  return <AgendaList query={query} header={<ReviewNudge />} empty={empty} />;
}
