// Short messages at the top of the screen, which screen readers speak too.
import { AccessibilityInfo } from 'react-native';
import FlashMessage, { hideMessage, showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { makeStyles, shadows, sizes, space } from '@/theme';
import { Notice, type NoticeProps } from './Notice';

type Action = NoticeProps['action'];

const useToast = create<NoticeProps>(() => ({ message: '' }));

const show = (tone: NoticeProps['tone']) => (message: string, action?: Action) => {
  useToast.setState({ message, tone, action });
  showMessage({ message, duration: action ? 8000 : 4000 });
  AccessibilityInfo.announceForAccessibility(message);
};

export const toast = {
  success: show('success'),
  info: show('info'),
  error: show('danger'),
  retry: (message: string, onPress: () => void) =>
    show('danger')(message, { label: 'Retry', onPress }),
};

function Toast() {
  const styles = useStyles();
  const { message, tone, action } = useToast();
  const act = () => {
    hideMessage();
    action?.onPress();
  };
  return (
    <Notice
      message={message}
      tone={tone}
      action={action && { label: action.label, onPress: act }}
      style={styles.toast}
    />
  );
}

export function ToastHost() {
  // Below the title bar, so that a toast never covers Back.
  const top = useSafeAreaInsets().top + sizes.touch + space.gutter;
  // The library's closing animation ends by wiping the message, even a new one shown meanwhile.
  return (
    <FlashMessage animated={false} position={{ top, left: 0, right: 0 }} MessageComponent={Toast} />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  toast: { marginHorizontal: space.lg, backgroundColor: colors.card, ...shadows.floating },
}));
