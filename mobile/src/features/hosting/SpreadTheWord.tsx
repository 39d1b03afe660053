// After Publish: offers to share the link, and to tell last time's group.
import { frozenRefusal, type Activity } from '@nearby/core';
import { useOnline } from '@/api/connection';
import { useWrite } from '@/api/useWrite';
import { Button, Card, IconButton, Row, toast } from '@/components';
import { tellLastGroup } from '@/data/hosting';
import { useReader } from '@/device/clock';
import { useJustPublished } from './justPublished';
import type { HostingParts } from './parts';

export function SpreadTheWord({ activity, parts }: { activity: Activity; parts: HostingParts }) {
  const { id, pastId } = useJustPublished();
  const online = useOnline();
  const isTooLate = useReader(({ now }) => frozenRefusal(activity, now) !== null);
  const telling = useWrite(tellLastGroup, {
    onDone() {
      useJustPublished.setState({ pastId: null });
      toast.success('Last time’s group has been told.');
    },
  });
  if (id !== activity.id || isTooLate) return null;

  return (
    <Card>
      <Row
        icon="megaphone"
        title="Spread the word"
        subtitle="Friends can open the link without an account."
        trailing={
          <IconButton
            icon="close"
            label="Dismiss"
            variant="plain"
            onPress={() => void useJustPublished.setState({ id: null })}
          />
        }
      />
      {pastId && (
        <Button
          label="Tell last time’s group"
          disabled={!online}
          busy={telling.busy}
          onPress={() => telling.run({ id, pastId })}
        />
      )}
      <parts.ShareLinkButton activity={activity} />
    </Card>
  );
}
