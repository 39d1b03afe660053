// Opens the whole app, with its real navigators and providers, as a link to a path would.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getPathFromState } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { closeSavedQueries } from '@/data/savedQueries';
import type { StackNavigation } from '@/navigation/screens';
import { useSession } from '@/store/session';
import { linking } from '../../app/navigators/linking';
import { MainTabs } from '../../app/navigators/MainTabs';
import { AppShell } from '../../app/shell/AppShell';
import '../../app/shell/backgroundTask';
import { openLink, reset as forgetLink } from './fakes/links';
import { reloadStores } from './fakes/memory';
import { keychain } from './fakes/secureStore';

/** The open app's stack: `act(() => navigation().navigate('Settings'))`. */
export const navigation = (): StackNavigation => screen.UNSAFE_getByType(MainTabs).props.navigation;

export const getPathname = () => getPathFromState(navigation().getState(), linking.config);

/** As sign-in leaves the phone, unless it knows the person already. */
function leaveSignedIn(token: string) {
  keychain.items.set('nearby.token', token);
  AsyncStorage.__INTERNAL_MOCK_STORAGE__['nearby.account.me'] ??= 'null';
}

export function renderApp(path = '/', { as }: { as?: { token: string } } = {}) {
  if (as) leaveSignedIn(as.token);
  if (path === '/') forgetLink();
  else openLink(`nearby:/${path}`);
  return { ...render(<AppShell />), getPathname };
}

/** Without signing out. */
export function closeApp() {
  screen.unmount();
  closeSavedQueries();
  useSession.setState(useSession.getInitialState(), true);
}

export async function restartApp(path?: string) {
  closeApp();
  await reloadStores();
  return renderApp(path);
}
