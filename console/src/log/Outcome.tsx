// How the last action went, pinned to the foot of the window, with Undo where it applies.
import { ApiError } from '../api';
import { Button } from '../components/Button';
import type { Acting } from '../moderation';
import { FollowUps, Sentence } from './Entry';

const inWords = (error: Error) =>
  error instanceof ApiError && error.code === 'unreachable'
    ? `${error.message} If it went through all the same, the log shows it.`
    : error.message;

export function Outcome({ acting }: { acting: Acting }) {
  const { data: entry, error } = acting;
  return (
    <div role="status" className="column outcome">
      {(entry ?? error) && (
        <div className={`notice ${error ? 'danger' : 'success'}`}>
          <div className="entry">
            {entry && <Sentence entry={entry} />}
            {error && <p>{inWords(error)}</p>}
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
