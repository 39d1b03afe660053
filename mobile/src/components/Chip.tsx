// Round chips: Chip is a choice that can be tapped, Tag only states something.
import { StyleSheet, View } from 'react-native';
import { radii, sizes, space, useTheme, type IconName } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const CHIP_LOOKS = {
  plain: {
    off: { fill: 'card', edge: 'outline', ink: 'ink' },
    on: { fill: 'crimson', edge: 'crimson', ink: 'white' },
  },
  glass: {
    off: { fill: 'glass', edge: 'transparent', ink: 'white' },
    on: { fill: 'white', edge: 'white', ink: 'crimson' },
  },
  disabled: { fill: 'disabled', edge: 'transparent', ink: 'placeholder' },
} as const;

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon?: IconName;
  /** Leave it out for a chip that acts as a plain button. */
  selected?: boolean;
  /** For the brand gradient. */
  glass?: boolean;
}

export function Chip({ label, icon, selected, glass, ...rest }: ChipProps) {
  const { colors } = useTheme();
  const look =
    rest.disabled && !selected
      ? CHIP_LOOKS.disabled
      : CHIP_LOOKS[glass ? 'glass' : 'plain'][selected ? 'on' : 'off'];
  const surface = { backgroundColor: colors[look.fill], borderColor: colors[look.edge] };
  return (
    <Touchable
      haptic
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={label}
      style={styles.target}
      {...rest}
    >
      <View style={[styles.pill, styles.chip, surface]}>
        {icon && <Icon name={icon} size={15} color={look.ink} />}
        <Text variant="chip" color={look.ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const TAG_LOOKS = {
  glass: { fill: 'darkGlass', ink: 'white' },
  brand: { fill: 'tint', ink: 'brand' },
  success: { fill: 'successSoft', ink: 'success' },
  warning: { fill: 'warningSoft', ink: 'warning' },
  danger: { fill: 'dangerSoft', ink: 'danger' },
  neutral: { fill: 'disabled', ink: 'muted' },
} as const;

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TAG_LOOKS;
  /** No taller than a line of text. */
  small?: boolean;
}

export function Tag({ label, icon, tone = 'brand', small }: TagProps) {
  const { colors } = useTheme();
  const look = TAG_LOOKS[tone];
  return (
    <View
      style={[
        styles.pill,
        styles.tag,
        small && styles.small,
        { backgroundColor: colors[look.fill] },
      ]}
    >
      {icon && <Icon name={icon} size={13} color={look.ink} />}
      <Text variant={small ? 'label' : 'chip'} color={look.ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    paddingVertical: space.xs,
    gap: space.xs,
  },
  chip: { minHeight: 38, minWidth: sizes.touch, paddingHorizontal: 14, borderWidth: 1 },
  tag: { minHeight: 26, paddingHorizontal: space.md, borderRadius: radii.icon, flexShrink: 1 },
  small: { minHeight: 20, paddingHorizontal: space.sm, paddingVertical: 2 },
  label: { flexShrink: 1 },
});
