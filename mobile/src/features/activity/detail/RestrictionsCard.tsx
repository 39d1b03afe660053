// Who can join, in a sentence.
import { describeRestrictions, type Restrictions } from '@nearby/core';
import { Card, Notice, Text } from '@/components';
import { HOST_IS_OUTSIDE } from '@/components/activity/activityWords';

interface Props {
  activity: Restrictions;
  /** Unknown until the detail has loaded. */
  hostMeetsThem: boolean | undefined;
}

export function RestrictionsCard({ activity, hostMeetsThem }: Props) {
  return (
    <Card title="Who can join">
      <Text variant="caption">{describeRestrictions(activity)}</Text>
      {hostMeetsThem === false && <Notice tone="warning" message={HOST_IS_OUTSIDE} />}
    </Card>
  );
}
