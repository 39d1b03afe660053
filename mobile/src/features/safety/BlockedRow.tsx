// The row in Settings that opens the blocked list.
import { router } from 'expo-router';
import { Row } from '@/components';

export const BlockedRow = () => (
  <Row icon="ban" title="Blocked people" onPress={() => router.push('/settings/blocked')} />
);
