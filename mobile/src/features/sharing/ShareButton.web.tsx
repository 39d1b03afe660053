// Shares an activity's link through the browser's share sheet, or else copies it.
import type { Activity } from '@nearby/core';
import { IconButton, toast } from '@/components';
import { useInvitation } from './useInvitation';

async function copy(link: string) {
  try {
    await navigator.clipboard.writeText(link);
    toast.success('Link copied.');
  } catch {
    // A page that is served over plain HTTP has no clipboard.
    window.prompt('Copy this link', link);
  }
}

async function share(invitation: ShareData & { url: string }) {
  try {
    await navigator.share(invitation);
  } catch (error) {
    const dismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!dismissed) await copy(invitation.url);
  }
}

export function ShareButton({ activity }: { activity: Activity }) {
  const invitation = useInvitation(activity);
  return (
    <IconButton
      icon="share-outline"
      label="Share"
      variant="photo"
      onPress={() => void share(invitation())}
    />
  );
}
