import { useLocalSearchParams } from 'expo-router';
import { ProfileScreen } from '@/features/profile/ProfileScreen';
import { useProfile } from '@/features/profile/useProfile';

export default function ProfileRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProfileScreen back profile={useProfile(id)} />;
}
