// A page: header, scrolling content and a pinned footer, clear of the keyboard and the home bar.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, space, useTheme } from '@/theme';
import { AboveKeyboard } from './AboveKeyboard';
import { useFormScroll } from './useFormScroll';

interface Props {
  header?: ReactNode;
  footer?: ReactNode;
  /** Turn it off when the content is a list or a map, which then fills the page. */
  scroll?: boolean;
  refresh?: { refreshing: boolean; onRefresh: () => void };
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({ header, footer, scroll = true, refresh, contentStyle, children }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const homeBar = aboveTabBar ? 0 : insets.bottom;
  const clearance = footer ? 0 : homeBar;
  const formScroll = useFormScroll();

  return (
    <AboveKeyboard style={styles.page}>
      {header}
      {scroll ? (
        <ScrollView
          {...formScroll}
          refreshControl={refresh && <RefreshControl tintColor={colors.brand} {...refresh} />}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: clearance + space.gutter },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, { paddingBottom: clearance }, contentStyle]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: homeBar + space.lg }]}>{footer}</View>
      )}
    </AboveKeyboard>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: space.gutter, gap: space.lg },
  footer: {
    paddingTop: space.lg,
    paddingHorizontal: space.gutter,
    gap: space.sm,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
