// The reported profile or activity as it is now, and as it was reported if it has changed since.
import {
  countOf,
  formatFixedStart,
  smallPhotoUrl,
  type QueuedReport,
  type ReportedContent,
} from '@nearby/core';
import type { ReactNode } from 'react';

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

export function Target({ report }: { report: QueuedReport }) {
  const { reported, current, person, activity } = report;
  const notes = [activity && ACTIVITY_NOTES[activity.status], ACCOUNT_NOTES[person.status]];
  const changed = reported && FIELDS.some((field) => reported[field] !== current[field]);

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
      {changed && (
        <div className="earlier">
          <p className="caption">Changed since. When it was reported:</p>
          <Content content={reported} />
        </div>
      )}
    </div>
  );
}
