// Tells the server of this device: its push token and toggles, or else a random id of its own.
import { deviceSchema, TOPICS, type Device } from '@nearby/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { read } from '@/api/client';
import { readAgain } from '@/api/queryClient';
import { defineWrite, perform } from '@/api/write';
import { config } from '@/config';
import { giveUpPushToken, pushToken, watchPushToken } from '@/device/pushes';
import { randomId } from '@/device/randomId';
import { createAccountStore, onSignOut } from '@/store/accountStorage';
import { readLocalSettings, useLocalSettings } from '@/store/localSettings';
import { hydrated } from '@/store/savedStore';

// Not an account's key: the installation stays the same when someone else signs in.
const KEY = 'nearby.installation';

async function installationId() {
  const saved = await AsyncStorage.getItem(KEY);
  if (saved) return saved;
  const id = randomId();
  await AsyncStorage.setItem(KEY, id);
  return id;
}

/** The push token that the server has. */
const useRegistered = createAccountStore<{ token?: string }>('pushToken', () => ({}));

const registeredToken = async () => (await hydrated(useRegistered)).token;

export const getsPushes = async () => (await registeredToken()) !== undefined;

/** A phone without Google's services never gets one. A passing failure keeps the last. */
async function tokenToRegister(signal: AbortSignal) {
  const isWanted = config.remotePush && (await read('GET /meta', { signal })).sendsPushes;
  return isWanted ? pushToken().catch(registeredToken) : undefined;
}

export const registerDevice = defineWrite<Device, null>({
  name: 'registerDevice',
  send: (body, call) => call('POST /devices', { body }),
  findOut: 'resend',
});

async function describeDevice(token: string | undefined) {
  const [earlier, { notify }] = await Promise.all([registeredToken(), readLocalSettings()]);
  return deviceSchema.parse({
    token: token ?? (await installationId()),
    platform: Platform.OS,
    topics: token ? TOPICS.filter((topic) => notify[topic]) : [],
    replaces: earlier === token ? undefined : earlier,
  });
}

/** One at a time, or the server could end up with the earlier of two quick changes. */
const mutex = new Mutex();

/** As a query, it waits for a connection and is tried again after a failure. */
export const deviceQuery = queryOptions({
  queryKey: ['device'],
  async queryFn({ signal }) {
    const token = await tokenToRegister(signal);
    return mutex.runExclusive(async () => {
      const device = await describeDevice(token);
      if (signal.aborted) return null;
      await perform(registerDevice, device);
      await useRegistered.setState({ token });
      return device;
    });
  },
  staleTime: Infinity,
});

const registerAgain = () => void readAgain(deviceQuery);

/** Mounted once. */
export function useDeviceRegistration() {
  useQuery(deviceQuery);
  useEffect(() => {
    if (!config.remotePush) return;
    const stops = [
      watchPushToken(registerAgain),
      useLocalSettings.subscribe(({ notify }, before) => {
        if (notify !== before.notify) registerAgain();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
}

// After a sign-out without a connection, the server goes on pushing until it has been told.
onSignOut(async () => {
  if (await getsPushes()) giveUpPushToken().catch(() => undefined);
});
