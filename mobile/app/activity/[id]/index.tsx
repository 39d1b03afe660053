import { useLocalSearchParams } from 'expo-router';
import { ActivityScreen } from '@/features/activity/detail/ActivityScreen';

export default function ActivityRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ActivityScreen key={id} id={id} />;
}
