// The row in Settings that deletes the account.
import { ActivityIndicator } from 'react-native';
import { Row } from '@/components';
import { useAccountDeletion } from '@/components/useAccountDeletion';
import { useTheme } from '@/theme';

export function DeleteAccountRow() {
  const { colors } = useTheme();
  const { ask, busy } = useAccountDeletion('account');
  return (
    <Row
      danger
      icon="trash"
      title="Delete account"
      aria-busy={busy}
      disabled={busy}
      trailing={busy ? <ActivityIndicator aria-hidden color={colors.danger} /> : undefined}
      onPress={ask}
    />
  );
}
