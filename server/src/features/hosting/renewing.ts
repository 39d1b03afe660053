// Keeps each series' next dates published. All of a host's series renew in one transaction, under
// the lock on their account, so no crash and no second server can make a date twice or lose one.
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import {
  datesDue,
  hasStarted,
  HOUR_MS,
  LIMITS,
  statusAt,
  toMs,
  usualDate,
  type Pattern,
} from '@nearby/core';
import type { NotNull } from 'kysely';
import { upcomingHostedBy } from '../../model/activities/hostingLimit';
import type { Context } from '../../model/context';
import { holdAccounts, holdActivity } from '../../model/roster/heldActivity';
import { stopSeries } from '../../model/series';
import { addActivity, type Transaction } from './addActivity';
import { inviteGuestsOf } from './inviting';

const BATCH_SIZE = 25;

async function unfinishedSeries({ tx, now }: Transaction, hostId: string) {
  const all = await tx.db
    .selectFrom('series')
    .selectAll()
    .where('hostId', '=', hostId)
    .where('renewAt', 'is not', null)
    .execute();
  const unfinished = [];
  for (const series of all) {
    const rows = await tx.db
      .selectFrom('activities')
      .select([
        'id',
        'seriesWeek as week',
        'status',
        'startAt',
        'durationMin',
        'endAt',
        'joinedCount',
      ])
      .where('seriesId', '=', series.id)
      .orderBy('endAt')
      .$narrowType<{ week: NotNull }>()
      .execute();
    const dates = rows.map((date) => ({ ...date, isOn: statusAt(date, now) === 'published' }));
    const justEnded = dates.filter(
      (date) => statusAt(date, now) === 'completed' && date.endAt > series.settledUntil,
    );
    const emptyDates = justEnded.reduce(
      (run, date) => (date.joinedCount > 1 ? 0 : run + 1),
      series.emptyDates,
    );
    unfinished.push({ ...series, dates, justEnded, emptyDates });
  }
  return unfinished;
}

type Unfinished = Awaited<ReturnType<typeof unfinishedSeries>>[number];
type Running = Unfinished & Pattern;

const goesOn = (series: Unfinished): series is Running =>
  series.template !== null && series.emptyDates < LIMITS.series.emptyDates;

/** Soonest first, as far as the hosting limit allows. Answers when the next of the host's ends. */
async function makeDueDates(within: Transaction, hostId: string, all: Running[]) {
  const { tx, now } = within;
  const upcoming = await upcomingHostedBy(tx.db, hostId, now);
  const due = all
    .flatMap((series) =>
      datesDue(series.schedule, series.dates, now).map((date) => ({ ...date, series })),
    )
    .sort((a, b) => toMs(a.startAt) - toMs(b.startAt));

  for (const { series, week } of due) {
    if (upcoming.length >= LIMITS.upcomingHosted) break;
    const origin = { hostId, seriesId: series.id, seriesWeek: week };
    const { activity } = await addActivity(within, usualDate(series, week), origin);
    series.dates.push({ ...activity, week, isOn: true });
    upcoming.push(activity);
  }
  return firstEnd(upcoming);
}

const firstEnd = (dates: { endAt: Date }[]) => Math.min(...dates.map(({ endAt }) => toMs(endAt)));

async function inviteRegulars({ context, tx, now }: Transaction, { dates, justEnded }: Unfinished) {
  const withGuests = justEnded.filter((date) => date.joinedCount > 1);
  const [next] = dates
    .filter((date) => date.isOn && !hasStarted(date, now))
    .sort((a, b) => toMs(a.startAt) - toMs(b.startAt));
  const held = next && withGuests.length > 0 && (await holdActivity(context, tx, next.id));
  if (held) for (const { id } of withGuests) await inviteGuestsOf(id, held);
}

/** One that is short of dates looks again hourly: a hidden activity makes room without an end. */
async function saveProgress({ tx, now }: Transaction, series: Running, roomAtMs: number) {
  const { id, schedule, dates, justEnded, emptyDates } = series;
  const on = dates.filter(({ isOn }) => isOn);
  const waitsForRoom = datesDue(schedule, dates, now).length > 0;
  const isShort = waitsForRoom || on.length < LIMITS.series.datesAhead;
  const renewAt = new Date(isShort ? Math.min(roomAtMs, toMs(now) + HOUR_MS) : firstEnd(on));
  await tx.db
    .updateTable('series')
    .set({ renewAt, waitsForRoom, emptyDates, settledUntil: justEnded.at(-1)?.endAt })
    .where('id', '=', id)
    .execute();
}

const NOBODY_CAME = `Nobody joined the last ${LIMITS.series.emptyDates} dates`;

/** Stops it, if nothing else has. The guests of its last dates are still invited to the next. */
async function windDown(within: Transaction, { id, dates }: Unfinished) {
  await stopSeries(within, { id }, NOBODY_CAME);
  const on = dates.filter(({ isOn }) => isOn);
  const renewAt = on.length > 1 ? new Date(firstEnd(on)) : null;
  await within.tx.db.updateTable('series').set({ renewAt }).where('id', '=', id).execute();
}

/** The host's account must be held as `sole`. Call it after any change to what they host. */
export async function renewSeriesOf(within: Transaction, hostId: string) {
  const all = await unfinishedSeries(within, hostId);
  if (all.length === 0) return;

  const roomAtMs = await makeDueDates(within, hostId, all.filter(goesOn));
  for (const series of all) {
    await inviteRegulars(within, series);
    await (goesOn(series) ? saveProgress(within, series, roomAtMs) : windDown(within, series));
  }
}

/** Resolves to how many series were due. */
async function renewBatch(context: Context) {
  const { database, clock } = context;
  const due = await database.db
    .selectFrom('series')
    .select('hostId')
    .where('renewAt', '<=', clock.now())
    .orderBy('renewAt')
    .limit(BATCH_SIZE)
    .execute();
  for (const hostId of new Set(due.map((series) => series.hostId))) {
    await database.transact(async (tx) => {
      await holdAccounts(tx.db, [hostId], 'sole');
      await renewSeriesOf({ context, tx, now: clock.now() }, hostId);
    });
    await yieldToRequests();
  }
  return due.length;
}

export async function renewSeries(context: Context): Promise<void> {
  while ((await renewBatch(context)) === BATCH_SIZE);
}
