// Who can join, in a sentence.
import { describeRestrictions, type Activity } from '@nearby/core';
import { Card, Notice, Text } from '@/components';
import { HOST_IS_OUTSIDE } from '@/components/activity/activityWords';

export function RestrictionsCard({ activity }: { activity: Activity }) {
  return (
    <Card title="Who can join">
      <Text variant="caption">{describeRestrictions(activity)}</Text>
      {!activity.hostMeetsRestrictions && <Notice tone="warning" message={HOST_IS_OUTSIDE} />}
    </Card>
  );
}
