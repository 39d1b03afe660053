// What saving an edit will do: what changes, who is told, and who comes off the waitlist.
import {
  countOf,
  isAnnounced,
  isWaitlistOpen,
  listInWords,
  topicsOf,
  type ActivityDetail,
  type EditableField,
} from '@nearby/core';
import { Notice } from '@/components';
import { useReader } from '@/device/clock';

const MOST_NAMED = 3;

function peopleInWords({ participants, hostId, joinedCount, waitlistCount }: ActivityDetail) {
  const names = participants
    .filter(({ id }) => id !== hostId)
    .map(({ displayName }) => displayName);
  const guests = joinedCount - 1;
  const joined =
    guests === names.length && guests <= MOST_NAMED ? names : [countOf(guests, 'guest')];
  const waiting = waitlistCount > 0 ? [`${waitlistCount} on the waitlist`] : [];
  return listInWords([...joined, ...waiting], 'and');
}

interface Props {
  saved: ActivityDetail;
  changed: EditableField[];
  after: Pick<ActivityDetail, 'spots' | 'startAt'>;
}

export function EditNotice({ saved, changed, after }: Props) {
  const { now } = useReader();
  const topics = topicsOf(changed);
  if (topics.length === 0) return <Notice icon="create" message="Tap what you want to change." />;

  const announced = topics.filter(isAnnounced);
  let told = `${peopleInWords(saved)} will be told about the new ${listInWords(announced, 'and')}.`;
  if (announced.length === 0)
    told = 'Nobody will be told. Guests hear only of a new time, place or description.';
  if (saved.joinedCount + saved.waitlistCount === 1)
    told = 'Nobody has joined yet, so nobody will be told.';
  const admitted = isWaitlistOpen(after, now)
    ? Math.min(saved.waitlistCount, after.spots - saved.joinedCount)
    : 0;
  const waitlist =
    admitted > 0
      ? ` Up to ${countOf(admitted, 'person', 'people')} will join from the waitlist.`
      : '';

  return (
    <Notice
      tone="warning"
      icon="notifications"
      title={`You are changing the ${listInWords(topics, 'and')}`}
      message={told + waitlist}
    />
  );
}
