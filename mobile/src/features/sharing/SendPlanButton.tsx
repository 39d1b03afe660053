// Lets someone who has joined tell a friend where they will be, with whom and until when.
import { planInWords, statusAt, type Activity } from '@nearby/core';
import { Button, toast } from '@/components';
import { useReader } from '@/device/clock';
import { shareText } from '@/device/share';

export function SendPlanButton({ activity }: { activity: Activity }) {
  const isOn = useReader(({ now }) => statusAt(activity, now) === 'published');
  if (!isOn || activity.viewer.state !== 'joined') return null;
  const send = () =>
    void shareText({ title: activity.title, text: planInWords(activity) }).catch(() =>
      toast.error('Sharing did not work. Try again.'),
    );
  return (
    <Button
      compact
      variant="tinted"
      icon="shield-checkmark"
      label="Send my plan to a friend"
      onPress={send}
    />
  );
}
