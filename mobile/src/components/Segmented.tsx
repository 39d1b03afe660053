// A switch between a few views, drawn for the brand gradient.
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '@/theme';
import type { Option } from './ChipGroup';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            haptic
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, selected && styles.selected]}>
              <Text variant="strong" color={selected ? 'crimson' : 'white'} numberOfLines={1}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.round, backgroundColor: colors.glass },
  segment: { flex: 1, minHeight: sizes.touch, padding: space.xs },
  thumb: { flexGrow: 1, borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
  selected: { backgroundColor: colors.white },
});
