// An action in a sentence, and what can still follow from it.
import type { ModerationAction } from '@nearby/core';
import { Button } from '../components/Button';
import { HideButton } from '../components/HideButton';
import { SuspendButton } from '../components/SuspendButton';
import type { Acting } from '../moderation';

const VERBS = {
  dismiss: 'Dismissed a report of',
  hide: 'Hid',
  suspend: 'Suspended',
  reopen: 'Reopened a report of',
  restore: 'Restored',
  reinstate: 'Reinstated',
};

export const Sentence = ({ entry }: { entry: ModerationAction }) => (
  <p>
    {VERBS[entry.action]}{' '}
    <strong>
      <bdi>{entry.targetName}</bdi>
    </strong>
  </p>
);

export function FollowUps({ entry, acting }: { entry: ModerationAction; acting: Acting }) {
  if (!entry.canUndo) return null;
  return (
    <div className="actions">
      <Button disabled={acting.isPending} onClick={() => acting.mutate({ undo: entry.id })}>
        Undo
      </Button>
      {entry.followUp === 'hide' && (
        <HideButton
          acting={acting}
          reportId={entry.reportId}
          what={`the reported activity of ${entry.targetName}`}
        />
      )}
      {entry.followUp === 'suspend' && (
        <SuspendButton
          acting={acting}
          reportId={entry.reportId}
          label="Suspend host"
          whom={`the host of “${entry.targetName}”`}
        />
      )}
    </div>
  );
}
