// Gives up its foot to the keyboard. Its parent must start at the top of the window.
// React Native's own view misses a keyboard that is already open on Android, and leaves a gap there.
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import * as Controller from 'react-native-keyboard-controller';

export function KeyboardProvider({ children }: { children: ReactNode }) {
  // Preloading flashes the keyboard over the splash screen on iOS.
  return <Controller.KeyboardProvider preload={false}>{children}</Controller.KeyboardProvider>;
}

export function AboveKeyboard(props: ViewProps) {
  return <Controller.KeyboardAvoidingView behavior="padding" {...props} />;
}
