// Decorative icons: screen readers skip them, so the control around one carries the label.
import Ionicons from '@expo/vector-icons/Ionicons';
import { View, type StyleProp, type TextStyle } from 'react-native';
import { makeStyles, radii, sizes, useTheme, type ColorName, type IconName } from '@/theme';

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

export function Icon({ name, size = 20, color = 'brand', style }: Props) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}

/** An icon on a tinted square, as it leads a row. */
export function IconTile(props: Pick<Props, 'name' | 'color'>) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon {...props} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.icon,
    backgroundColor: colors.tint,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
