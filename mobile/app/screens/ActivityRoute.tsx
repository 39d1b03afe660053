import { ActivityScreen } from '@/features/activity/detail/ActivityScreen';
import { AddToCalendarButton } from '@/features/calendar/AddToCalendarButton';
import { HostTools } from '@/features/hosting/HostTools';
import { ThreadCard } from '@/features/messages/ThreadCard';
import { ReviewCallout } from '@/features/review/ReviewCallout';
import { ReportButton } from '@/features/safety/ReportButton';
import { SendPlanButton } from '@/features/sharing/SendPlanButton';
import { ShareButton } from '@/features/sharing/ShareButton';
import type { RouteProps } from '@/navigation/screens';

const PARTS = {
  AddToCalendarButton,
  HostTools,
  ReportButton,
  ReviewCallout,
  SendPlanButton,
  ShareButton,
  ThreadCard,
};

export function ActivityRoute({ route }: RouteProps<'Activity'>) {
  const { id } = route.params;
  return <ActivityScreen id={id} parts={PARTS} />;
}
