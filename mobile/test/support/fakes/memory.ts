// What the app's stores hold in memory, which is lost when the app closes.
const mockStores = [];

jest.mock('@/store/savedStore', () => {
  const actual = jest.requireActual('@/store/savedStore');
  return {
    ...actual,
    createSavedStore(...details) {
      mockStores.push(actual.createSavedStore(...details));
      return mockStores.at(-1);
    },
  };
});

const forget = () =>
  Promise.all(mockStores.map((store) => store.setState(store.getInitialState(), true)));

/** Leaves each store with only what it can read back from the device. */
export async function reloadStores() {
  const storage = require('@react-native-async-storage/async-storage');
  const onDisk = await storage.multiGet(await storage.getAllKeys());
  await forget();
  await storage.multiSet(onDisk);
  await Promise.all(mockStores.map((store) => store.persist.rehydrate()));
}

export const reset = () => void forget();
