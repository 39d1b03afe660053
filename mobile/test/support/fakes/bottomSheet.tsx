// The sheet without its animation. Unlike the library's mock, it is gone once it has been closed,
// and its text input is the real one.
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { View as MockView } from 'react-native';

type KeyboardState = { target?: number };

let keyboard: KeyboardState = {};

const internals = {
  textInputNodesRef: { current: new Set() },
  animatedKeyboardState: {
    get: () => keyboard,
    set: (change: (state: KeyboardState) => KeyboardState) => (keyboard = change(keyboard)),
  },
};

function MockSheet({ ref, children }: { ref: Ref<unknown>; children: ReactNode }) {
  const { BottomSheetInternalProvider } = require('@gorhom/bottom-sheet/src/contexts/internal');
  const [open, setOpen] = useState(true);
  useImperativeHandle(ref, () => ({ forceClose: () => setOpen(false) }));
  if (!open) return null;
  return (
    <BottomSheetInternalProvider value={internals}>
      <MockView>{children}</MockView>
    </BottomSheetInternalProvider>
  );
}

jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  ...require('@gorhom/bottom-sheet/src/hooks/useBottomSheetInternal'),
  __esModule: true,
  default: MockSheet,
  BottomSheetTextInput: require('@gorhom/bottom-sheet/src/components/bottomSheetTextInput').default,
}));

/** The input for which the sheet would rise above the keyboard. */
export const inputLiftingSheet = () => keyboard.target;

export const reset = () => (keyboard = {});
