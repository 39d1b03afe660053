// What moderators have done, newest first.
import { REPORT_REASON_LABELS } from '@nearby/core';
import { Pages } from '../components/Pages';
import { Time } from '../components/Time';
import { useLog, type Acting } from '../moderation';
import { FollowUps, Sentence } from './Entry';

const EMPTY = {
  title: 'No actions yet',
  message: 'Each decision is listed here, with who made it and when.',
};

export function Log({ acting }: { acting: Acting }) {
  return (
    <Pages query={useLog()} empty={EMPTY}>
      {(entries) => (
        <>
          <p className="muted">Every action, newest first.</p>
          <ol className="card log">
            {entries.map((entry) => (
              <li key={entry.id} className="entry">
                <div>
                  <Sentence entry={entry} />
                  <p className="muted">
                    {REPORT_REASON_LABELS[entry.reason]} · By{' '}
                    <bdi>{entry.moderator.displayName}</bdi> · <Time at={entry.createdAt} />
                  </p>
                </div>
                <FollowUps entry={entry} acting={acting} />
              </li>
            ))}
          </ol>
        </>
      )}
    </Pages>
  );
}
