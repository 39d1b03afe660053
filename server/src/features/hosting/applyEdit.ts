// Edits one activity, and sees to what follows for its guests and for those who wait.
import {
  changedFields,
  editRefusal,
  isMove,
  opensSpots,
  topicsOf,
  type ActivityEdit,
  type EditableField,
} from '@nearby/core';
import { refuseIf } from '../../model/activities/activityAccess';
import { activityColumns, fieldsOf } from '../../model/activities/activityColumns';
import { announceChange } from '../../model/roster/announcements';
import type { HeldActivity } from '../../model/roster/heldActivity';
import { admitWaiting, dismissUnqualified, passOnSpots } from '../../model/roster/waitlist';
import { checkFields } from './activityFields';
import { tellOfEdit } from './editNotices';
import { unquotePlace } from './editSummary';

export async function applyEdit(held: HeldActivity, sent: ActivityEdit) {
  const { tx, activity, now } = held;
  const changed = changedFields(fieldsOf(activity), sent);
  const changes: ActivityEdit = Object.fromEntries(changed.map((field) => [field, sent[field]]));
  refuseIf(editRefusal(activity, changes, now));
  if (changed.length === 0) return;
  await checkFields(tx.db, activity.hostId, changes, now);
  await saveChanges(held, changes);
}

/** Refuses nothing. `changes` holds only fields that really change. */
export async function saveChanges(held: HeldActivity, changes: ActivityEdit) {
  const { context, tx, activity, now } = held;
  const changed = Object.keys(changes) as EditableField[];
  if (changes.placeVisibility === 'guests') await unquotePlace(held);

  const columns = {
    ...(await activityColumns(context, { ...fieldsOf(activity), ...changes })),
    ...(isMove(changed) && { movedAt: now }),
    updatedAt: now,
  };
  held.activity = await tx.db
    .updateTable('activities')
    .set(columns)
    .where('id', '=', activity.id)
    .returningAll()
    .executeTakeFirstOrThrow();

  const shutOut = topicsOf(changed).includes('restrictions') ? await dismissUnqualified(held) : [];
  await tellOfEdit(held, changed);
  await (opensSpots(activity, held.activity) ? passOnSpots : admitWaiting)(held);
  await announceChange(held, ...shutOut);
}
