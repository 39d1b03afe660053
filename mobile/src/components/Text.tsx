// Text in one of the theme's styles and colours.
import { Text as NativeText, type TextProps } from 'react-native';
import { typography, useTheme, type ColorName } from '@/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  center?: boolean;
  /** A person's own paragraph, which starts on the side where its script does. */
  prose?: boolean;
}

export function Text({ variant = 'body', color, center, prose, style, ...rest }: Props) {
  const { colors } = useTheme();
  const tone = colors[color ?? (variant === 'caption' || variant === 'detail' ? 'muted' : 'ink')];
  // Left to itself, a right-to-left name would move away from its avatar.
  const textAlign = center ? 'center' : prose ? undefined : 'left';
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: tone, textAlign }, style]}
      {...rest}
    />
  );
}
