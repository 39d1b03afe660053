import { ProfileScreen } from '@/features/profile/ProfileScreen';
import { useProfile } from '@/features/profile/useProfile';
import type { RouteProps } from '@/navigation/screens';

export function UserRoute({ route }: RouteProps<'User'>) {
  const { id } = route.params;
  return <ProfileScreen back profile={useProfile(id)} />;
}
