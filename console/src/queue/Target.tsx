// The reported profile or activity as it is now, and as it was reported if it has changed since.
import {
  countOf,
  formatFixedStart,
  smallPhotoUrl,
  type QueuedReport,
  type ReportedContent,
} from '@nearby/core';
import type { ReactNode } from 'react';
import { Time } from '../components/Time';

const ACTIVITY_NOTES = {
  published: null,
  cancelled: 'Cancelled',
  completed: 'Ended',
  hidden: 'Hidden',
};
const ACCOUNT_NOTES = { active: null, suspended: 'Account suspended', deleted: 'Account deleted' };

const FIELDS = ['name', 'description', 'place', 'photoUrl'] as const;

function Content({ content, children }: { content: ReportedContent; children?: ReactNode }) {
  const { name, description, place, photoUrl } = content;
  return (
    <div className="content">
      {photoUrl && (
        <a href={photoUrl} target="_blank" rel="noreferrer">
          <img src={smallPhotoUrl(photoUrl)} alt="The photo. Opens in full size." loading="lazy" />
        </a>
      )}
      <h2>
        <bdi>{name}</bdi>
      </h2>
      {children}
      {place && (
        <p className="muted">
          <bdi>{place}</bdi>
        </p>
      )}
      {description && (
        <p dir="auto" className="written">
          {description}
        </p>
      )}
    </div>
  );
}

const differ = (one: ReportedContent, other: ReportedContent) =>
  FIELDS.some((field) => one[field] !== other[field]);

/** Each copy that the reports keep and that shows something new, with when it was made. */
function earlierCopies(report: QueuedReport) {
  const copies: { id: string; createdAt: string; content: ReportedContent }[] = [];
  for (const { id, createdAt, reported } of [report, ...report.additions]) {
    const shown = [report.current, ...copies.map(({ content }) => content)];
    if (reported && shown.every((content) => differ(content, reported))) {
      copies.push({ id, createdAt, content: reported });
    }
  }
  return copies;
}

export function Target({ report }: { report: QueuedReport }) {
  const { current, person, activity } = report;
  const notes = [activity && ACTIVITY_NOTES[activity.status], ACCOUNT_NOTES[person.status]];

  return (
    <div className="target">
      <p className="tags">
        <span className="tag">{activity ? 'Activity' : 'Person'}</span>
        {notes.filter(Boolean).map((note) => (
          <span key={note} className="tag warning">
            {note}
          </span>
        ))}
      </p>
      <Content content={current}>
        {activity && (
          <p className="muted">
            Hosted by <bdi>{person.displayName}</bdi>
          </p>
        )}
        <p className="muted">
          Trust {person.trustScore} · {countOf(person.ratingCount, 'review')}
        </p>
        {activity && (
          <p className="muted">{formatFixedStart(activity.startAt, activity.timezone)}</p>
        )}
      </Content>
      {earlierCopies(report).map(({ id, createdAt, content }) => (
        <div key={id} className="earlier">
          <p className="caption">
            Changed since. As reported on <Time at={createdAt} />:
          </p>
          <Content content={content} />
        </div>
      ))}
    </div>
  );
}
