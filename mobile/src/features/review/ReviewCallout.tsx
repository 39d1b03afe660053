// On a past activity's detail screen: asks for the reviews that are still open.
import { countOf, type Activity } from '@nearby/core';
import { Card, Text } from '@/components';
import { ReviewBadge } from '@/components/activity/ReviewBadge';
import { awaitsReviews } from '@/components/activity/reviewWindow';
import { useReader } from '@/device/clock';

export function ReviewCallout({ activity }: { activity: Activity }) {
  const { now } = useReader();
  if (!awaitsReviews(activity, now)) return null;
  const people = countOf(activity.viewer.reviewsPending, 'person', 'people');

  return (
    <Card title="How was it?">
      <Text variant="caption">
        {`You have ${people} to review. Reviews help others decide whom to meet.`}
      </Text>
      <ReviewBadge activity={activity} />
    </Card>
  );
}
