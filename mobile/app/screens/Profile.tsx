// A profile with what other features add to it, for its tab and for a link to someone.
import { ProfileScreen } from '@/features/profile/ProfileScreen';
import { useProfile } from '@/features/profile/useProfile';
import { BlockButton } from '@/features/safety/BlockButton';
import { PersonMenu } from '@/features/safety/PersonMenu';

const PARTS = { BlockButton, PersonMenu };

export function Profile({ id, back }: { id: string; back?: boolean }) {
  return <ProfileScreen profile={useProfile(id)} parts={PARTS} back={back} />;
}
