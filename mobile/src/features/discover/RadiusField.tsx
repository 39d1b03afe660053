// The radius on a slider, with a button at each end for those who cannot drag.
import { formatRadius, LIMITS } from '@nearby/core';
import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components';
import { useReader } from '@/device/clock';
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
  const unit = useReader((reader) => reader.unit);
  // A radius from the map lies between the steps.
  const steps = value / RADIUS_STEP_KM;
  return (
    <View style={styles.row}>
      <IconButton
        icon="remove"
        label="Smaller radius"
        variant="tinted"
        disabled={value <= min}
        onPress={() => onChange((Math.ceil(steps) - 1) * RADIUS_STEP_KM)}
      />
      <Slider
        accessibilityLabel="Radius"
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={formatRadius(value, unit)}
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
        onPress={() => onChange((Math.floor(steps) + 1) * RADIUS_STEP_KM)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  slider: { flex: 1, height: sizes.touch },
});
