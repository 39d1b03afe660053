// Android draws edge to edge, so it does not resize for the keyboard. KeyboardAvoidingView misses
// a keyboard that is already open there, and keeps a gap as high as the system bars once it closes.
import { useState, useSyncExternalStore } from 'react';
import { Keyboard, View, type ViewProps } from 'react-native';

function watchKeyboard(listener: () => void) {
  const shown = Keyboard.addListener('keyboardDidShow', listener);
  const hidden = Keyboard.addListener('keyboardDidHide', listener);
  return () => {
    shown.remove();
    hidden.remove();
  };
}

export function AboveKeyboard({ style, ...rest }: ViewProps) {
  const keyboardTop = useSyncExternalStore(watchKeyboard, () => Keyboard.metrics()?.screenY);
  const [foot, setFoot] = useState(0);
  return (
    <View
      {...rest}
      onLayout={({ nativeEvent: { layout } }) => setFoot(layout.y + layout.height)}
      style={[style, { paddingBottom: Math.max(0, foot - (keyboardTop ?? foot)) }]}
    />
  );
}
