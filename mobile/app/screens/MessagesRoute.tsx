import { ThreadScreen } from '@/features/messages/ThreadScreen';
import { useThread } from '@/features/messages/useThread';
import { MessageReport } from '@/features/safety/MessageReport';
import type { RouteProps } from '@/navigation/screens';

const PARTS = { MessageReport };

export function MessagesRoute({ route }: RouteProps<'Messages'>) {
  const { id } = route.params;
  return <ThreadScreen thread={useThread(id)} parts={PARTS} />;
}
