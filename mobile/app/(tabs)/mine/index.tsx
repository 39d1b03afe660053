import { UpcomingList } from '@/features/myActivities/UpcomingList';
import { useUpcomingList } from '@/features/myActivities/useMyActivities';

export default function UpcomingRoute() {
  return <UpcomingList {...useUpcomingList()} />;
}
