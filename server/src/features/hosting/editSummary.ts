// Puts an edit into words for the inbox, with the new time or place.
import { formatDuration, formatFixedStart, topicsOf, type EditableField } from '@nearby/core';
import type { HeldActivity } from '../../model/roster/heldActivity';

export function summariseEdit(after: HeldActivity['activity'], changed: readonly EditableField[]) {
  const has = (field: EditableField) => changed.includes(field);
  const place = [...new Set([after.placeName, after.address])].filter(Boolean).join(', ');
  const placeNews =
    has('placeName') || has('address')
      ? `The place changed to ${place}.`
      : `The place changed: the pin for ${after.placeName} has moved.`;

  return [
    has('startAt') && `The time changed to ${formatFixedStart(after.startAt, after.timezone)}.`,
    has('durationMin') && `It now lasts ${formatDuration(after.durationMin)}.`,
    topicsOf(changed).includes('place') && placeNews,
    has('description') && 'The description changed.',
  ]
    .filter(Boolean)
    .join(' ');
}
