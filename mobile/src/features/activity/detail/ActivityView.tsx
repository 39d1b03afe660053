// The detail screen's layout. What only the detail knows fills in when it arrives.
import type { Activity, ActivityDetail } from '@nearby/core';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, Screen } from '@/components';
import { ActivityArt, CategoryTag } from '@/components/activity/ActivityArt';
import { RestrictionTags } from '@/components/activity/RestrictionTags';
import { Prose } from '@/components/Prose';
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

const ART_HEIGHT = 190;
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
              <RestrictionTags onArt limits={activity} />
            </View>
          }
        />
        <View style={styles.cards}>
          <ActivityNotices standing={standing} detail={detail} onRetry={onRetry} />
          <parts.SpreadTheWord activity={activity} />
          <parts.ReviewCallout activity={activity} />
          {detail && <parts.HostTools activity={detail} />}
          <parts.ThreadCard activity={activity} />
          <WhenWhereCard activity={activity} parts={parts} />
          <HostCard host={activity.host} />
          {activity.description !== '' && (
            <Card title="About">
              <Prose>{activity.description}</Prose>
            </Card>
          )}
          <ParticipantsCard activity={activity} detail={detail} />
          <RestrictionsCard activity={activity} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { padding: space.gutter, paddingTop: space.lg, gap: space.md },
  overline: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
