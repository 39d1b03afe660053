// The parts of a card that only show something: its tile, its lines of text and its host.
import { CATEGORY_LABELS, type RestrictionKind } from '@nearby/core';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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

export function CardHost({ host }: Pick<CardFacts, 'host'>) {
  const hasRoom = useWindowDimensions().width >= sizes.narrowWindow;
  return (
    <View style={styles.host}>
      {hasRoom && <Avatar person={host} size={24} />}
      <Text
        variant="chip"
        numberOfLines={1}
        aria-label={`Hosted by ${host.displayName}`}
        style={styles.name}
      >
        {host.displayName}
      </Text>
      <TrustBadge brief={!hasRoom} person={host} />
    </View>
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
  name: { flexShrink: 1, maxWidth: 120 },
  shrink: { flexShrink: 1 },
  whole: { flexShrink: 0 },
  struck: { textDecorationLine: 'line-through' },
});
