import { ActivityScreen } from '@/features/activity/detail/ActivityScreen';
import { AddToCalendarButton } from '@/features/calendar/AddToCalendarButton';
import { HostTools } from '@/features/hosting/HostTools';
import { ReviewCallout } from '@/features/review/ReviewCallout';
import { ReportButton } from '@/features/safety/ReportButton';
import { ShareButton } from '@/features/sharing/ShareButton';
import type { RouteProps } from '@/navigation/screens';

const PARTS = { AddToCalendarButton, HostTools, ReportButton, ReviewCallout, ShareButton };

export function ActivityRoute({ route }: RouteProps<'Activity'>) {
  const { id } = route.params;
  return <ActivityScreen id={id} parts={PARTS} />;
}
