// Puts an edit into words for the inbox. An entry outlasts a spot, so it names only a public place.
import {
  beginningOf,
  formatDuration,
  formatFixedStart,
  isolated,
  placeLine,
  LIMITS,
  topicsOf,
  type EditableField,
} from '@nearby/core';
import { sql } from 'kysely';
import type { HeldActivity } from '../../model/roster/heldActivity';

type Edited = HeldActivity['activity'];

const PLACE_CHANGED = 'The place changed';

function placeNews({ placeName, address, placeVisibility }: Edited, isRenamed: boolean) {
  if (placeVisibility === 'guests') {
    return `${PLACE_CHANGED} (${placeName}). Guests find the address in the activity.`;
  }
  return isRenamed
    ? `${PLACE_CHANGED} to ${placeLine({ placeName, address })}.`
    : `${PLACE_CHANGED}: the pin for ${placeName} has moved.`;
}

const descriptionNews = ({ description }: Edited) =>
  description
    ? `The description changed: “${isolated(beginningOf(description, LIMITS.quoted))}”`
    : 'The description was removed.';

export function summariseEdit(after: Edited, changed: readonly EditableField[]) {
  const has = (field: EditableField) => changed.includes(field);
  return [
    has('startAt') && `The time changed to ${formatFixedStart(after.startAt, after.timezone)}.`,
    has('durationMin') && `It now lasts ${formatDuration(after.durationMin)}.`,
    topicsOf(changed).includes('place') && placeNews(after, has('placeName') || has('address')),
    has('description') && descriptionNews(after),
  ]
    .filter(Boolean)
    .join(' ');
}

/** For when an address becomes private: earlier entries may quote it. */
export async function unquotePlace({ tx, activity }: HeldActivity) {
  await sql`
    update notifications
    set detail = regexp_replace(detail, ${`${PLACE_CHANGED}.*`}, ${`${PLACE_CHANGED}.`})
    where activity_id = ${activity.id} and type = 'edited' and detail <> ''`.execute(tx.db);
}
