import { useLocalSearchParams } from 'expo-router';
import { EditActivity } from '@/features/hosting/EditActivity';

export default function EditActivityRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditActivity id={id} />;
}
