import { EditActivity } from '@/features/hosting/EditActivity';
import type { RouteProps } from '@/navigation/screens';

export function EditActivityRoute({ route }: RouteProps<'EditActivity'>) {
  const { id } = route.params;
  return <EditActivity id={id} />;
}
