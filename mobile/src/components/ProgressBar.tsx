// A pill filled to a fraction between 0 and 1.
import { View } from 'react-native';
import { makeStyles, radii, space } from '@/theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.filled, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { height: space.sm, borderRadius: radii.round, backgroundColor: colors.blush },
  filled: { height: '100%', borderRadius: radii.round, backgroundColor: colors.rose },
}));
