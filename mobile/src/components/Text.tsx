// Text in one of the theme's styles and colours.
import { Text as NativeText, type TextProps } from 'react-native';
import { colors, typography, type ColorName } from '@/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  center?: boolean;
}

export function Text({ variant = 'body', color, center, style, ...rest }: Props) {
  const tone = colors[color ?? (variant === 'caption' ? 'muted' : 'ink')];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: tone }, center && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
