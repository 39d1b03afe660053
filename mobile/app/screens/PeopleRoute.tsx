import { PeopleScreen } from '@/features/hosting/people/PeopleScreen';
import { ShareLinkButton } from '@/features/sharing/ShareLinkButton';
import type { RouteProps } from '@/navigation/screens';

const PARTS = { ShareLinkButton };

export function PeopleRoute({ route }: RouteProps<'People'>) {
  return <PeopleScreen id={route.params.id} parts={PARTS} />;
}
