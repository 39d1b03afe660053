// What the device keeps for the signed-in account, all of which is erased at sign-out.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StateCreator } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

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
  initial: StateCreator<State, [['zustand/persist', unknown]]>,
  options?: Omit<PersistOptions<State, Partial<State>>, 'name' | 'storage'>,
) {
  const store = create<State>()(
    persist(initial, {
      ...options,
      name: accountKey(name),
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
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

// Shared, since a second `rehydrate` would make the first return with nothing read.
const readings = new WeakMap<object, Promise<void> | void>();

/** A store's state once its saved copy has been read. Until then it holds its defaults. */
export async function hydrated<State>(store: ReturnType<typeof createAccountStore<State>>) {
  if (!store.persist.hasHydrated()) {
    if (!readings.has(store)) readings.set(store, store.persist.rehydrate());
    await readings.get(store);
    readings.delete(store);
  }
  return store.getState();
}
