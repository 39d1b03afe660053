// Shares an activity's link through the browser's share sheet, or else copies it.
import type { Activity } from '@nearby/core';
import { IconButton } from '@/components';
import { shareText } from '@/device/share';
import { useInvitation } from './useInvitation';

export function ShareButton({ activity }: { activity: Activity }) {
  const invitation = useInvitation(activity);
  return (
    <IconButton
      icon="share-outline"
      label="Share"
      variant="photo"
      onPress={() => void shareText(invitation())}
    />
  );
}
