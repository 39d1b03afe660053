// One open report: its target, what was said of it now and before, and the decisions.
import { countOf, type QueuedReport } from '@nearby/core';
import { Button } from '../components/Button';
import { HideButton } from '../components/HideButton';
import { SuspendButton } from '../components/SuspendButton';
import type { Acting } from '../moderation';
import { Complaint } from './Complaint';
import { Target } from './Target';

interface Props {
  report: QueuedReport;
  acting: Acting;
}

function Decisions({ report: { id: reportId, activity, current, person }, acting }: Props) {
  return (
    <div className="actions">
      <Button
        disabled={acting.isPending}
        onClick={() => acting.mutate({ reportId, action: 'dismiss' })}
      >
        Dismiss
      </Button>
      {activity && activity.status !== 'hidden' && (
        <HideButton acting={acting} reportId={reportId} what={`“${current.name}”`} />
      )}
      {person.status !== 'suspended' && (
        <SuspendButton
          acting={acting}
          reportId={reportId}
          label={activity ? 'Suspend host' : 'Suspend'}
          whom={person.displayName}
        />
      )}
    </div>
  );
}

export function ReportCard({ report, acting }: Props) {
  const { current, additions, otherReports, otherReportCount } = report;
  const unlisted = otherReportCount - otherReports.length;
  return (
    <article className="card report" aria-label={current.name}>
      <Target report={report} />
      <div className="stack">
        {[report, ...additions].map((said) => (
          <Complaint key={said.id} report={said} />
        ))}
        {otherReportCount > 0 && (
          <details>
            <summary>{countOf(otherReportCount, 'other report')}</summary>
            <div className="stack">
              {otherReports.map((other) => (
                <Complaint key={other.id} report={other} showState />
              ))}
              {unlisted > 0 && <p className="muted">And {countOf(unlisted, 'earlier one')}.</p>}
            </div>
          </details>
        )}
      </div>
      <Decisions report={report} acting={acting} />
    </article>
  );
}
