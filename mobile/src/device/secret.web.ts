// A secret, such as the session token, in a browser, which has no keychain.
export const secretsOutlastUninstall = false;

export const secret = (key: string) => ({
  read: async () => localStorage.getItem(key),
  write: async (value: string) => localStorage.setItem(key, value),
  clear: async () => localStorage.removeItem(key),
});
