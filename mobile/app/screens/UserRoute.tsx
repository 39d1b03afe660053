import type { RouteProps } from '@/navigation/screens';
import { Profile } from './Profile';

export function UserRoute({ route }: RouteProps<'User'>) {
  return <Profile back id={route.params.id} />;
}
