// Asks before something that is hard to undo. Alert.alert would do nothing in a browser.
import { Modal, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { onSignOut } from '@/store/accountStorage';
import { makeStyles, sizes, space } from '@/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';
import { useJustChanged } from './useJustChanged';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const useAsked = create<{ asked?: Question & { resolve: (agreed: boolean) => void } }>(() => ({}));

function answerConfirm(agreed: boolean) {
  useAsked.getState().asked?.resolve(agreed);
  useAsked.setState({ asked: undefined });
}

export const declineConfirm = () => answerConfirm(false);

onSignOut(declineConfirm);

export function confirm(question: Question): Promise<boolean> {
  declineConfirm();
  return new Promise((resolve) => useAsked.setState({ asked: { ...question, resolve } }));
}

export function ConfirmHost() {
  const styles = useStyles();
  const { asked } = useAsked();
  const held = useJustChanged(asked);
  const { top, bottom } = useSafeAreaInsets();
  if (!asked) return null;
  const clearOfBars = { paddingTop: top + space.xl, paddingBottom: bottom + space.xl };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={asked.title}
      onRequestClose={declineConfirm}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={[styles.centre, clearOfBars]}>
        <Card style={styles.dialog}>
          <Text role="heading" variant="cardTitle">
            {asked.title}
          </Text>
          {asked.message && <Text color="muted">{asked.message}</Text>}
          <Button
            label={asked.confirmLabel}
            variant={asked.destructive ? 'danger' : 'primary'}
            held={held}
            onPress={() => answerConfirm(true)}
            style={styles.first}
          />
          <Button
            label={asked.cancelLabel ?? 'Cancel'}
            variant="plain"
            held={held}
            onPress={declineConfirm}
          />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: { width: '100%', maxWidth: sizes.dialog, padding: 20, paddingBottom: space.md },
  first: { marginTop: space.sm },
}));
