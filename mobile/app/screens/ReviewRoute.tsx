import { ReviewScreen } from '@/features/review/ReviewScreen';
import { useReview } from '@/features/review/useReview';
import type { RouteProps } from '@/navigation/screens';

export function ReviewRoute({ route }: RouteProps<'Review'>) {
  const { id } = route.params;
  return <ReviewScreen review={useReview(id)} />;
}
