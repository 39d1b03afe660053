// The gradient header of a screen. It reaches under the status bar.
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, space, useTheme } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

function BackButton() {
  const navigation = useNavigation();
  return <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />;
}

interface Props {
  title: string;
  subtitle?: ReactNode;
  back?: boolean;
  actions?: ReactNode;
  children?: ReactNode;
}

export function TitleBar({ title, subtitle, back, actions }: Omit<Props, 'children'>) {
  return (
    <View style={styles.bar}>
      {back && <BackButton />}
      <View style={styles.titles}>
        <Text role="heading" variant="title" color="white" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="chip" color="white" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {actions}
    </View>
  );
}

export function Header({ children, ...bar }: Props) {
  const { gradients } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient {...gradients.header} style={[styles.header, { paddingTop: top + space.lg }]}>
      <TitleBar {...bar} />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: space.gutter,
    paddingBottom: space.lg,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    gap: space.md,
  },
  bar: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  titles: { flex: 1 },
});
