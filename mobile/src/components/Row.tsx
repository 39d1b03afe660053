// A list row: an icon or avatar, a title with a second line, and something at its end.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space, type IconName } from '@/theme';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a row that can be tapped; null leaves the end empty. */
  trailing?: ReactNode;
  danger?: boolean;
}

export function Row({ title, subtitle, icon, leading, trailing, danger, style, ...rest }: Props) {
  const chevron = rest.onPress && <Icon name="chevron-forward" size={18} color="muted" />;
  const content = (
    <>
      {icon ? <IconTile name={icon} color={danger ? 'danger' : 'brand'} /> : leading}
      <View style={styles.texts}>
        <Text variant="strong" color={danger ? 'danger' : 'ink'}>
          {title}
        </Text>
        {!!subtitle && <Text variant="caption">{subtitle}</Text>}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!rest.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable style={[styles.row, style]} {...rest}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
});
