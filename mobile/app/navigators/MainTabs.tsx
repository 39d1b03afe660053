// The four tabs above the crimson bar.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import type { TabScreens } from '@/navigation/screens';
import { DiscoverRoute } from '../screens/DiscoverRoute';
import { InboxRoute } from '../screens/InboxRoute';
import { ProfileRoute } from '../screens/ProfileRoute';
import { CrashBoundary } from '../shell/CrashBoundary';
import { MyActivitiesTabs } from './MyActivitiesTabs';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabScreens>();

export function MainTabs() {
  return (
    <Tabs.Navigator
      // A browser's Back retraces every step. Android's returns to the first tab.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      // A tab that throws leaves the bar, and so the other tabs, within reach.
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Discover" component={DiscoverRoute} />
      <Tabs.Screen name="MyActivities" component={MyActivitiesTabs} />
      <Tabs.Screen name="Inbox" component={InboxRoute} />
      <Tabs.Screen name="Profile" component={ProfileRoute} />
    </Tabs.Navigator>
  );
}
