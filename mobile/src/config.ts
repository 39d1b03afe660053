// The build's settings, as app.config.ts took them from the environment.
import Constants from 'expo-constants';
import { Platform } from 'react-native';

interface Extra {
  variant?: string;
  serverUrl?: string;
  mapboxToken?: string;
  sentryDsn?: string;
  remotePush?: boolean;
}

const extra: Extra = Constants.expoConfig?.extra ?? {};

/** The web build is served by the server; a development build finds it beside the bundler. */
function defaultServerUrl() {
  if (Platform.OS === 'web') return window.location.origin;
  const bundlerHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return `http://${bundlerHost ?? 'localhost'}:3000`;
}

export const config = {
  ...extra,
  version: Constants.expoConfig?.version,
  serverUrl: (extra.serverUrl || defaultServerUrl()).replace(/\/+$/, ''),
};
