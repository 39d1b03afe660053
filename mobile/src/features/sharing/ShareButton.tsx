// Shares an activity through the phone's share sheet, as a link or as a calendar file.
import type { Activity } from '@nearby/core';
import { useState } from 'react';
import { IconButton, Row, Sheet, toast } from '@/components';
import { shareCalendarFile, shareText } from '@/device/share';
import { calendarFileOf } from '@/data/calendarFile';
import { useInvitation } from './useInvitation';

export function ShareButton({ activity }: { activity: Activity }) {
  const invitation = useInvitation(activity);
  const [open, setOpen] = useState(false);

  function send(share: () => Promise<unknown>) {
    setOpen(false);
    share().catch(() => toast.error('Sharing did not work. Try again.'));
  }

  return (
    <>
      <IconButton
        icon="share-outline"
        label="Share"
        variant="photo"
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title="Share">
        <Row
          icon="link"
          title="Send the link"
          subtitle="Shows the time and the town, without an account."
          onPress={() => send(() => shareText(invitation()))}
        />
        <Row
          icon="calendar"
          title="Send a calendar file"
          subtitle="Includes the exact place."
          onPress={() => send(async () => shareCalendarFile(calendarFileOf(activity)))}
        />
      </Sheet>
    </>
  );
}
