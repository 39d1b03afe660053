// Whether the on-screen keyboard is taking room. A browser never says so.
import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange: () => void) {
  const listeners = (['keyboardDidShow', 'keyboardDidHide'] as const).map((event) =>
    Keyboard.addListener(event, onChange),
  );
  return () => listeners.forEach((listener) => listener.remove());
}

export const useKeyboardOpen = () => useSyncExternalStore(subscribe, () => Keyboard.isVisible());
