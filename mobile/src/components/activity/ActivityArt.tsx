// An activity's photo, or its category's gradient and icon, darkened towards the text at its foot.
import { CATEGORY_LABELS, type Activity } from '@nearby/core';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { mediaUri } from '@/api/media';
import { categoryLooks, space, useTheme } from '@/theme';
import { Tag } from '../Chip';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { isCancelled } from './activityWords';

export type Pictured = Pick<Activity, 'category' | 'photoUrl' | 'title' | 'status'>;

interface Props {
  activity: Pictured;
  /** The full photo and larger type, for the detail screen. */
  large?: boolean;
  /** Drawn along the top. */
  top?: ReactNode;
  /** Drawn just above the title. */
  overline?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ActivityArt({ activity, large, top, overline, style }: Props) {
  const { gradients } = useTheme();
  const { category, photoUrl, title } = activity;
  const { icon, gradient } = categoryLooks[category];

  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0.6 }}
      style={[styles.art, style]}
    >
      <View style={styles.emblem}>
        <Icon name={icon} size={large ? 180 : 116} color="lightGlass" />
      </View>
      {photoUrl && (
        <Image
          source={mediaUri(photoUrl, large ? 'full' : 'small')}
          placeholder={large ? mediaUri(photoUrl, 'small') : undefined}
          placeholderContentFit="cover"
          recyclingKey={photoUrl}
          cachePolicy="memory-disk"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.top}>{top}</View>
      {/* The scrim grows with the title, and a photo, which may be white, needs it sooner. */}
      <LinearGradient {...gradients.scrim} locations={[0, photoUrl ? 0.55 : 1]} style={styles.foot}>
        {overline}
        <Text
          role={large ? 'heading' : undefined}
          variant={large ? 'title' : 'cardTitle'}
          color="white"
          numberOfLines={large ? undefined : 2}
          style={[large && styles.largeTitle, isCancelled(activity) && styles.struck]}
        >
          {title}
        </Text>
      </LinearGradient>
    </LinearGradient>
  );
}

export function CategoryTag({ category }: Pick<Activity, 'category'>) {
  return <Tag tone="glass" icon={categoryLooks[category].icon} label={CATEGORY_LABELS[category]} />;
}

const styles = StyleSheet.create({
  art: { justifyContent: 'space-between', overflow: 'hidden' },
  emblem: { position: 'absolute', right: space.xl, bottom: 0 },
  top: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: space.lg,
    paddingHorizontal: space.lg,
    gap: space.sm,
  },
  foot: { paddingTop: 44, paddingBottom: space.lg, paddingHorizontal: 14, gap: space.sm },
  largeTitle: { fontSize: 26 },
  struck: { textDecorationLine: 'line-through' },
});
