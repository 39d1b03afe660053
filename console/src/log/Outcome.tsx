// How the last action went, pinned to the foot of the window, with Undo where it applies.
import { Button } from '../components/Button';
import type { Acting } from '../moderation';
import { FollowUps, Sentence } from './Entry';

export function Outcome({ acting }: { acting: Acting }) {
  const { data: entry, error } = acting;
  return (
    <div role="status" className="column outcome">
      {(entry ?? error) && (
        <div className={`notice ${error ? 'danger' : 'success'}`}>
          <div className="entry">
            {entry ? <Sentence entry={entry} /> : <p>{error?.message}</p>}
            {entry && <FollowUps entry={entry} acting={acting} />}
          </div>
          <Button look="plain" aria-label="Close" onClick={acting.reset}>
            ✕
          </Button>
        </div>
      )}
    </div>
  );
}
