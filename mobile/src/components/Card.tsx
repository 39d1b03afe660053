// A white card, with an optional heading.
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, shadows, space } from '@/theme';
import { Text } from './Text';

export function Card({ title, style, children, ...rest }: ViewProps & { title?: string }) {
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

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    padding: 14,
    gap: space.md,
    ...shadows.card,
  },
});
