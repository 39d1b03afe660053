// Leads to the review screen, until everyone is reviewed or the window closes.
import { reviewsCloseAt, type Activity } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSheetAhead } from '@/data/reviews';
import { useReader } from '@/device/clock';
import { makeStyles, radii, sizes, space } from '@/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { awaitsReviews, timeLeft } from './reviewWindow';

export function ReviewBadge({ activity }: { activity: Activity }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { now } = useReader();
  const isDue = awaitsReviews(activity, now);
  useSheetAhead(isDue ? activity.id : undefined);
  if (!isDue) return null;
  const left = timeLeft(reviewsCloseAt(activity), now);

  return (
    <Touchable
      aria-label={`Review participants of ${activity.title}, ${left}`}
      onPress={() => navigation.navigate('Review', { id: activity.id })}
      style={styles.badge}
    >
      <Icon name="star" size={16} />
      <View style={styles.texts}>
        <Text variant="strong" color="brand">
          Review participants
        </Text>
        <Text variant="caption" color="brand">
          {left}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.icon,
    backgroundColor: colors.tint,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
}));
