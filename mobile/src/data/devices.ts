// Tells the server of this installation. With no push vendor, its token is a random id of its own.
import { deviceSchema, type Device } from '@nearby/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryOptions } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { defineWrite, perform } from '@/api/write';
import { randomId } from '@/device/randomId';

// Not an account's key: the installation stays the same when someone else signs in.
const KEY = 'nearby.installation';

async function installationId() {
  const saved = await AsyncStorage.getItem(KEY);
  if (saved) return saved;
  const id = randomId();
  await AsyncStorage.setItem(KEY, id);
  return id;
}

export const registerDevice = defineWrite<Device, null>({
  name: 'registerDevice',
  send: (body, call) => call('POST /devices', { body }),
  findOut: 'resend',
});

/** As a query, it waits for a connection and is tried again after a failure. */
export const deviceQuery = queryOptions({
  queryKey: ['device'],
  async queryFn() {
    const device = deviceSchema.parse({
      token: await installationId(),
      platform: Platform.OS,
      topics: [],
    });
    await perform(registerDevice, device);
    return device;
  },
  staleTime: Infinity,
});
