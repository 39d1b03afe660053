// Gives up its foot to the keyboard. Its parent must start at the top of the window.
import { KeyboardAvoidingView, type ViewProps } from 'react-native';

export function AboveKeyboard(props: ViewProps) {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
