// Gives up its foot to the keyboard. Its parent must start at the top of the window.
// React Native's own view misses a keyboard that is already open on Android, and leaves a gap there.
import type { ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

export function AboveKeyboard(props: ViewProps) {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
