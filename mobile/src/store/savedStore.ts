// A store that survives a closed app, and opens what any earlier release saved.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type Saved = Record<string, unknown>;

export interface SavingOptions<State> {
  partialize?: (state: State) => Partial<State>;
  /**
   * One step for each time that a saved value changed its name or meaning, oldest first. Each
   * raises the store's version. A new key needs none: it gets its default.
   */
  upgrades?: ((saved: Saved) => Saved)[];
  /** Where an earlier release kept it. */
  formerKey?: string;
}

const isRecord = (value: unknown): value is Saved =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** What was saved, with a default for each key that it lacks, at any depth. */
export function withDefaults<Value>(saved: unknown, defaults: Value): Value {
  if (saved === undefined) return defaults;
  if (!isRecord(saved) || !isRecord(defaults)) return saved as Value;
  const merged = Object.keys(saved).map((key) => [key, withDefaults(saved[key], defaults[key])]);
  return { ...defaults, ...Object.fromEntries(merged) };
}

export function createSavedStore<State>(
  key: string,
  initial: () => State,
  options: SavingOptions<State> = {},
) {
  const { partialize = (state) => state, upgrades = [], formerKey } = options;
  const storage = createJSONStorage<Partial<State>>(() => ({
    getItem: async () =>
      (await AsyncStorage.getItem(key)) ?? (formerKey ? AsyncStorage.getItem(formerKey) : null),
    setItem: (_, value) => AsyncStorage.setItem(key, value),
    removeItem: () => AsyncStorage.removeItem(key),
  }));
  return create<State>()(
    persist(initial, {
      name: key,
      storage,
      partialize,
      version: upgrades.length,
      migrate: (saved, version) =>
        upgrades
          .slice(version)
          .reduce((state, upgrade) => upgrade(state), saved as Saved) as Partial<State>,
      merge: withDefaults,
    }),
  );
}

// Shared, since a second `rehydrate` would make the first return with nothing read.
const readings = new WeakMap<object, Promise<void> | void>();

/** A store's state once its saved copy has been read. Until then it holds its defaults. */
export async function hydrated<State>(store: ReturnType<typeof createSavedStore<State>>) {
  if (!store.persist.hasHydrated()) {
    if (!readings.has(store)) readings.set(store, store.persist.rehydrate());
    await readings.get(store);
    readings.delete(store);
  }
  return store.getState();
}
