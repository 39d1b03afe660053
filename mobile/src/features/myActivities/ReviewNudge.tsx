// Says how many activities wait for the person's reviews, and leads to the one that closes first.
import { countOf, isolated, toMs } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { Notice } from '@/components';
import { timeLeft } from '@/components/activity/reviewWindow';
import { useSheetAhead, waitingReviewsQuery } from '@/data/reviews';
import { useReader } from '@/device/clock';
import { space } from '@/theme';

export function ReviewNudge() {
  const navigation = useNavigation();
  const { now } = useReader();
  const { next, activityCount = 0 } = useQuery(waitingReviewsQuery).data ?? {};
  useSheetAhead(next?.activityId);
  if (!next || now >= toMs(next.closesAt)) return null;

  return (
    <Notice
      icon="star"
      title={`${countOf(activityCount, 'activity', 'activities')} to review`}
      message={`${isolated(next.title)} · ${timeLeft(next.closesAt, now)}`}
      action={{
        label: 'Review',
        onPress: () => navigation.navigate('Review', { id: next.activityId }),
      }}
      style={{ marginTop: space.lg }}
    />
  );
}
