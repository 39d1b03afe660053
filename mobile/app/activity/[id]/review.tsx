import { useLocalSearchParams } from 'expo-router';
import { ReviewScreen } from '@/features/review/ReviewScreen';
import { useReview } from '@/features/review/useReview';

export default function ReviewRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReviewScreen review={useReview(id)} />;
}
