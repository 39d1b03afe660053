// The My activities tab: Upcoming and Past side by side, under one header and its Hosting filter.
import {
  createMaterialTopTabNavigator,
  type MaterialTopTabBarProps,
} from '@react-navigation/material-top-tabs';
import { withLayoutContext } from 'expo-router';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { Chip, Header, Segmented } from '@/components';
import { useTheme } from '@/theme';
import { HostingFilter } from './useMyActivities';

const TopTabs = withLayoutContext(createMaterialTopTabNavigator().Navigator);

const SEGMENTS = [
  { value: 'index', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

export function MyActivitiesTabs() {
  const { colors } = useTheme();
  const [hosting, setHosting] = useState(false);
  const animationEnabled = !useReducedMotion();

  const header = ({ state, navigation }: MaterialTopTabBarProps) => (
    <Header
      title="My activities"
      actions={
        <Chip
          glass
          icon={hosting ? 'megaphone' : 'megaphone-outline'}
          label="Hosting"
          selected={hosting}
          onPress={() => setHosting(!hosting)}
        />
      }
    >
      <Segmented
        label="When"
        options={SEGMENTS}
        value={state.routes[state.index]?.name ?? 'index'}
        onChange={(name) => navigation.navigate(name)}
      />
    </Header>
  );

  return (
    <HostingFilter value={hosting}>
      <TopTabs
        tabBar={header}
        style={{ backgroundColor: colors.page }}
        screenOptions={{ animationEnabled, sceneStyle: { backgroundColor: colors.page } }}
      >
        {SEGMENTS.map(({ value }) => (
          <TopTabs.Screen key={value} name={value} />
        ))}
      </TopTabs>
    </HostingFilter>
  );
}
