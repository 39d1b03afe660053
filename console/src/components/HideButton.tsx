// Hides the activity that a report is about.
import type { Acting } from '../moderation';
import { ConfirmButton } from './ConfirmButton';

interface Props {
  acting: Acting;
  reportId: string;
  what: string;
}

export const HideButton = ({ acting, reportId, what }: Props) => (
  <ConfirmButton
    label="Hide activity"
    question={`Hide ${what}?`}
    consequence="It leaves every list, link and share page. If it repeats, so do coming dates with the same words and photo. Its host is told that a moderator hid it, and so are its guests if it was still on. You can undo this."
    disabled={acting.isPending}
    onConfirm={() => acting.mutate({ reportId, action: 'hide' })}
  />
);
