// A labelled button. `busy` shows a spinner and ignores taps.
import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radii, shadows, sizes, space, useTheme, type IconName } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: { fill: 'rose', ink: 'white' },
  tinted: { fill: 'tint', ink: 'brand' },
  danger: { fill: 'dangerSoft', ink: 'danger' },
  plain: { fill: 'transparent', ink: 'brand' },
  disabled: { fill: 'disabled', ink: 'muted' },
} as const;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: Exclude<keyof typeof LOOKS, 'disabled'>;
  icon?: IconName;
  busy?: boolean;
  /** Ignores taps, and looks as usual. */
  held?: boolean;
  /** 44 points high instead of 52, for cards and rows. */
  compact?: boolean;
  /** Drawn 36 points high, within a target of 44. */
  slim?: boolean;
}

export function Button(props: Props) {
  const { colors, gradients } = useTheme();
  const { label, variant, icon, busy, held, compact, slim, disabled, style, ...rest } = props;
  const look = LOOKS[disabled ? 'disabled' : (variant ?? 'primary')];
  const raised = look === LOOKS.primary;
  const face = [
    styles.button,
    { backgroundColor: colors[look.fill] },
    compact && styles.compact,
    slim ? styles.slim : raised && shadows.button,
  ];

  const content = (
    <>
      {raised && <LinearGradient {...gradients.button} style={styles.gradient} />}
      {busy && <ActivityIndicator aria-hidden color={colors[look.ink]} />}
      {icon && !busy && <Icon name={icon} size={slim ? 14 : 18} color={look.ink} />}
      <Text
        variant={compact || slim ? 'strong' : 'heading'}
        color={look.ink}
        center
        style={styles.label}
      >
        {label}
      </Text>
    </>
  );
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy || held}
      style={[slim ? styles.target : face, style]}
      {...rest}
    >
      {slim ? <View style={face}>{content}</View> : content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    borderRadius: radii.control,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  compact: { minHeight: sizes.touch, minWidth: 72 },
  target: { minHeight: sizes.touch, justifyContent: 'center' },
  slim: { minHeight: 36, paddingHorizontal: 14, gap: space.xs },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: radii.control },
  label: { flexShrink: 1 },
});
