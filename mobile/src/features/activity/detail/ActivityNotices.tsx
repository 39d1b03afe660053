// What someone must know before they read the rest of an activity.
import { isolated, REQUEST_LAPSED, type ActivityDetail } from '@nearby/core';
import { useOnline } from '@/api/connection';
import { Notice, OfflineBanner } from '@/components';
import type { Standing } from '@/data/standing';

interface Props {
  standing: Standing | null;
  detail: ActivityDetail | undefined;
  onRetry?: () => void;
}

export function ActivityNotices({ standing, detail, onRetry }: Props) {
  const online = useOnline();
  const isOver = standing?.kind === 'cancelled' || standing?.kind === 'ended';
  const hasStarted = standing?.kind === 'underway' || standing?.kind === 'ended';

  return (
    <>
      <OfflineBanner message="This may be out of date. Joining and leaving need a connection." />
      {online && onRetry && (
        <Notice
          tone="warning"
          message="The latest details did not load."
          action={{ label: 'Try again', onPress: onRetry }}
        />
      )}
      {standing?.kind === 'cancelled' && (
        <Notice
          tone="danger"
          icon="close-circle"
          title="Cancelled"
          message={
            detail?.cancelReason
              ? `The host says: “${isolated(detail.cancelReason)}”`
              : 'This activity will not take place.'
          }
        />
      )}
      {standing?.kind === 'underway' && (
        <Notice
          tone={standing.attending ? 'success' : 'info'}
          icon="time"
          title="Happening now"
          message={
            standing.attending
              ? 'Late or lost? Message the group. You can review each other when it ends.'
              : 'It has started, so nobody else can join.'
          }
        />
      )}
      {standing?.kind === 'ended' && <Notice icon="flag" message="This activity has ended." />}
      {hasStarted && detail?.approval && detail.viewer.state === 'waiting' && (
        <Notice tone="warning" icon="hourglass" message={`${REQUEST_LAPSED}.`} />
      )}
      {detail?.blockedPersonGoing && !isOver && (
        <Notice tone="warning" icon="ban" message="Someone you blocked is going" />
      )}
    </>
  );
}
