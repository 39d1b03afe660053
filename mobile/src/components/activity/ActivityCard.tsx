// An activity in a list. It keeps no state of its own, so a list can recycle it.
import {
  CATEGORY_LABELS,
  formatDistance,
  formatDuration,
  formatStart,
  type Activity,
  type Reader,
  type TrustEvidence,
} from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { useReader } from '@/device/clock';
import { makeStyles, radii, shadows, sizes, space } from '@/theme';
import { Avatar } from '../Avatar';
import { Tag } from '../Chip';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { TrustBadge } from '../TrustBadge';
import { ActivityArt, CategoryTag, type Pictured } from './ActivityArt';
import { isCancelled, isOpen, spotsLeftInWords, type Occupancy } from './activityWords';
import { JoinButton } from './JoinButton';

const ART_HEIGHT = 132;

type CardFacts = Pictured &
  Occupancy &
  Pick<Activity, 'durationMin' | 'timezone' | 'distanceKm'> & {
    host: Pick<Activity['host'], 'displayName' | 'photoUrl'> & TrustEvidence;
  };

function wordsFor(activity: CardFacts, reader: Reader) {
  const { startAt, timezone, durationMin, distanceKm, joinedCount } = activity;
  const attendance = isCancelled(activity) ? null : `${joinedCount} joined`;
  return {
    when: `${formatStart(startAt, timezone, reader)} · ${formatDuration(durationMin)}`,
    distance: distanceKm === undefined ? null : formatDistance(distanceKm),
    spots: isOpen(activity, reader.now) ? spotsLeftInWords(activity) : attendance,
  };
}

export function ActivityCard({ activity }: { activity: Activity }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { id, title, category } = activity;
  const words = wordsFor(activity, useReader());
  const open = () => navigation.navigate('Activity', { id });
  const summary = [title, CATEGORY_LABELS[category], words.when, words.distance, words.spots];

  // Join sits beside the card's own button, not inside it, so screen readers reach both.
  return (
    <View role="article" style={styles.card}>
      <Touchable
        role="link"
        aria-label={[...summary, isCancelled(activity) && 'Cancelled'].filter(Boolean).join(', ')}
        onPress={open}
      >
        <Summary activity={activity} words={words} />
      </Touchable>
      <View style={styles.foot}>
        <Pressable accessible={false} tabIndex={-1} onPress={open} style={styles.host}>
          <Host host={activity.host} />
        </Pressable>
        <View style={styles.action}>
          <JoinButton activity={activity} />
        </View>
      </View>
    </View>
  );
}

/** The card as others will see it, with nothing to tap. */
export function ActivityCardPreview({ activity }: { activity: CardFacts }) {
  const styles = useStyles();
  return (
    <View role="article" style={styles.card}>
      <Summary activity={activity} words={wordsFor(activity, useReader())} />
      <View style={styles.foot}>
        <View style={styles.host}>
          <Host host={activity.host} />
        </View>
      </View>
    </View>
  );
}

export function ActivityCardSkeleton() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.card}>
      <View style={styles.art}>
        <Skeleton height={ART_HEIGHT} radius={0} />
      </View>
      <View style={styles.line}>
        <Skeleton height={18} width="55%" />
      </View>
      <View style={styles.foot}>
        <Skeleton height={32} width={120} radius={radii.round} />
        <Skeleton height={sizes.touch} width={72} radius={radii.control} />
      </View>
    </View>
  );
}

function Summary({ activity, words }: { activity: CardFacts; words: ReturnType<typeof wordsFor> }) {
  const styles = useStyles();
  const cancelled = isCancelled(activity);
  return (
    <>
      <ActivityArt
        activity={activity}
        style={styles.art}
        top={
          <>
            <CategoryTag category={activity.category} />
            {words.distance && <Tag tone="glass" icon="navigate" label={words.distance} />}
          </>
        }
      />
      <View style={styles.line}>
        <Text
          variant="strong"
          color={cancelled ? 'muted' : 'brand'}
          style={[styles.shrink, cancelled && styles.struck]}
        >
          {words.when}
        </Text>
        {words.spots && <Text variant="caption">{words.spots}</Text>}
      </View>
    </>
  );
}

function Host({ host }: Pick<CardFacts, 'host'>) {
  const styles = useStyles();
  return (
    <>
      <Avatar person={host} size={32} />
      <Text
        variant="strong"
        numberOfLines={1}
        aria-label={`Hosted by ${host.displayName}`}
        style={styles.shrink}
      >
        {host.displayName}
      </Text>
      <TrustBadge person={host} />
    </>
  );
}

const row = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'space-between',
  paddingHorizontal: 14,
  columnGap: space.sm,
} as const;

const useStyles = makeStyles(({ colors }) => ({
  card: { backgroundColor: colors.card, borderRadius: radii.photo, ...shadows.card },
  art: {
    minHeight: ART_HEIGHT,
    borderTopLeftRadius: radii.photo,
    borderTopRightRadius: radii.photo,
    overflow: 'hidden',
  },
  line: { ...row, paddingTop: space.lg, paddingBottom: space.sm },
  foot: { ...row, paddingBottom: space.lg, rowGap: space.xs },
  host: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  action: { marginStart: 'auto', maxWidth: '100%' },
  shrink: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
}));
