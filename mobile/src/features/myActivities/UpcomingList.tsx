// What the person has planned, under a nudge while reviews are waiting in Past.
import { countOf } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { useOnline } from '@/api/connection';
import { Button, EmptyState, Notice } from '@/components';
import { space } from '@/theme';
import { AgendaList } from './AgendaList';
import type { useUpcomingList } from './useMyActivities';

export function UpcomingList({ hosting, query, toReview }: ReturnType<typeof useUpcomingList>) {
  const navigation = useNavigation();
  const offline = !useOnline();
  const create = {
    label: 'Host an activity',
    onPress: () => navigation.navigate('NewActivity'),
    disabled: offline,
  };

  const nudge = toReview.length > 0 && (
    <Notice
      icon="star"
      message={`${countOf(toReview.length, 'activity is', 'activities are')} waiting for your reviews.`}
      action={{
        label: 'Show',
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'MyActivities', params: { screen: 'Past' } }),
      }}
      style={{ marginTop: space.lg }}
    />
  );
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

  return <AgendaList query={query} header={nudge || null} empty={empty} />;
}
