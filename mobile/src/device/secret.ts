// A secret, such as the session token, in the phone's keychain.
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

// Background sync reads the token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretsOutlastUninstall = Platform.OS === 'ios';

export const secret = (key: string) => ({
  read: () => SecureStore.getItemAsync(key, OPTIONS),
  write: (value: string) => SecureStore.setItemAsync(key, value, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(key, OPTIONS),
});
