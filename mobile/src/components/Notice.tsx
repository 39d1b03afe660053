// A tinted banner that explains something, with an optional way out.
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, space, useTheme, type IconName } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  info: { fill: 'tint', ink: 'brand', icon: 'information-circle' },
  success: { fill: 'successSoft', ink: 'success', icon: 'checkmark-circle' },
  warning: { fill: 'warningSoft', ink: 'warning', icon: 'warning' },
  danger: { fill: 'dangerSoft', ink: 'danger', icon: 'alert-circle' },
} as const;

export interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Notice({ message, title, tone = 'info', icon, action, style }: NoticeProps) {
  const { colors } = useTheme();
  const look = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[look.fill] }, style]}
    >
      <Icon name={icon ?? look.icon} size={18} color={look.ink} />
      <View style={styles.texts}>
        {title && (
          <Text variant="strong" color={look.ink}>
            {title}
          </Text>
        )}
        <Text variant="caption" color={look.ink} style={!title && styles.alone}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="strong" color={look.ink} center style={styles.link}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radii.control,
  },
  texts: { flex: 1, paddingVertical: space.lg },
  alone: { fontWeight: '700' },
  action: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  link: { textDecorationLine: 'underline' },
});
