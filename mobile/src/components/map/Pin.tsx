// The round marks on a map: a category's pin, a cluster's count, and the device's own place.
import type { Category } from '@nearby/core';
import { View } from 'react-native';
import { categoryLooks, makeStyles, radii, shadows, sizes } from '@/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface PinProps {
  category?: Category;
  selected?: boolean;
  /** Phones draw a draggable pin from a snapshot of its box, which would cut a shadow square. */
  draggable?: boolean;
}

export function Pin({ category, selected, draggable }: PinProps) {
  const styles = useStyles();
  return (
    <View style={[styles.pin, !draggable && shadows.floating, selected && styles.selected]}>
      <Icon name={category ? categoryLooks[category].icon : 'location'} color="white" />
    </View>
  );
}

export function ClusterPin({ count, selected }: { count: number; selected: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.pin, styles.cluster, selected && styles.selected]}>
      <Text variant={count < 1000 ? 'heading' : 'chip'} color="white" allowFontScaling={false}>
        {count}
      </Text>
    </View>
  );
}

export function HereDot() {
  const styles = useStyles();
  return <View accessible role="img" aria-label="You are here" style={styles.here} />;
}

const useStyles = makeStyles(({ colors }) => ({
  pin: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.rose,
    alignItems: 'center',
    justifyContent: 'center',
  },
  here: {
    width: 18,
    height: 18,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.here,
    ...shadows.floating,
  },
  cluster: { backgroundColor: colors.crimson, ...shadows.floating },
  selected: { width: sizes.control, height: sizes.control, backgroundColor: colors.magenta },
}));
