// The row in Settings that opens the blocked list.
import { useNavigation } from '@react-navigation/native';
import { Row } from '@/components';

export function BlockedRow() {
  const navigation = useNavigation();
  return <Row icon="ban" title="Blocked people" onPress={() => navigation.navigate('Blocked')} />;
}
