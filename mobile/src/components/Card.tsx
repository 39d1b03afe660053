// A white card, with an optional heading.
import { View, type ViewProps } from 'react-native';
import { makeStyles, radii, shadows, space } from '@/theme';
import { Text } from './Text';

export function Card({ title, style, children, ...rest }: ViewProps & { title?: string }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...rest}>
      {title && (
        <Text role="heading" variant="strong">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    padding: 14,
    gap: space.md,
    ...shadows.card,
  },
}));
