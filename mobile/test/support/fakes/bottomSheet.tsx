// The sheet without its animation. Unlike the library's mock, it is gone once it has been closed.
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { View as MockView } from 'react-native';

function MockSheet({ ref, children }: { ref: Ref<unknown>; children: ReactNode }) {
  const [open, setOpen] = useState(true);
  useImperativeHandle(ref, () => ({ forceClose: () => setOpen(false) }));
  return open ? <MockView>{children}</MockView> : null;
}

jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  __esModule: true,
  default: MockSheet,
  useBottomSheetInternal: () => null,
}));
