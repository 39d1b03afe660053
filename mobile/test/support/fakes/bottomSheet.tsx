// The sheet without its animation. Unlike the library's mock, it shows content only while open,
// and through the library's own portal, so away from its screen and a render late.
import { Portal as MockPortal } from '@gorhom/portal';
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { View as MockView } from 'react-native';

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
  return open ? (
    <MockPortal>
      <MockView>{children}</MockView>
    </MockPortal>
  ) : null;
}

jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModalProvider: require('@gorhom/portal').PortalProvider,
  BottomSheetModal: MockModal,
  useBottomSheetInternal: () => null,
}));
