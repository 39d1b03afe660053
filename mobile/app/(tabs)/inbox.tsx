import { InboxScreen } from '@/features/inbox/InboxScreen';
import { useInbox } from '@/features/inbox/useInbox';

export default function InboxRoute() {
  return <InboxScreen {...useInbox()} />;
}
