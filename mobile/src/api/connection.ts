// Whether the server can be reached. Queries pause while it cannot, and resume by themselves.
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { config } from '@/config';

const PROBE_EVERY_MS = 3000;
const PROBE_TIMEOUT_MS = 8000;

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);

export const useOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());

let probing = false;

export async function probeServer() {
  if (probing) return;
  probing = true;
  const reachable = await axios
    .get(`${config.serverUrl}/health`, { timeout: PROBE_TIMEOUT_MS })
    .then(
      () => true,
      () => false,
    );
  probing = false;
  onlineManager.setOnline(reachable);
}

/** Follows the network and the app's focus until the returned function is called. */
export function watchConnection() {
  // By default NetInfo would ping a third party's host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else recover();
  });
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    recover();
  });
  const timer = setInterval(recover, PROBE_EVERY_MS);

  return () => {
    stopNetInfo();
    appState.remove();
    clearInterval(timer);
  };
}

function recover() {
  if (!onlineManager.isOnline() && focusManager.isFocused()) void probeServer();
}
