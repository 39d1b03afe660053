// What saving an edit will do: what changes, who is told, and who comes off the waitlist.
import {
  countOf,
  isAnnounced,
  listInWords,
  topicsOf,
  waitlistOutlook,
  type ActivityDetail,
  type ActivityFields,
  type EditableField,
  type Scope,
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
  after: ActivityFields;
  scope: Scope;
}

export function EditNotice({ saved, changed, after, scope }: Props) {
  const { now } = useReader();
  const topics = topicsOf(changed);
  if (topics.length === 0) return <Notice icon="create" message="Tap what you want to change." />;

  const announced = topics.filter(isAnnounced);
  let told = `${peopleInWords(saved)} will be told about the new ${listInWords(announced, 'and')}.`;
  if (announced.length === 0)
    told = 'Nobody will be told. Guests hear only of a new time, place or description.';
  if (saved.joinedCount + saved.waitlistCount === 1)
    told = 'Nobody has joined yet, so nobody will be told.';
  if (scope && saved.series && announced.length > 0)
    told = `Each date’s guests will be told about the new ${listInWords(announced, 'and')}.`;
  const later =
    scope && saved.series && 'Later dates change too, except where you changed one on its own.';
  const message = [told, waitlistOutlook(saved, after, now), later].filter(Boolean).join(' ');

  return (
    <Notice
      tone="warning"
      icon="notifications"
      title={`You are changing the ${listInWords(topics, 'and')}`}
      message={message}
    />
  );
}
