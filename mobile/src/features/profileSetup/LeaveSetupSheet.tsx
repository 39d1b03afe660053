// The two ways out of an unfinished sign-up.
import { Row, Sheet } from '@/components';
import { useAccountDeletion } from '@/components/useAccountDeletion';
import { signOut } from '@/data/account';

export function LeaveSetupSheet({ open, onClose }: { open: boolean; onClose: () => void }) {
  const deletion = useAccountDeletion('signUp');
  return (
    <Sheet open={open} onClose={onClose} title="Leave setup?">
      <Row
        icon="log-out"
        title="Sign out"
        subtitle="Your number stays signed up. Your answers are not kept."
        onPress={() => void signOut()}
      />
      <Row
        danger
        icon="trash"
        title="Delete my sign-up"
        subtitle={deletion.busy ? 'Deleting…' : 'Your number is erased too.'}
        disabled={deletion.busy}
        onPress={deletion.ask}
      />
    </Sheet>
  );
}
