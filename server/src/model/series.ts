// Series as every feature meets them: what a date shows of its series, and stopping one.
// A series' row changes only while its host's account is held as `sole`.
import type { Schedule, Series, Template } from '@nearby/core';
import { sql, type Expression, type Generated } from 'kysely';
import type { Tx } from '../platform/db/database';
import { rowJson } from '../platform/db/rowJson';
import type { Context } from './context';
import { activityVisible, type UserRef } from './visibility';

declare module '../platform/db/tables' {
  interface Tables {
    series: {
      id: string;
      hostId: string;
      schedule: Schedule;
      /** With the door, even where it is for guests only. Null once it has stopped. */
      template: Template | null;
      /** Null once it has stopped and has no date left to invite anyone to. */
      renewAt: Date | null;
      /** Dates that ended by then have been counted, and their guests invited. */
      settledUntil: Date;
      /** How many in a row have ended without a guest. */
      emptyDates: Generated<number>;
      waitsForRoom: Generated<boolean>;
    };
  }
}

type OtherDate = Series['otherDates'][number];

/** A `Series` or null, over `activities a`. */
export const seriesFor = (
  viewer: UserRef,
  now: Expression<unknown>,
) => sql`case when a.series_id is not null then (
  select json_build_object(
    'weekday', extract(dow from left(s.schedule->>'wallTime', 10)::date),
    'waitsForRoom', s.waits_for_room and s.host_id = ${viewer},
    'otherDates', array(select ${rowJson<OtherDate>('other', ['id', 'startAt', 'timezone'])}
      from activities other
      where other.series_id = s.id and other.id <> a.id and other.status = 'published'
        and other.start_at > ${now} and ${activityVisible('other', viewer)}
      order by other.start_at))
  from series s where s.id = a.series_id) end`;

/** Makes no more dates, and leaves those that there are. The host is told `why`, if it is given. */
export async function stopSeries(
  { context, tx }: { context: Context; tx: Tx },
  which: { id: string } | { hostId: string },
  why?: string,
) {
  const stopped = await tx.db
    .updateTable('series')
    .set({ template: null, emptyDates: 0, waitsForRoom: false })
    .where((series) => series.and(which))
    .where('template', 'is not', null)
    .returning([
      'id',
      'hostId',
      sql<string>`(select id from activities where series_id = series.id
        order by status = 'hidden', series_week desc limit 1)`.as('activityId'),
    ])
    .execute();

  for (const { id, hostId, activityId } of stopped) {
    const remaining = await tx.db
      .updateTable('activities')
      .set({ repeat: null })
      .where('seriesId', '=', id)
      .where('endAt', '>', context.clock.now())
      .returning('id')
      .execute();
    tx.afterCommit(() =>
      remaining.forEach((date) => context.live.activityUpdated(date.id, [hostId])),
    );
    const detail = `${why}, so no more dates will be added.`;
    if (why) await context.inbox.send(hostId, { type: 'seriesStopped', activityId, detail }, tx);
  }
}
