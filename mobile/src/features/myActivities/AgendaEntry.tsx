// One activity in My activities: when and where, how full it is, and the person's part in it.
import {
  foreignZoneName,
  formatClock,
  formatDuration,
  hasEnded,
  hasStarted,
  REPEAT_LABELS,
  toWallTime,
  type Activity,
  type Reader,
} from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, SmallPhoto, Tag, Text, Touchable } from '@/components';
import { ReviewBadge } from '@/components/activity/ReviewBadge';
import { useStanding } from '@/data/standing';
import { useReader } from '@/device/clock';
import { useMe } from '@/store/session';
import { categoryLooks, radii, space } from '@/theme';
import { MessagesButton } from './MessagesButton';

function whenInWords({ startAt, timezone, durationMin, repeat }: Activity, reader: Reader) {
  const clock = formatClock(toWallTime(startAt, timezone).slice(11), reader.uses24Hours);
  const zone = foreignZoneName(startAt, timezone, reader);
  const repeats = repeat ? [REPEAT_LABELS[repeat]] : [];
  return [zone ? `${clock} ${zone}` : clock, formatDuration(durationMin), ...repeats].join(' · ');
}

function Thumbnail({ activity: { category, photoUrl, status } }: { activity: Activity }) {
  const { icon, gradient } = categoryLooks[category];
  return (
    <LinearGradient
      colors={gradient}
      style={[styles.thumbnail, status === 'cancelled' && styles.faded]}
    >
      <Icon name={icon} size={30} color="white" />
      <SmallPhoto url={photoUrl} />
    </LinearGradient>
  );
}

function WaitingTag({ activity }: { activity: Activity }) {
  const kind = useStanding(activity)?.kind;
  if (kind === 'open') return <Tag tone="success" icon="flash" label="A spot is free" />;
  const label =
    kind === 'asked' ? 'Asked to join' : `Waitlist, no. ${activity.viewer.waitlistPosition}`;
  return <Tag tone="warning" icon="hourglass" label={label} />;
}

export function AgendaEntry({ activity }: { activity: Activity }) {
  const navigation = useNavigation();
  const reader = useReader();
  const hosting = useMe()?.id === activity.hostId;
  const { id, title, viewer, joinedCount, spots } = activity;
  const cancelled = activity.status === 'cancelled';
  const ended = hasEnded(activity, reader.now);
  const underWay = hasStarted(activity, reader.now) && !ended;

  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Touchable
          role="link"
          onPress={() => navigation.navigate('Activity', { id })}
          style={styles.row}
        >
          <Thumbnail activity={activity} />
          <View style={styles.texts}>
            <Text variant="chip" color={cancelled || ended ? 'muted' : 'brand'}>
              {whenInWords(activity, reader)}
            </Text>
            <Text
              variant="heading"
              color={cancelled ? 'muted' : 'ink'}
              numberOfLines={2}
              style={cancelled && styles.struck}
            >
              {title}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {activity.placeName}
            </Text>
            <View style={styles.marks}>
              {cancelled ? (
                <Tag tone="danger" icon="close-circle" label="Cancelled" />
              ) : (
                <Text variant="caption">{`${joinedCount} of ${spots} spots taken`}</Text>
              )}
              {hosting && <Tag icon="megaphone" label="Host" />}
              {!cancelled && viewer.state === 'waiting' && <WaitingTag activity={activity} />}
              {!cancelled && underWay && <Tag tone="success" icon="radio" label="Happening now" />}
            </View>
          </View>
        </Touchable>
        <MessagesButton activity={activity} />
      </View>
      <ReviewBadge activity={activity} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.md, padding: space.lg },
  top: { flexDirection: 'row', gap: space.xs },
  row: { flex: 1, flexDirection: 'row', gap: space.lg },
  thumbnail: {
    width: 76,
    height: 84,
    borderRadius: radii.icon,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  faded: { opacity: 0.45 },
  texts: { flex: 1, gap: 2 },
  struck: { textDecorationLine: 'line-through' },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
});
