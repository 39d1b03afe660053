// The round marks on a map: a category's pin, and a cluster's count.
import type { Category } from '@nearby/core';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { categoryLooks, colors, radii, shadows, sizes } from '@/theme';

export function Pin({ category, selected }: { category?: Category; selected?: boolean }) {
  return (
    <View style={[styles.pin, selected && styles.selected]}>
      <Icon name={category ? categoryLooks[category].icon : 'location'} color="white" />
    </View>
  );
}

export function ClusterPin({ count, selected }: { count: number; selected: boolean }) {
  return (
    <View style={[styles.pin, styles.cluster, selected && styles.selected]}>
      <Text variant="heading" color="white" allowFontScaling={false}>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.rose,
    alignItems: 'center',
    justifyContent: 'center',
    ...shadows.floating,
  },
  cluster: { backgroundColor: colors.crimson },
  selected: { width: sizes.control, height: sizes.control, backgroundColor: colors.magenta },
});
