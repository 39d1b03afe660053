// A host's side of a published activity: editing it, cancelling it and removing people.
import {
  changedFields,
  editRefusal,
  frozenRefusal,
  HOST_STAYS,
  type ActivityEdit,
} from '@nearby/core';
import { changeAsHost, refuseIf, type Target } from '../../model/activities/activityAccess';
import { activityColumns, fieldsOf } from '../../model/activities/activityColumns';
import type { Context } from '../../model/context';
import { notFound } from '../../platform/http/errors';
import { announceChange } from '../../model/roster/announcements';
import { giveUpSpot, markGone, stateOf } from '../../model/roster/participations';
import { admitWaiting } from '../../model/roster/waitlist';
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
      updatedAt: now,
    };
    held.activity = await tx.db
      .updateTable('activities')
      .set(columns)
      .where('id', '=', activity.id)
      .returningAll()
      .executeTakeFirstOrThrow();

    await tellOfEdit(held, changed);
    await admitWaiting(held);
    await announceChange(held);
  });

export const cancel = (context: Context, target: Target) =>
  changeAsHost(context, target, async (held) => {
    if (held.activity.status === 'cancelled') return;
    refuseIf(frozenRefusal(held.activity, held.now));
    await cancelActivity(held, target.userId);
  });

export const removeParticipant = (context: Context, target: Target, guestId: string) =>
  changeAsHost(context, target, async (held) => {
    const { tx, activity, now } = held;
    const state = await stateOf(held, guestId);
    if (state === 'removed') return;
    refuseIf(frozenRefusal(activity, now));
    if (state === 'none') throw notFound('That person is not part of this activity.');
    if (guestId === activity.hostId) refuseIf(HOST_STAYS);

    // Someone who has just left is marked too, or leaving and rejoining would dodge the removal.
    await (state === 'joined' ? giveUpSpot : markGone)(held, guestId, 'removed');
    if (state !== 'left') {
      await context.push.send(guestId, { type: 'removed', activityId: activity.id }, tx);
    }
    await admitWaiting(held);
    await announceChange(held, guestId);
  });
