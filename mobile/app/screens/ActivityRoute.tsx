import { ActivityScreen } from '@/features/activity/detail/ActivityScreen';
import type { RouteProps } from '@/navigation/screens';

export function ActivityRoute({ route }: RouteProps<'Activity'>) {
  const { id } = route.params;
  return <ActivityScreen id={id} />;
}
