// Draws the current toast.
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToast } from '@/device/toast';
import { makeStyles, shadows, sizes, space } from '@/theme';
import { Notice } from './Notice';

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
  toast: {
    marginHorizontal: space.lg,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
    ...shadows.floating,
  },
}));
