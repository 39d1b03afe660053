// The account's settings.
import { signOut } from '@/api/account';
import { Card, confirm, Header, Row, Screen } from '@/components';

async function confirmSignOut() {
  const agreed = await confirm({
    title: 'Sign out?',
    message: 'Drafts on this device are erased.',
    confirmLabel: 'Sign out',
    destructive: true,
  });
  if (agreed) await signOut();
}

export function SettingsScreen() {
  return (
    <Screen header={<Header back title="Settings" />}>
      <Card>
        <Row danger icon="log-out" title="Sign out" onPress={() => void confirmSignOut()} />
      </Card>
    </Screen>
  );
}
