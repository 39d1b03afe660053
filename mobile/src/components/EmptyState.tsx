// An icon, a title, one line and the buttons that help.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, type IconName } from '@/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; disabled?: boolean };
  /** Further buttons, below the main one. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: Props) {
  return (
    <View style={styles.state}>
      <View style={styles.halo}>
        <Icon name={icon} size={36} />
      </View>
      <Text role="heading" variant="cardTitle" center>
        {title}
      </Text>
      <Text color="muted" center>
        {message}
      </Text>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: sizes.dialog,
    padding: space.xl,
    gap: space.sm,
  },
  halo: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radii.round,
    backgroundColor: colors.tint,
  },
  actions: { minWidth: 220, marginTop: space.lg, gap: space.md },
});
