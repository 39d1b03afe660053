// What one reporter said, and when.
import { REPORT_REASON_LABELS, type Report } from '@nearby/core';
import { Time } from '../components/Time';
import { Excerpt } from './Excerpt';

const STATE_LABELS = { open: 'Open', dismissed: 'Dismissed', actioned: 'Acted on' };

export function Complaint({ report, showState }: { report: Report; showState?: boolean }) {
  const { reason, state, note, thread, isAutomatic, reporterName, createdAt } = report;
  const from = isAutomatic ? 'the word filter' : (reporterName ?? 'a deleted account');
  return (
    <div className="complaint">
      <p className="tags">
        <span className="tag tinted">
          {isAutomatic ? 'Flagged words' : REPORT_REASON_LABELS[reason]}
        </span>
        {showState && <span className="tag">{STATE_LABELS[state]}</span>}
      </p>
      {note && (
        <blockquote dir="auto" className="written">
          {note}
        </blockquote>
      )}
      <p className="muted">
        From <bdi>{from}</bdi> · <Time at={createdAt} />
      </p>
      {thread && <Excerpt thread={thread} />}
    </div>
  );
}
