// What the device keeps for the signed-in account, all of which is erased at sign-out.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSavedStore, type SavingOptions } from './savedStore';

const PREFIX = 'nearby.account.';

export const accountKey = (name: string) => PREFIX + name;

const cleanups = new Set<() => unknown>();
const resets = new Set<() => unknown>();

/** Runs at every sign-out, while the account's stores can still be read. */
export function onSignOut(cleanup: () => unknown) {
  cleanups.add(cleanup);
  return () => void cleanups.delete(cleanup);
}

/** A zustand store that survives a closed app and is cleared at sign-out. */
export function createAccountStore<State>(
  name: string,
  initial: () => State,
  options?: SavingOptions<State>,
) {
  const store = createSavedStore(accountKey(name), initial, options);
  resets.add(() => store.setState(store.getInitialState(), true));
  return store;
}

const runAll = (jobs: Set<() => unknown>) =>
  Promise.allSettled([...jobs].map(async (job) => job()));

export async function eraseAccountData() {
  await runAll(cleanups);
  await runAll(resets);
  // By prefix, since a store whose screen was never opened has not registered itself.
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(PREFIX)));
}
