import { useMe } from '@/store/session';
import { Profile } from './Profile';

export function ProfileRoute() {
  return <Profile id={useMe()?.id ?? ''} />;
}
