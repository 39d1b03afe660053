// An icon, a title, one line and the buttons that help.
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles, radii, sizes, space, type IconName } from '@/theme';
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
  const styles = useStyles();
  // On a short phone the icon gives way, so that the button shows without scrolling.
  const isShort = useWindowDimensions().height < sizes.shortWindow;
  return (
    <View style={[styles.state, isShort && styles.tight]}>
      <View style={[styles.halo, isShort && styles.smallHalo]}>
        <Icon name={icon} size={isShort ? 24 : 36} />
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

const useStyles = makeStyles(({ colors }) => ({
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
  tight: { padding: space.sm },
  smallHalo: { width: sizes.control, height: sizes.control, marginBottom: 0 },
  actions: { minWidth: 220, marginTop: space.lg, gap: space.md },
}));
