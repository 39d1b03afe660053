// An activity in a list: large with a photo, else compact. It keeps no state, so lists can recycle it.
import {
  CATEGORY_LABELS,
  restrictionLabels,
  type Activity,
  type RestrictionKind,
} from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useStanding } from '@/data/standing';
import { useReader } from '@/device/clock';
import { makeStyles, radii, shadows, sizes, space } from '@/theme';
import { Skeleton } from '../Skeleton';
import { Touchable } from '../Touchable';
import { ActivityArt, CategoryTag } from './ActivityArt';
import { isCancelled } from './activityWords';
import { CardHost, CardLines, CardTile, TILE_WIDTH } from './CardParts';
import { cardWords, type CardFacts, type CardWords } from './cardWords';
import { JoinButton } from './JoinButton';

const ART_HEIGHT = 148;

interface Look {
  /** The date of the heading above it. */
  day?: string;
  /** Even with a photo. */
  compact?: boolean;
}

export function ActivityCard({ activity, ...look }: Look & { activity: Activity }) {
  const navigation = useNavigation();
  const standing = useStanding(activity);
  return (
    <CardLayout
      {...look}
      activity={activity}
      unmet={standing?.kind === 'refused' ? standing.unmet : null}
      onOpen={() => navigation.navigate('Activity', { id: activity.id })}
      action={<JoinButton activity={activity} />}
    />
  );
}

/** The card as others will see it, with nothing to tap. */
export const ActivityCardPreview = ({ activity }: { activity: CardFacts }) => (
  <CardLayout activity={activity} />
);

const spoken = (activity: CardFacts, words: CardWords) =>
  [
    activity.title,
    CATEGORY_LABELS[activity.category],
    ...restrictionLabels(activity).map(({ label }) => label),
    words.warning,
    words.spokenWhen,
    activity.placeName,
    words.distance,
    words.spots,
    isCancelled(activity) && 'Cancelled',
  ]
    .filter(Boolean)
    .join(', ');

interface LayoutProps extends Look {
  activity: CardFacts;
  unmet?: RestrictionKind | null;
  onOpen?: () => void;
  action?: ReactNode;
}

function CardLayout({ activity, day, compact, unmet, onOpen, action }: LayoutProps) {
  const styles = useStyles();
  const words = cardWords(activity, useReader(), day);
  const isLarge = !!activity.photoUrl && !compact;
  // The tile and the host open it too, but screen readers and keyboards meet one link, then Join.
  const alsoOpens = { accessible: false, tabIndex: -1, onPress: onOpen } as const;

  const summary = (
    <>
      {isLarge && (
        <ActivityArt
          activity={activity}
          style={styles.art}
          top={<CategoryTag category={activity.category} />}
        />
      )}
      <View style={[styles.lines, isLarge && styles.wide]}>
        <CardLines activity={activity} words={words} unmet={unmet} withTitle={!isLarge} />
      </View>
    </>
  );
  return (
    <View role="article" style={styles.card}>
      {!isLarge && (
        <Pressable {...alsoOpens} style={styles.tile}>
          <CardTile activity={activity} />
        </Pressable>
      )}
      <View style={styles.body}>
        {onOpen ? (
          <Touchable role="link" aria-label={spoken(activity, words)} onPress={onOpen}>
            {summary}
          </Touchable>
        ) : (
          summary
        )}
        <View style={[styles.foot, isLarge && styles.wide]}>
          <CardHost {...alsoOpens} activity={activity} />
          <View style={styles.action}>{action}</View>
        </View>
      </View>
    </View>
  );
}

export function ActivityCardSkeleton() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.card}>
      <View style={styles.tile}>
        <Skeleton height={94} width={TILE_WIDTH} radius={radii.icon} />
      </View>
      <View style={[styles.body, styles.bones]}>
        <Skeleton height={12} width="40%" />
        <Skeleton height={18} width="75%" />
        <Skeleton height={12} width="55%" />
        <Skeleton height={24} width={110} radius={radii.round} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderRadius: radii.card,
    ...shadows.card,
  },
  tile: { padding: space.sm, paddingEnd: 0 },
  body: { flex: 1 },
  art: { minHeight: ART_HEIGHT, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lines: { paddingTop: 7, paddingHorizontal: space.md, gap: 1 },
  foot: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    marginBottom: 2,
    paddingHorizontal: space.md,
    columnGap: space.xs,
  },
  wide: { paddingHorizontal: 14 },
  action: { marginStart: 'auto', maxWidth: '100%' },
  bones: { padding: space.md, justifyContent: 'space-between' },
}));
