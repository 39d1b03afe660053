// The session token in a browser, which has no keychain.
const KEY = 'nearby.token';

export const tokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (token: string) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
