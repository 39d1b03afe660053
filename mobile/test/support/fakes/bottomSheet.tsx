// The sheet without its animation. Unlike the library's mock, it shows content only while open.
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';

interface Props {
  ref: Ref<unknown>;
  onDismiss?: () => void;
  children: ReactNode;
}

function MockModal({ ref, onDismiss, children }: Props) {
  const [open, setOpen] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setOpen(true),
    dismiss() {
      setOpen(false);
      onDismiss?.();
    },
  }));
  return open ? children : null;
}

jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModal: MockModal,
  useBottomSheetInternal: () => null,
}));
