// The row in Settings that deletes the account, after saying what that does.
import { ActivityIndicator } from 'react-native';
import { useWrite } from '@/api/useWrite';
import { confirm, Row } from '@/components';
import { deleteAccount } from '@/data/account';
import { useTheme } from '@/theme';

const CONSEQUENCES = [
  'Your phone number, name, birth date and photos are erased, and your trust score is lost.',
  'Upcoming activities that you host are cancelled and their guests are told. Your spots in others are freed.',
  'Reviews that you wrote keep counting, without your name.',
  'This cannot be undone.',
];

export function DeleteAccountRow() {
  const { colors } = useTheme();
  const { run, busy } = useWrite(deleteAccount);

  async function ask() {
    const agreed = await confirm({
      title: 'Delete your account?',
      message: CONSEQUENCES.join('\n\n'),
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      destructive: true,
    });
    if (agreed) run(null);
  }

  return (
    <Row
      danger
      icon="trash"
      title="Delete account"
      aria-busy={busy}
      disabled={busy}
      trailing={busy ? <ActivityIndicator aria-hidden color={colors.danger} /> : undefined}
      onPress={() => void ask()}
    />
  );
}
