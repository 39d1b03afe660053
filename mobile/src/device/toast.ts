// Short messages, which screen readers speak too. Any layer may raise one; ToastHost draws it.
import { AccessibilityInfo } from 'react-native';
import { hideMessage, showMessage } from 'react-native-flash-message';
import { create } from 'zustand';

interface Toast {
  message: string;
  tone?: 'success' | 'info' | 'danger';
  action?: { label: string; onPress: () => void };
}

export const useToast = create<Toast>(() => ({ message: '' }));

/** Returns a function that takes the toast away, unless another has replaced it. */
const show = (tone: Toast['tone']) => (message: string, action?: Toast['action']) => {
  useToast.setState({ message, tone, action });
  showMessage({ message, duration: action ? 8000 : 4000 });
  AccessibilityInfo.announceForAccessibility(message);
  const shown = useToast.getState();
  return () => {
    if (useToast.getState() === shown) hideMessage();
  };
};

export const toast = {
  success: show('success'),
  info: show('info'),
  error: show('danger'),
  retry: (message: string, onPress: () => void) =>
    show('danger')(message, { label: 'Retry', onPress }),
  hide: () => hideMessage(),
};
