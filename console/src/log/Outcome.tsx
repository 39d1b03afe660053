// How the last action went, pinned to the foot of the window, with Undo where it applies.
import { Button } from '../components/Button';
import type { Acting } from '../moderation';
import { FollowUps, Sentence } from './Entry';

export function Outcome({ acting }: { acting: Acting }) {
  const { data: entry, error } = acting;
  return (
    <aside role="status" className="column outcome">
      {(entry ?? error) && (
        <div className={`card entry ${error ? 'danger' : ''}`}>
          {entry ? <Sentence entry={entry} /> : <p>{error?.message}</p>}
          <div className="actions">
            {entry && <FollowUps entry={entry} acting={acting} />}
            <Button look="plain" onClick={acting.reset}>
              Close
            </Button>
          </div>
        </div>
      )}
    </aside>
  );
}
