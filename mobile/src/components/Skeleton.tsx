// Stand-ins for content that is loading: a pulsing block, and a spinner.
import { useEffect } from 'react';
import { ActivityIndicator, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { makeStyles, space, useTheme } from '@/theme';
import { easing } from './easing';

interface Props {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({ height, width = '100%', radius = space.sm }: Props) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800, easing }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      aria-hidden
      style={[styles.block, { height, width, borderRadius: radius }, pulse]}
    />
  );
}

export function Spinner() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel="Loading"
      size="large"
      color={colors.brand}
      style={styles.spinner}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  block: { backgroundColor: colors.skeleton },
  spinner: { flexGrow: 1, padding: space.xl },
}));
