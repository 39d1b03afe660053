// Decorative icons: screen readers skip them, so the control around one carries the label.
import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { colors, radii, sizes, type ColorName, type IconName } from '@/theme';

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

export function Icon({ name, size = 20, color = 'crimson', style }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}

/** An icon on a tinted square, as it leads a row. */
export function IconTile(props: Pick<Props, 'name' | 'color'>) {
  return (
    <View style={styles.tile}>
      <Icon {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.icon,
    backgroundColor: colors.tint,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
