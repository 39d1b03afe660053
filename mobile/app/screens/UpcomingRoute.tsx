import { UpcomingList } from '@/features/myActivities/UpcomingList';
import { useUpcomingList } from '@/features/myActivities/useMyActivities';

export function UpcomingRoute() {
  return <UpcomingList {...useUpcomingList()} />;
}
