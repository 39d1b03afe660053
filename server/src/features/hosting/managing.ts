// A host's side of a published activity: editing or cancelling it, alone or with its later dates.
import {
  becomesPrivate,
  frozenRefusal,
  type ActivityEdit,
  type EditableField,
  type Scope,
} from '@nearby/core';
import {
  holdAsHost,
  holdCaller,
  refuseIf,
  type Target,
} from '../../model/activities/activityAccess';
import { fieldsOf } from '../../model/activities/activityColumns';
import type { Context } from '../../model/context';
import { cancelActivity } from '../../model/roster/cancelling';
import type { HeldActivity } from '../../model/roster/heldActivity';
import { screenActivity } from '../../model/screening';
import { stopSeries } from '../../model/series';
import { applyEdit } from './applyEdit';
import { datesAfter, editSeries, hideDoorOnAllDates, holdDates } from './laterDates';
import { renewSeriesOf } from './renewing';

/** The change may leave a series short of a date, or make room for one that waits. */
const manage = (
  context: Context,
  target: Target,
  change: (held: HeldActivity, dates: HeldActivity[]) => Promise<void>,
) =>
  context.database.transact(async (tx) => {
    await holdCaller(context, tx, target.userId, 'sole');
    const dates = await holdDates(context, tx, target);
    const held = await holdAsHost(context, tx, target);
    await change(held, dates);
    await screenActivity(held);
    await renewSeriesOf(held, target.userId);
  });

export const edit = (context: Context, target: Target, sent: ActivityEdit, scope?: Scope) =>
  manage(context, target, async (held, dates) => {
    const before = fieldsOf(held.activity);
    await applyEdit(held, sent);
    const shared = scope ? (Object.keys(sent) as EditableField[]) : [];
    await editSeries({ held, later: datesAfter(held, dates), before, shared });
    if (becomesPrivate(before, held.activity)) await hideDoorOnAllDates(held);
  });

export const cancel = (context: Context, target: Target, reason: string, scope?: Scope) =>
  manage(context, target, async (held, dates) => {
    const { status, seriesId } = held.activity;
    if (status !== 'cancelled') refuseIf(frozenRefusal(held.activity, held.now));
    for (const date of scope ? [held, ...datesAfter(held, dates)] : [held]) {
      await cancelActivity(date, target.userId, reason);
    }
    if (scope && seriesId) await stopSeries(held, { id: seriesId });
  });
