// A reported message, after the few that came before it.
import type { ReportedThread } from '@nearby/core';
import { Time } from '../components/Time';

export function Excerpt({ thread: { activityTitle, messages } }: { thread: ReportedThread }) {
  const reported = messages.at(-1);
  return (
    <div className="excerpt">
      <p className="caption">
        Messages in “<bdi>{activityTitle}</bdi>”
      </p>
      {messages.map((message) => {
        const { authorName, isByReported, text, createdAt } = message;
        const isReported = message === reported;
        const isNamesake = !isByReported && authorName === reported?.authorName;
        return (
          <div key={createdAt} className={isReported ? 'message reported' : 'message'}>
            <p className="muted">
              {isReported && <strong>Reported: </strong>}
              <bdi>{authorName}</bdi>
              {isNamesake && ' (another person of that name)'} · <Time at={createdAt} />
            </p>
            {text === null ? (
              <p className="muted">It was deleted before the report.</p>
            ) : (
              <p dir="auto" className="written">
                {text}
              </p>
            )}
          </div>
        );
      })}
    </div>
  );
}
