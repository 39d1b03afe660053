// What saving an edit will do: what changes, who is told, and who comes off the waitlist.
import {
  becomesPrivate,
  countOf,
  isAnnounced,
  listInWords,
  topicsOf,
  waitlistOutlook,
  type ActivityDetail,
  type ActivityFields,
  type EditableField,
  type EditTopic,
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

function whoIsTold(saved: ActivityDetail, announced: EditTopic[], hasLater: boolean) {
  if (!hasLater && saved.joinedCount + saved.waitlistCount === 1) {
    return 'Nobody has joined yet, so nobody will be told.';
  }
  if (announced.length === 0) return 'Guests hear only of a new time, place or description.';
  const people = hasLater ? 'Each date’s guests' : peopleInWords(saved);
  return `${people} will be told about the new ${listInWords(announced, 'and')}.`;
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

  const hasLater = scope !== undefined && saved.series !== null;
  const message = [
    whoIsTold(saved, topics.filter(isAnnounced), hasLater),
    waitlistOutlook(saved, after, now),
    hasLater && 'Later dates change too, except where you changed one on its own.',
    saved.series && becomesPrivate(saved, after) && 'The address is hidden on all dates there.',
  ]
    .filter(Boolean)
    .join('\n');

  return (
    <Notice
      tone="warning"
      icon="notifications"
      title={`You are changing the ${listInWords(topics, 'and')}`}
      message={message}
    />
  );
}
