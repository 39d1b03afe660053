// The detail screen's layout. What only the detail knows fills in when it arrives.
import type { Activity, ActivityDetail } from '@nearby/core';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, Screen, Text } from '@/components';
import { ActivityArt, CategoryTag } from '@/components/activity/ActivityArt';
import { useStanding } from '@/data/standing';
import { space } from '@/theme';
import { ActivityNotices } from './ActivityNotices';
import { HostCard } from './HostCard';
import { hasJoinBar, JoinBar } from './JoinBar';
import { ParticipantsCard } from './ParticipantsCard';
import type { DetailParts } from './parts';
import { RestrictionsCard } from './RestrictionsCard';
import { TopBar } from './TopBar';
import { WhenWhereCard } from './WhenWhereCard';

const ART_HEIGHT = 212;
const TITLE_PASSES_AT = 90;

interface Props {
  activity: Activity;
  detail: ActivityDetail | undefined;
  parts: DetailParts;
  /** Given while the last refresh has failed. */
  onRetry?: () => void;
}

export function ActivityView({ activity, detail, parts, onRetry }: Props) {
  const standing = useStanding(activity);
  const { top } = useSafeAreaInsets();
  const [scrolled, setScrolled] = useState(false);

  return (
    <Screen
      header={<TopBar activity={activity} parts={parts} solid={scrolled} />}
      footer={hasJoinBar(standing) && <JoinBar activity={activity} standing={standing} />}
      scroll={false}
    >
      <ScrollView
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > TITLE_PASSES_AT)}
      >
        <ActivityArt
          large
          activity={activity}
          style={{ minHeight: ART_HEIGHT + top, paddingTop: top + space.xl }}
          overline={
            <View style={styles.overline}>
              <CategoryTag category={activity.category} />
            </View>
          }
        />
        <View style={styles.cards}>
          <ActivityNotices standing={standing} detail={detail} onRetry={onRetry} />
          <parts.ReviewCallout activity={activity} />
          <WhenWhereCard activity={activity} parts={parts} />
          {detail && <parts.HostTools activity={detail} />}
          <ParticipantsCard activity={activity} detail={detail} />
          <HostCard host={activity.host} />
          {activity.description !== '' && (
            <Card title="About">
              <Text prose selectable variant="caption">
                {activity.description}
              </Text>
            </Card>
          )}
          <RestrictionsCard activity={activity} hostMeetsThem={detail?.hostMeetsRestrictions} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { padding: space.gutter, gap: space.lg },
  overline: { flexDirection: 'row' },
});
