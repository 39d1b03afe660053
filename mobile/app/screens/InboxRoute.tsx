import { InboxScreen } from '@/features/notifications/inbox/InboxScreen';
import { useInbox } from '@/features/notifications/inbox/useInbox';

export function InboxRoute() {
  return <InboxScreen {...useInbox()} />;
}
