// A host's side of a published activity: editing it and cancelling it.
import {
  changedFields,
  editRefusal,
  frozenRefusal,
  topicsOf,
  isMove,
  type ActivityEdit,
} from '@nearby/core';
import { changeAsHost, refuseIf, type Target } from '../../model/activities/activityAccess';
import { activityColumns, fieldsOf } from '../../model/activities/activityColumns';
import type { Context } from '../../model/context';
import { announceChange } from '../../model/roster/announcements';
import { admitWaiting, dismissUnqualified, passOnSpots } from '../../model/roster/waitlist';
import { checkFields } from './activityFields';
import { cancelActivity } from '../../model/roster/cancelling';
import { tellOfEdit } from './editNotices';
import { unquotePlace } from './editSummary';

export const edit = (context: Context, target: Target, sent: ActivityEdit) =>
  changeAsHost(context, target, async (held) => {
    const { tx, activity, now } = held;
    const changed = changedFields(fieldsOf(activity), sent);
    const changes: ActivityEdit = Object.fromEntries(changed.map((field) => [field, sent[field]]));
    refuseIf(editRefusal(activity, changes, now));
    if (changed.length === 0) return;
    await checkFields(tx.db, activity.hostId, changes, now);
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

    const shutOut = topicsOf(changed).includes('restrictions')
      ? await dismissUnqualified(held)
      : [];
    await tellOfEdit(held, changed);
    const opensSpots = held.activity.spots > activity.spots || changes.approval === false;
    await (opensSpots ? passOnSpots : admitWaiting)(held);
    await announceChange(held, ...shutOut);
  });

export const cancel = (context: Context, target: Target, reason: string) =>
  changeAsHost(context, target, async (held) => {
    if (held.activity.status === 'cancelled') return;
    refuseIf(frozenRefusal(held.activity, held.now));
    await cancelActivity(held, target.userId, reason);
  });
