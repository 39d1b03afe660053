// Suspends the person whom a report is about, or the host of the reported activity.
import type { Acting } from '../moderation';
import { ConfirmButton } from './ConfirmButton';

interface Props {
  acting: Acting;
  reportId: string;
  label: string;
  whom: string;
}

export const SuspendButton = ({ acting, reportId, label, whom }: Props) => (
  <ConfirmButton
    label={label}
    question={`Suspend ${whom}?`}
    consequence="They are signed out at once and cannot sign in. Their upcoming activities are cancelled and their spots are freed. Undo restores their access, but not what was cancelled."
    disabled={acting.isPending}
    onConfirm={() => acting.mutate({ reportId, action: 'suspend' })}
  />
);
