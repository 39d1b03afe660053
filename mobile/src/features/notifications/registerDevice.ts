// Tells the server of this installation. With no push vendor, its token is a random id of its own.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { Platform } from 'react-native';
import { api } from '@/api/client';

// Not an account's key: the installation stays the same when someone else signs in.
const KEY = 'nearby.installation';

async function installationId() {
  const saved = await AsyncStorage.getItem(KEY);
  if (saved) return saved;
  // Not randomUUID, which browsers withhold from a page served without TLS.
  const bytes = getRandomValues(new Uint8Array(16));
  const id = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await AsyncStorage.setItem(KEY, id);
  return id;
}

export async function registerDevice() {
  const device = { token: await installationId(), platform: Platform.OS };
  await api.post('/devices', device);
  return device;
}
