// Every screen and its parameters. `useNavigation()` is typed by these, with no import.
import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type MyActivitiesScreens = {
  Upcoming: undefined;
  Past: undefined;
};

export type TabScreens = {
  Discover: undefined;
  MyActivities: NavigatorScreenParams<MyActivitiesScreens> | undefined;
  Inbox: undefined;
  Profile: undefined;
};

export type StackScreens = {
  /** Always at the foot of the stack. From a screen above, navigate with `{ pop: true }`. */
  Tabs: NavigatorScreenParams<TabScreens>;
  Activity: { id: string };
  Messages: { id: string };
  Review: { id: string };
  People: { id: string };
  NewActivity: undefined;
  EditActivity: { id: string };
  User: { id: string };
  ProfileEdit: undefined;
  Settings: undefined;
  About: undefined;
  Blocked: undefined;
  NotFound: undefined;
};

export type RouteProps<Name extends keyof StackScreens> = NativeStackScreenProps<
  StackScreens,
  Name
>;

/** Adds `replace`, `popTo` and typed options. Not for a sheet, which lies outside the stack. */
export type StackNavigation = NativeStackNavigationProp<StackScreens>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type
   -- React Navigation reads the screens from this interface. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackScreens {}
  }
}
