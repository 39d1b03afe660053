// Who is signed in. The person is kept on the device, so the app opens offline.
import type { OwnUser } from '@nearby/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { closeSavedQueries, openSavedQueries } from '@/api/savedQueries';
import { tokenStore } from '@/device/tokenStore';
import { accountKey, eraseAccountData } from './accountStorage';

interface Session {
  /** False until the device's storage has been read. */
  restored: boolean;
  token: string | null;
  me: OwnUser | null;
  /** Why the last session ended, unless the person ended it. */
  endedBecause?: string;
}

const ME_KEY = accountKey('me');

export const useSession = create<Session>(() => ({ restored: false, token: null, me: null }));

/** The signed-in person. Null only for a last render while signing out. */
export const useMe = () => useSession((session) => session.me);

// A full or failing disk must not keep anyone from signing in or out.
const ignore = () => undefined;

export async function setMe(me: OwnUser) {
  const before = useSession.getState();
  if (!before.token) return;
  if (before.me?.id !== me.id) await openSavedQueries(me.id);
  if (useSession.getState().token !== before.token) return;
  useSession.setState({ me });
  await AsyncStorage.setItem(ME_KEY, JSON.stringify(me)).catch(ignore);
}

/** Reads the saved session, once. Storage that cannot be read leads to sign-in. */
export async function restoreSession() {
  if (useSession.getState().restored) return;
  try {
    const [token, savedMe] = await Promise.all([tokenStore.read(), AsyncStorage.getItem(ME_KEY)]);
    const me: OwnUser | null = token && savedMe ? JSON.parse(savedMe) : null;
    if (me) await openSavedQueries(me.id);
    useSession.setState({ restored: true, token, me });
  } catch {
    useSession.setState({ restored: true });
  }
}

export async function beginSession(token: string) {
  // The last session may have been lost without a sign-out, or got an answer after it.
  closeSavedQueries();
  await eraseAccountData().catch(ignore);
  await tokenStore.write(token).catch(ignore);
  useSession.setState({ token, me: null, endedBecause: undefined });
}

export async function endSession(endedBecause?: string) {
  useSession.setState({ token: null, me: null, endedBecause });
  closeSavedQueries();
  await Promise.allSettled([tokenStore.clear(), eraseAccountData()]);
}
