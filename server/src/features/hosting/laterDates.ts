// Begins a series, and carries an edit of one date over to the dates after it.
import { randomUUID } from 'node:crypto';
import {
  fittingWeek,
  formatFixedDay,
  frozenRefusal,
  inheritedEdit,
  rescheduled,
  scheduleFrom,
  templateOf,
  templateWith,
  usualDate,
  type ActivityEdit,
  type ActivityFields,
  type EditableField,
  type Pattern,
} from '@nearby/core';
import { sql, type NotNull } from 'kysely';
import type { Target } from '../../model/activities/activityAccess';
import { fieldsOf } from '../../model/activities/activityColumns';
import type { Context } from '../../model/context';
import { timezoneAt } from '../../model/places/timezone';
import { holdActivities, type HeldActivity } from '../../model/roster/heldActivity';
import { stopSeries } from '../../model/series';
import type { Tx } from '../../platform/db/database';
import { HttpError } from '../../platform/http/errors';
import { applyEdit, saveChanges } from './applyEdit';

/** Makes an activity the first date of a series, if it repeats. Renewing adds the next. */
export async function beginSeries({ tx, activity, now }: HeldActivity) {
  const fields = fieldsOf(activity);
  if (!fields.repeat) return;
  const id = randomUUID();
  const schedule = scheduleFrom({ ...fields, timezone: timezoneAt(fields) }, fields.repeat);
  const pattern = { template: templateOf(fields), schedule };
  await tx.db
    .insertInto('series')
    .values({ id, hostId: activity.hostId, ...pattern, renewAt: now, settledUntil: now })
    .execute();
  await tx.db
    .updateTable('activities')
    .set({ seriesId: id, seriesWeek: 0 })
    .where('id', '=', activity.id)
    .execute();
}

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

/** All that have not ended of the target's series, which keeps the locks in id order. */
export async function holdDates(context: Context, tx: Tx, { activityId, userId }: Target) {
  const { rows } = await sql<{ id: string }>`
    select id from activities where end_at > ${context.clock.now()} and series_id = (
      select series_id from activities where id = ${activityId} and host_id = ${userId})
  `.execute(tx.db);
  return holdActivities(context, tx, idsOf(rows));
}

const weekOf = ({ activity }: HeldActivity) => activity.seriesWeek ?? 0;

/** Those that can still be changed or cancelled, in order. */
export const datesAfter = (held: HeldActivity, dates: readonly HeldActivity[]) =>
  dates
    .filter((date) => weekOf(date) > weekOf(held) && !frozenRefusal(date.activity, date.now))
    .sort((a, b) => weekOf(a) - weekOf(b));

async function editOrNameDate(date: HeldActivity, edit: ActivityEdit) {
  const day = formatFixedDay(date.activity.startAt, date.activity.timezone);
  try {
    await applyEdit(date, edit);
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    const message = `${day}: ${error.message.replace(/\.$/, '')}. No date was changed.`;
    throw new HttpError(409, error.code, message);
  }
}

/** A date in a week that the new schedule leaves out moves on to the next free one. */
async function passOn(tx: Tx, seriesId: string, later: HeldActivity[], was: Pattern, is: Pattern) {
  const made = await tx.db
    .selectFrom('activities')
    .select('seriesWeek')
    .where('seriesId', '=', seriesId)
    .$narrowType<{ seriesWeek: NotNull }>()
    .execute();
  const taken = made.map(({ seriesWeek }) => seriesWeek);

  for (const date of later) {
    const seriesWeek = fittingWeek(is.schedule, weekOf(date), taken);
    const edit = inheritedEdit(
      fieldsOf(date.activity),
      usualDate(was, weekOf(date)),
      usualDate(is, seriesWeek),
    );
    if (edit.startAt) {
      taken.push(seriesWeek);
      await tx.db
        .updateTable('activities')
        .set({ seriesWeek })
        .where('id', '=', date.activity.id)
        .execute();
    }
    await editOrNameDate(date, edit);
  }
}

interface Edited {
  held: HeldActivity;
  later: HeldActivity[];
  before: ActivityFields;
  /** Which of its fields the later dates are to take. */
  shared: readonly EditableField[];
}

/** After `held` was edited. How often it repeats is always a matter for the whole series. */
export async function editSeries({ held, later, before, shared }: Edited) {
  const { tx, activity, now } = held;
  const id = activity.seriesId;
  if (!id) return beginSeries(held);
  const fields = fieldsOf(activity);
  const hasNewRepeat = fields.repeat !== before.repeat;
  if (shared.length === 0 && !hasNewRepeat) return;

  const series = await tx.db
    .selectFrom('series')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const was = { ...series, template: series.template ?? templateOf(before) };
  const template = templateWith(was.template, fields, shared);
  const date = { ...fields, timezone: timezoneAt(template), week: weekOf(held) };
  const newRepeat = hasNewRepeat ? fields.repeat : null;
  const isRetimed =
    newRepeat || shared.includes('startAt') || date.timezone !== was.schedule.timezone;
  const schedule = isRetimed
    ? rescheduled(was.schedule, date, newRepeat ?? was.schedule.repeat)
    : was.schedule;
  await passOn(tx, id, later, was, { template, schedule });

  const isRunning = series.template !== null;
  await tx.db
    .updateTable('series')
    .set({ schedule })
    .$if(isRunning, (row) => row.set({ template }))
    .$if(!isRunning && newRepeat !== null, (row) =>
      row.set({ template, renewAt: now, settledUntil: now }),
    )
    .where('id', '=', id)
    .execute();
  if (newRepeat) for (const each of later) await applyEdit(each, { repeat: newRepeat });
  else if (hasNewRepeat) await stopSeries(held, { id });
}

/**
 * An address is no secret while another date shows its pin or its words, whichever dates the edit
 * was for. Those that are over or cancelled still answer to their links, so they change too.
 */
export async function hideDoorOnAllDates({ context, tx, activity }: HeldActivity) {
  const { lat, lon, placeName, address, placeVisibility } = fieldsOf(activity);
  const door = [
    { lat, lon },
    { placeName, address },
  ];
  const { rows } = await sql<{ id: string }>`
    select id from activities where series_id = ${activity.seriesId} and place_visibility = 'public'
      and ((lat, lon) = (${lat}, ${lon}) or (place_name, address) = (${placeName}, ${address}))
  `.execute(tx.db);
  for (const date of await holdActivities(context, tx, idsOf(rows))) {
    await saveChanges(date, { placeVisibility });
  }
  await sql`update series set template = template || ${JSON.stringify({ placeVisibility })}::jsonb
    where id = ${activity.seriesId}
      and template @> any (select jsonb_array_elements(${JSON.stringify(door)}::text::jsonb))
  `.execute(tx.db);
}
