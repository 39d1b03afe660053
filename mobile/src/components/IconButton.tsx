// A square button with only an icon: `glass` on the brand gradient, `photo` on pictures.
import { StyleSheet } from 'react-native';
import { radii, sizes, useTheme, type IconName } from '@/theme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  glass: { fill: 'glass', ink: 'white' },
  photo: { fill: 'darkGlass', ink: 'white' },
  tinted: { fill: 'tint', ink: 'brand' },
  plain: { fill: 'transparent', ink: 'muted' },
  disabled: { fill: 'disabled', ink: 'placeholder' },
} as const;

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: Exclude<keyof typeof LOOKS, 'disabled'>;
  badge?: number;
}

export function IconButton({ icon, label, variant = 'glass', badge = 0, style, ...rest }: Props) {
  const { colors } = useTheme();
  const look = LOOKS[rest.disabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[look.fill] }, style]}
      {...rest}
    >
      <Icon name={icon} size={22} color={look.ink} />
      <CountBadge count={badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.icon,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
