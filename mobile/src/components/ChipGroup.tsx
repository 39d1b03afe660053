// A wrapping set of chips. One value makes it a single choice; an array makes it several.
import { StyleSheet, View } from 'react-native';
import { space, type IconName } from '@/theme';
import { Chip } from './Chip';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  disabled?: boolean;
}

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  selected: Value | readonly Value[] | null | undefined;
  onPress: (value: Value) => void;
}

/** The list with the value added, or removed if it was there. */
export function toggled<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function ChipGroup<Value extends string | number>(props: Props<Value>) {
  const { label, options, selected, onPress } = props;
  const several = Array.isArray(selected);
  return (
    <View role={several ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map(({ value, ...chip }) => (
        <Chip
          key={value}
          {...chip}
          role={several ? 'checkbox' : 'radio'}
          selected={several ? selected.includes(value) : selected === value}
          onPress={() => onPress(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: 2 },
});
