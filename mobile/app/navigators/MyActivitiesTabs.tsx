// The My activities tab: Upcoming and Past side by side, under one header and its Hosting filter.
import {
  createMaterialTopTabNavigator,
  type MaterialTopTabBarProps,
} from '@react-navigation/material-top-tabs';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { Chip, Header, Segmented } from '@/components';
import { HostingFilter } from '@/features/myActivities/useMyActivities';
import type { MyActivitiesScreens } from '@/navigation/screens';
import { PastRoute } from '../screens/PastRoute';
import { UpcomingRoute } from '../screens/UpcomingRoute';

const TopTabs = createMaterialTopTabNavigator<MyActivitiesScreens>();

const SEGMENTS = [
  { value: 'Upcoming', label: 'Upcoming' },
  { value: 'Past', label: 'Past' },
];

export function MyActivitiesTabs() {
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
        value={state.routes[state.index]?.name ?? 'Upcoming'}
        onChange={(name) => navigation.navigate(name)}
      />
    </Header>
  );

  return (
    <HostingFilter value={hosting}>
      <TopTabs.Navigator tabBar={header} screenOptions={{ animationEnabled }}>
        <TopTabs.Screen name="Upcoming" component={UpcomingRoute} />
        <TopTabs.Screen name="Past" component={PastRoute} />
      </TopTabs.Navigator>
    </HostingFilter>
  );
}
