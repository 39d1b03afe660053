// A switch between a few views, drawn for the brand gradient.
import { View } from 'react-native';
import { makeStyles, radii, sizes, space } from '@/theme';
import type { Option } from './ChipGroup';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** No wider than its labels, to share a row. */
  snug?: boolean;
}

export function Segmented<Value extends string>(props: Props<Value>) {
  const { label, options, value, onChange, snug } = props;
  const styles = useStyles();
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
            style={[styles.segment, !snug && styles.wide]}
          >
            <View style={[styles.thumb, selected && styles.selected]}>
              <Text
                variant={snug ? 'chip' : 'strong'}
                color={selected ? 'crimson' : 'white'}
                numberOfLines={1}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: radii.round,
    backgroundColor: colors.glass,
  },
  segment: { minHeight: sizes.touch, paddingVertical: space.xs },
  wide: { flex: 1 },
  thumb: {
    flexGrow: 1,
    paddingHorizontal: space.md,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.white },
}));
