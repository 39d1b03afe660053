// What a person hosts next, and a way to hear of what they host after that.
import { formatStart, hasStarted, type Activity, type PublicUser } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { itemsOf } from '@/api/paging';
import { Card, Notice, Row, Text } from '@/components';
import { cardWords } from '@/components/activity/cardWords';
import { TellMeButton } from '@/components/TellMeButton';
import { resultsQuery } from '@/data/discover';
import { useReader } from '@/device/clock';
import { categoryLooks, space } from '@/theme';

export function HostingNext({ host }: { host: PublicUser }) {
  const navigation = useNavigation();
  const reader = useReader();
  // One page holds all that anyone may host at once.
  const { data, isError, refetch } = useInfiniteQuery({
    ...resultsQuery({ hostId: host.id }),
    select: itemsOf<Activity>,
  });
  const coming = data?.filter(
    (next) => next.status === 'published' && !hasStarted(next, reader.now),
  );

  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" variant="strong">
          Hosting next
        </Text>
        <TellMeButton
          brief
          criteria={{ hostId: host.id }}
          when={`when ${host.displayName} hosts something`}
        />
      </View>
      {coming?.map((activity) => (
        <Row
          key={activity.id}
          role="link"
          icon={categoryLooks[activity.category].icon}
          title={activity.title}
          subtitle={`${formatStart(activity.startAt, activity.timezone, reader)} · ${cardWords(activity, reader).spots}`}
          onPress={() => navigation.navigate('Activity', { id: activity.id })}
        />
      ))}
      {coming?.length === 0 && (
        <Text variant="caption">Nothing for now. Nobody sees who asks to be told.</Text>
      )}
      {isError && !coming && (
        <Notice
          tone="warning"
          message="These did not load."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
