// The tabs, and the screens that open over them. Their addresses are in linking.ts.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CoverableScreen } from '@/components/WhileShown';
import type { StackScreens } from '@/navigation/screens';
import { AboutRoute } from '../screens/AboutRoute';
import { ActivityRoute } from '../screens/ActivityRoute';
import { BlockedRoute } from '../screens/BlockedRoute';
import { EditActivityRoute } from '../screens/EditActivityRoute';
import { MessagesRoute } from '../screens/MessagesRoute';
import { NewActivityRoute } from '../screens/NewActivityRoute';
import { NotFoundRoute } from '../screens/NotFoundRoute';
import { PeopleRoute } from '../screens/PeopleRoute';
import { ProfileEditRoute } from '../screens/ProfileEditRoute';
import { ReviewRoute } from '../screens/ReviewRoute';
import { SettingsRoute } from '../screens/SettingsRoute';
import { UserRoute } from '../screens/UserRoute';
import { CrashBoundary } from '../shell/CrashBoundary';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<StackScreens>();

/** From iOS 26 a swipe anywhere goes back, which would close a form of several steps whole. */
const STEPS = { fullScreenGestureEnabled: false };

export function RootStack() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children, navigation, route }) => (
        <CrashBoundary
          // A link can hand the screen in front another id, which must not inherit its state.
          key={route.params && 'id' in route.params ? route.params.id : undefined}
          onBack={route.name === 'Tabs' ? undefined : navigation.goBack}
        >
          <CoverableScreen>{children}</CoverableScreen>
        </CrashBoundary>
      )}
    >
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Activity" component={ActivityRoute} />
      <Stack.Screen name="Messages" component={MessagesRoute} />
      <Stack.Screen name="Review" component={ReviewRoute} />
      <Stack.Screen name="NewActivity" component={NewActivityRoute} options={STEPS} />
      <Stack.Screen name="EditActivity" component={EditActivityRoute} options={STEPS} />
      <Stack.Screen name="People" component={PeopleRoute} />
      <Stack.Screen name="User" component={UserRoute} />
      <Stack.Screen name="ProfileEdit" component={ProfileEditRoute} />
      <Stack.Screen name="Settings" component={SettingsRoute} />
      <Stack.Screen name="About" component={AboutRoute} />
      <Stack.Screen name="Blocked" component={BlockedRoute} />
      <Stack.Screen name="NotFound" component={NotFoundRoute} />
    </Stack.Navigator>
  );
}
