import { ActivityScreen } from '@/features/activity/detail/ActivityScreen';
import type { DetailParts } from '@/features/activity/detail/parts';
import { AddToCalendarButton } from '@/features/calendar/AddToCalendarButton';
import { HostTools } from '@/features/hosting/HostTools';
import { SpreadTheWord } from '@/features/hosting/SpreadTheWord';
import { ThreadCard } from '@/features/messages/ThreadCard';
import { ReviewCallout } from '@/features/review/ReviewCallout';
import { ReportButton } from '@/features/safety/ReportButton';
import { SendPlanButton } from '@/features/sharing/SendPlanButton';
import { ShareButton } from '@/features/sharing/ShareButton';
import { ShareLinkButton } from '@/features/sharing/ShareLinkButton';
import type { RouteProps } from '@/navigation/screens';

const PARTS: DetailParts = {
  AddToCalendarButton,
  HostTools,
  ReportButton,
  ReviewCallout,
  SendPlanButton,
  ShareButton,
  SpreadTheWord: (props) => <SpreadTheWord {...props} parts={{ ShareLinkButton }} />,
  ThreadCard,
};

export function ActivityRoute({ route }: RouteProps<'Activity'>) {
  const { id } = route.params;
  return <ActivityScreen id={id} parts={PARTS} />;
}
