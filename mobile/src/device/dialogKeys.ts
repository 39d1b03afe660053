// A dialog's keyboard handling in a browser. Phones have Back and the screen reader's own gesture.
import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Does nothing without `onEscape`, as while the dialog slides away. */
export type UseDialogKeys = (dialog: RefObject<View | null>, onEscape?: () => void) => void;

export const useDialogKeys: UseDialogKeys = () => undefined;
