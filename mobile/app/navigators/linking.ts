// The address of every screen: under /app/ in a browser, and after nearby:// on a phone.
import type { LinkingOptions, PathConfigMap } from '@react-navigation/native';
import { LINK_ROOT, openedLink } from '@/device/links';
import type { StackScreens } from '@/navigation/screens';

const screens: Required<PathConfigMap<StackScreens>> = {
  Tabs: {
    screens: {
      Discover: '',
      MyActivities: { path: 'mine', screens: { Upcoming: '', Past: 'past' } },
      Inbox: 'inbox',
      Profile: 'profile',
    },
  },
  // The alias is a shared link, which a phone hands to the app.
  Activity: { path: 'activity/:id', alias: ['a/:id'] },
  Messages: 'activity/:id/messages',
  Review: 'activity/:id/review',
  People: 'activity/:id/people',
  NewActivity: 'host/new',
  EditActivity: 'host/:id',
  User: 'user/:id',
  ProfileEdit: 'profile-edit',
  Settings: 'settings',
  About: 'settings/about',
  Blocked: 'settings/blocked',
  NotFound: '*',
};

export const linking = {
  // A phone hands over only the links of the server that the build names.
  prefixes: ['nearby://', 'https://*'],
  // A development build is launched by a link of its own, which names no screen.
  filter: (url) => !url.includes('://expo-development-client'),
  // A promise, so that the screens mount after the container. Android's Back asks the newest
  // listener first, and the container's would leave a form instead of going one step back.
  getInitialURL: () => Promise.resolve(openedLink()),
  // A screen that a link opens has the tabs beneath it.
  config: { path: LINK_ROOT, initialRouteName: 'Tabs', screens },
} satisfies LinkingOptions<StackScreens>;
