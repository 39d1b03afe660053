// The radius on a slider, with a button at each end for those who cannot drag.
import { LIMITS } from '@nearby/core';
import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components';
import { sizes, space, useTheme } from '@/theme';
import { RADIUS_STEP_KM } from './filters';

const { min, max } = LIMITS.radiusKm;

export function RadiusField({
  value,
  onChange,
}: {
  value: number;
  onChange: (km: number) => void;
}) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <IconButton
        icon="remove"
        label="Smaller radius"
        variant="tinted"
        disabled={value <= min}
        onPress={() => onChange(value - RADIUS_STEP_KM)}
      />
      <Slider
        accessibilityLabel="Radius in kilometres"
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        minimumValue={min}
        maximumValue={max}
        step={RADIUS_STEP_KM}
        value={value}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.brand}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.brand}
        style={styles.slider}
      />
      <IconButton
        icon="add"
        label="Larger radius"
        variant="tinted"
        disabled={value >= max}
        onPress={() => onChange(value + RADIUS_STEP_KM)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  slider: { flex: 1, height: sizes.touch },
});
