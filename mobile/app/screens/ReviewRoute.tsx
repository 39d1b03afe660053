import { ReviewScreen } from '@/features/review/ReviewScreen';
import { useReview } from '@/features/review/useReview';
import { LowRatingActions } from '@/features/safety/LowRatingActions';
import type { RouteProps } from '@/navigation/screens';

const PARTS = { LowRatingActions };

export function ReviewRoute({ route }: RouteProps<'Review'>) {
  const { id } = route.params;
  return <ReviewScreen review={useReview(id)} parts={PARTS} />;
}
