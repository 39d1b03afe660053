import { PastList } from '@/features/myActivities/PastList';
import { usePastList } from '@/features/myActivities/useMyActivities';

export function PastRoute() {
  return <PastList {...usePastList()} />;
}
