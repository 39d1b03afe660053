// The crimson bar of tiles. Create is not a tab: it opens the steps over the current one.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { useOnline } from '@/api/connection';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useUnreadCount } from '@/data/inbox';
import { toast } from '@/device/toast';
import { makeStyles, radii, space } from '@/theme';

const TILES = [
  { name: 'Discover', label: 'Discover', icon: 'compass' },
  { name: 'MyActivities', label: 'My activities', icon: 'calendar' },
  { name: 'NewActivity', label: 'Create', icon: 'add-circle' },
  { name: 'Inbox', label: 'Inbox', icon: 'notifications' },
  { name: 'Profile', label: 'Profile', icon: 'person' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const unread = useUnreadCount();
  const online = useOnline();

  function open(name: string) {
    if (name === 'NewActivity') {
      if (online) navigation.navigate(name);
      else toast.info('You are offline. Creating an activity needs a connection.');
      return;
    }
    // Lists listen for this, to scroll to their top.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      {TILES.map(({ name, label, icon }) => {
        const selected = state.routes[state.index]?.name === name;
        const count = name === 'Inbox' ? unread : 0;
        return (
          <Touchable
            key={name}
            haptic
            role="tab"
            aria-selected={selected}
            aria-label={count ? `${label}, ${count} unread` : label}
            onPress={() => open(name)}
            style={styles.tab}
          >
            <View
              style={[
                styles.tile,
                selected && styles.selected,
                name === 'NewActivity' && !online && styles.dimmed,
              ]}
            >
              <Icon name={selected ? icon : `${icon}-outline`} size={23} color="white" />
              <CountBadge count={count} />
            </View>
            <Text
              variant="label"
              color="white"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: space.sm,
    paddingHorizontal: space.xs,
    backgroundColor: colors.tabBar,
  },
  // On narrow phones the longest label takes room from the others.
  tab: { flexGrow: 1, minWidth: '18%', alignItems: 'center', gap: space.xs },
  tile: {
    width: 50,
    height: 44,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.rose, borderColor: colors.tileEdge },
  dimmed: { opacity: 0.45 },
  label: { fontSize: 11 },
}));
