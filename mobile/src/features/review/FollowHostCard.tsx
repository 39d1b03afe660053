// After a good review of the host: the offer to hear of their next activity.
import { isPositive, type Reviewee } from '@nearby/core';
import { Card, Row } from '@/components';
import { TellMeButton } from '@/components/TellMeButton';

export function FollowHostCard({ reviewed }: { reviewed: Reviewee[] }) {
  const host = reviewed.find(({ isHost, stars }) => isHost && stars && isPositive(stars));
  if (!host) return null;
  const when = `when ${host.displayName} hosts again`;
  return (
    <Card>
      <Row
        title={`Hear ${when}`}
        subtitle="They do not see that you asked."
        trailing={<TellMeButton brief criteria={{ hostId: host.id }} when={when} />}
      />
    </Card>
  );
}
