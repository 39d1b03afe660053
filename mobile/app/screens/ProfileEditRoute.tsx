import { ProfileEdit } from '@/features/profileSetup/ProfileEdit';
import { useMe } from '@/store/session';

export function ProfileEditRoute() {
  const me = useMe();
  return me && <ProfileEdit me={me} />;
}
