// The keychain. While `broken`, reading it throws, as it does after some restores from backup.
const mockKeychain = { items: new Map<string, string>(), broken: false };

jest.mock('expo-secure-store', () => ({
  async getItemAsync(key: string) {
    if (mockKeychain.broken) throw new Error('Could not decrypt the value.');
    return mockKeychain.items.get(key) ?? null;
  },
  setItemAsync: async (key: string, value: string) => void mockKeychain.items.set(key, value),
  deleteItemAsync: async (key: string) => void mockKeychain.items.delete(key),
}));

export const keychain = mockKeychain;

export function reset() {
  keychain.items.clear();
  keychain.broken = false;
}
