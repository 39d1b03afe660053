// Sends an activity's link in one tap.
import type { Activity } from '@nearby/core';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button, toast } from '@/components';
import { shareText } from '@/device/share';
import { useInvitation } from './useInvitation';

interface Props {
  activity: Activity;
  style?: StyleProp<ViewStyle>;
}

export function ShareLinkButton({ activity, style }: Props) {
  const invitation = useInvitation(activity);
  const share = () =>
    void shareText(invitation()).catch(() => toast.error('Sharing did not work. Try again.'));
  return (
    <Button
      label="Share"
      aria-label="Share the link"
      variant="tinted"
      onPress={share}
      style={style}
    />
  );
}
