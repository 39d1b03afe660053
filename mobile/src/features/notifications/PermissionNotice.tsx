// Says that notifications are not allowed, and offers the way to allow them.
import { Notice, type NoticeProps } from '@/components/Notice';
import { whenDenied } from '@/device/notifications';
import { askPermission, usePermission } from './permission';
import { OnTimeNotice } from './reminders/OnTime';

export function PermissionNotice({ style }: Pick<NoticeProps, 'style'>) {
  const { permission } = usePermission();
  if (permission === 'denied') {
    return <Notice tone="warning" icon="notifications-off" style={style} {...whenDenied} />;
  }
  if (permission === 'granted') return <OnTimeNotice style={style} />;
  if (permission !== 'undetermined') return null;
  return (
    <Notice
      icon="notifications"
      message="Get reminders, and hear when an activity moves or is cancelled."
      action={{ label: 'Turn on', onPress: () => void askPermission() }}
      style={style}
    />
  );
}
