// Says that the screen shows saved data, for as long as the server cannot be reached.
import { useOnline } from '@/api/connection';
import { Notice, type NoticeProps } from './Notice';

export function OfflineBanner(props: Partial<Pick<NoticeProps, 'message' | 'style'>>) {
  if (useOnline()) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title="Offline"
      message="Showing what was last loaded."
      {...props}
    />
  );
}
