// The open reports, oldest first.
import { Pages } from '../components/Pages';
import type { Acting, useQueue } from '../moderation';
import { ReportCard } from './ReportCard';

const EMPTY = { title: 'No open reports', message: 'New reports appear here by themselves.' };

export function Queue({ queue, acting }: { queue: ReturnType<typeof useQueue>; acting: Acting }) {
  return (
    <Pages query={queue} empty={EMPTY}>
      {(reports) => (
        <>
          <p className="muted">Open reports, oldest first.</p>
          {reports.map((report) => (
            <ReportCard key={report.id} report={report} acting={acting} />
          ))}
        </>
      )}
    </Pages>
  );
}
