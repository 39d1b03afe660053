import { ProfileScreen } from '@/features/profile/ProfileScreen';
import { useProfile } from '@/features/profile/useProfile';
import { useMe } from '@/store/session';

export function ProfileRoute() {
  return <ProfileScreen profile={useProfile(useMe()?.id ?? '')} />;
}
