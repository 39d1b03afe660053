// What an edit changes, and which changes the people who joined must hear about.
import type { ActivityFields } from './contract/activities';
import { cancelledRefusal, type Joinable, type Refusal } from './eligibility';
import { hasEnded, hasStarted, type Span } from './lifecycle';
import { toMs, type Instant } from './zonedTime';

export type EditableField = keyof ActivityFields;

const TOPIC_OF = {
  startAt: 'time',
  durationMin: 'time',
  repeat: 'repeats',
  placeName: 'place',
  address: 'place',
  lat: 'place',
  lon: 'place',
  placeVisibility: 'address privacy',
  description: 'description',
  title: 'title',
  category: 'category',
  spots: 'spots',
  approval: 'approval',
  ageGroups: 'restrictions',
  genders: 'restrictions',
  languages: 'restrictions',
  photoUrl: 'photo',
} as const satisfies Record<EditableField, string>;

export type EditTopic = (typeof TOPIC_OF)[EditableField];

const ANNOUNCED: readonly EditTopic[] = ['time', 'place', 'description'];

function comparable(fields: Partial<ActivityFields>, field: EditableField) {
  const value = fields[field];
  if (field === 'startAt' && typeof value === 'string') return toMs(value);
  return Array.isArray(value) ? [...value].sort().join() : value;
}

/** A field that is sent again with its old value has not changed. */
export const changedFields = (before: ActivityFields, edit: Partial<ActivityFields>) =>
  (Object.keys(TOPIC_OF) as EditableField[]).filter(
    (field) => edit[field] !== undefined && comparable(edit, field) !== comparable(before, field),
  );

export const topicsOf = (fields: readonly EditableField[]): EditTopic[] => [
  ...new Set(fields.map((field) => TOPIC_OF[field])),
];

export const isMove = (fields: readonly EditableField[]) =>
  topicsOf(fields).some((topic) => topic === 'time' || topic === 'place');

export const isAnnounced = (topic: EditTopic) => ANNOUNCED.includes(topic);

/** Why these changes cannot be made, or null. `changes` holds only fields that really change. */
export function editRefusal(
  activity: Span & Pick<Joinable, 'status' | 'joinedCount'>,
  changes: Partial<ActivityFields>,
  now: Instant,
): Refusal | null {
  const cancelled = cancelledRefusal(activity);
  if (cancelled) return cancelled;
  if (hasEnded(activity, now)) {
    return { code: 'ended', message: 'This activity has ended, so it can no longer be changed' };
  }
  if (hasStarted(activity, now) && Object.keys(changes).some((field) => field !== 'description')) {
    const message = 'This activity has started, so only its description can change';
    return { code: 'started', message };
  }
  const { joinedCount } = activity;
  if (changes.spots === undefined || changes.spots >= joinedCount) return null;
  const message = `${joinedCount} people have joined, so it needs at least ${joinedCount} spots`;
  return { code: 'spots_taken', message };
}
