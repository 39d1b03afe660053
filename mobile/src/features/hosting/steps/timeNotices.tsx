// What follows from the chosen time: when it ends, and what else the host has then.
import {
  dateIn,
  endOf,
  foreignZoneName,
  formatClock,
  formatShortDate,
  formatStart,
  overlaps,
  toWallTime,
  isolated,
} from '@nearby/core';
import { Notice } from '@/components';
import { useOwnUpcoming } from '../ownActivities';
import type { HostingForm, StepProps } from '../useHostingForm';

function spanOf({ check: { start, problems }, draft: { durationMin } }: HostingForm) {
  return start.startAt && durationMin && !problems.durationMin
    ? { startAt: start.startAt, durationMin }
    : null;
}

export function EndNotice({ form }: StepProps) {
  const { reader, draft, check } = form;
  const { timezone } = check.start;
  const span = spanOf(form);
  if (!span) return null;

  const [date = '', time = ''] = toWallTime(endOf(span), timezone).split('T');
  const day = date === draft.date ? '' : ` ${formatShortDate(date, dateIn(reader.now, timezone))}`;
  const zone = foreignZoneName(span.startAt, timezone, reader) ?? 'local time at the place';
  return (
    <Notice
      tone="success"
      message={`Ends${day} at ${formatClock(time, reader.uses24Hours)}, ${zone}`}
    />
  );
}

export function OverlapNotice({ form }: StepProps) {
  const span = spanOf(form);
  const clashes = useOwnUpcoming().filter(
    (other) =>
      span &&
      other.id !== form.saved?.id &&
      other.status === 'published' &&
      other.viewer.state === 'joined' &&
      overlaps(span, other),
  );
  if (clashes.length === 0) return null;

  const lines = clashes.map(
    ({ title, startAt, timezone }) =>
      `${isolated(title)} · ${formatStart(startAt, timezone, form.reader)}`,
  );
  return (
    <Notice tone="warning" title="This overlaps with your other plans" message={lines.join('\n')} />
  );
}
