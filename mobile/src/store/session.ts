// Who is signed in. The person is kept on the device, so the app opens offline.
import { SAVED_ANSWERS, type OwnUser } from '@nearby/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { secret, secretsOutlastUninstall } from '@/device/secret';
import { toast } from '@/device/toast';
import { accountKey, eraseAccountData, onSignOut } from './accountStorage';

interface Session {
  /** False until the device's storage has been read. */
  restored: boolean;
  token: string | null;
  me: OwnUser | null;
  /** Why the last session ended, unless the person ended it. */
  endedBecause?: string;
  /** What it means if the server refuses the token from now on. */
  expectedEnd?: string;
}

export const ACCOUNT_DELETED = 'Your account has been deleted.';

const ME_KEY = accountKey('me');
const tokenStore = secret('nearby.token');

export const useSession = create<Session>(() => ({ restored: false, token: null, me: null }));

/** The signed-in person. Null only for a last render while signing out. */
export const useMe = () => useSession((session) => session.me);

let signIns = 0;
useSession.subscribe(({ token }, before) => {
  if (token !== before.token) signIns += 1;
});

/** Work that waits for anything asks `isOver` before it goes on: someone else may be here by then. */
export function currentSignIn() {
  const own = signIns;
  return { token: useSession.getState().token, isOver: () => own !== signIns };
}

// A full or failing disk must not keep anyone from signing in or out.
const ignore = () => undefined;

export async function saveMe(me: OwnUser) {
  useSession.setState({ me });
  await AsyncStorage.setItem(ME_KEY, JSON.stringify(me)).catch(ignore);
}

/** Storage that cannot be read leads to sign-in. So does a token that a removed app left behind. */
export async function readSavedSession() {
  try {
    const [token, saved] = await Promise.all([tokenStore.read(), AsyncStorage.getItem(ME_KEY)]);
    if (token && saved === null && secretsOutlastUninstall) {
      await tokenStore.clear();
      return { token: null, me: null, leftBehind: token };
    }
    const me = token && saved ? SAVED_ANSWERS.me.safeParse(JSON.parse(saved)).data : null;
    return { token, me: me ?? null };
  } catch {
    return { token: null, me: null };
  }
}

onSignOut(toast.hide);

export async function beginSession(token: string) {
  // The last session may have been lost without a sign-out.
  await eraseAccountData().catch(ignore);
  // Until the person is known, this shows that the token is this installation's.
  await AsyncStorage.setItem(ME_KEY, 'null').catch(ignore);
  await tokenStore.write(token).catch(ignore);
  useSession.setState({ token, me: null, endedBecause: undefined, expectedEnd: undefined });
}

export async function endSession(endedBecause?: string) {
  useSession.setState({ token: null, me: null, endedBecause });
  await Promise.allSettled([tokenStore.clear(), eraseAccountData()]);
}
