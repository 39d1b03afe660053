// The parts of a card, apart from its button: its tile, its lines of text and its host.
import { CATEGORY_LABELS, type RestrictionKind } from '@nearby/core';
import { LinearGradient } from 'expo-linear-gradient';
import {
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type PressableProps,
} from 'react-native';
import { categoryLooks, radii, sizes, space, useTheme } from '@/theme';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { SmallPhoto } from '../SmallPhoto';
import { Text } from '../Text';
import { TrustBadge } from '../TrustBadge';
import { isCancelled } from './activityWords';
import type { CardFacts, CardWords } from './cardWords';
import { RestrictionTags } from './RestrictionTags';

export const TILE_WIDTH = 80;

export function CardTile({ activity: { category, photoUrl } }: { activity: CardFacts }) {
  const { gradients } = useTheme();
  const { icon, gradient } = categoryLooks[category];
  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.tile, !!photoUrl && styles.photoTile]}
    >
      <SmallPhoto url={photoUrl} />
      {photoUrl ? (
        <LinearGradient {...gradients.scrim} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={icon} size={30} color="white" />
      )}
      <Text variant="label" color="white" center allowFontScaling={false} style={styles.category}>
        {CATEGORY_LABELS[category]}
      </Text>
    </LinearGradient>
  );
}

interface LinesProps {
  activity: CardFacts;
  words: CardWords;
  unmet?: RestrictionKind | null;
  /** False where the photo carries it. */
  withTitle: boolean;
}

export function CardLines({ activity, words, unmet, withTitle }: LinesProps) {
  const struck = isCancelled(activity) && styles.struck;
  return (
    <>
      <View style={[styles.wrapping, styles.apart]}>
        <Text variant="chip" color={struck ? 'muted' : 'brand'} style={[styles.shrink, struck]}>
          {words.when}
        </Text>
        {words.spots && <Text variant="detail">{words.spots}</Text>}
      </View>
      <View style={styles.wrapping}>
        {withTitle && (
          <Text variant="rowTitle" numberOfLines={2} style={[styles.shrink, struck]}>
            {activity.title}
          </Text>
        )}
        <RestrictionTags limits={activity} unmet={unmet} />
      </View>
      {words.warning && (
        <Text variant="chip" color="warning">
          {words.warning}
        </Text>
      )}
      <View style={styles.place}>
        <Text variant="detail" numberOfLines={1} style={styles.shrink}>
          {activity.placeName}
        </Text>
        {words.distance && (
          <Text variant="detail" style={styles.whole}>{`\u00A0· ${words.distance}`}</Text>
        )}
      </View>
    </>
  );
}

/** A long name is cut down to this before the button beside it takes a line of its own. */
const leastHostWidth = (hasAvatar: boolean, isBrief: boolean) =>
  (hasAvatar ? 29 : 0) + (isBrief ? 88 : 112);

type HostProps = PressableProps & { activity: CardFacts };

/** "Ask to join" is a wide button, and leaves room only for the brief badge. */
export function CardHost({ activity: { host, approval }, ...pressable }: HostProps) {
  const { width, fontScale } = useWindowDimensions();
  const hasRoom = width >= sizes.narrowWindow;
  const isBrief = !hasRoom || approval;
  const flexBasis = leastHostWidth(hasRoom, isBrief) * fontScale;
  return (
    <Pressable {...pressable} style={[styles.host, styles.filling, { flexBasis }]}>
      {hasRoom && <Avatar person={host} size={24} />}
      <Text
        variant="chip"
        numberOfLines={1}
        aria-label={`Hosted by ${host.displayName}`}
        style={styles.shrink}
      >
        {host.displayName}
      </Text>
      <TrustBadge brief={isBrief} person={host} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    width: TILE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    gap: space.xs,
    borderRadius: radii.icon,
    overflow: 'hidden',
  },
  photoTile: { justifyContent: 'flex-end' },
  category: { fontSize: 11.5 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 2, columnGap: 6 },
  apart: { justifyContent: 'space-between' },
  place: { flexDirection: 'row' },
  host: { minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: 5 },
  filling: { flexGrow: 1, flexShrink: 1 },
  shrink: { flexShrink: 1 },
  whole: { flexShrink: 0 },
  struck: { textDecorationLine: 'line-through' },
});
