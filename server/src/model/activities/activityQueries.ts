// One activity in full, and a person's own activities: one statement each.
import type { MyActivitiesQuery, Series } from '@nearby/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/db/database';
import { statement, type Slots } from '../../platform/db/statement';
import type { TimeCursor } from '../../platform/http/timeCursor';
import { seriesFor } from '../series';
import { activityVisible } from '../visibility';
import { cardColumns, activityJoins, type CardRow } from './activityView';
import { peopleGoing, waitingForHost, type Going, type Waiting } from './guestList';
import { reviewsPending } from './reviewsPending';

interface DetailRow extends CardRow {
  visible: boolean;
  series: Series | null;
  guestsInvited: boolean;
  going: Going[];
  waiting: Waiting | null;
  waitlistCount: number;
  cancelReason: string;
}

const viewer = sql`q.viewer`;

interface Asker {
  viewerId: string;
  now: Date;
}

const askedBy = ({ viewerId, now }: Slots<Asker>) =>
  sql`(select ${viewerId}::uuid as viewer, ${now}::timestamptz as now) q`;

const columns = sql`${cardColumns}, ${reviewsPending(sql`q.now`)} as reviews_pending`;

const detailColumns = sql`
  ${columns}, ${activityVisible('a', viewer)} as visible, ${peopleGoing(viewer)} as going,
  case when mine.state in ('joined', 'waiting') then a.cancel_reason else '' end as cancel_reason,
  (select count(*) from participations where activity_id = a.id and state = 'waiting')
    as waitlist_count, ${waitingForHost(viewer)} as waiting,
  ${seriesFor(viewer, sql`q.now`)} as series,
  a.host_id = ${viewer} and a.invited_to is not null as guests_invited`;

export const findDetail = statement<Asker & { id: string }, DetailRow>(
  (given) => sql`
    select ${detailColumns}
    from ${askedBy(given)} cross join activities a ${activityJoins(viewer)}
    where a.id = ${given.id}`,
);

interface OwnList extends Asker, Omit<MyActivitiesQuery, 'cursor'> {
  after?: TimeCursor;
}

const ownList = (
  holds: RawBuilder<unknown>,
  beyond: RawBuilder<unknown>,
  order: RawBuilder<unknown>,
) =>
  statement<OwnList & { lastStart?: TimeCursor[0]; lastId?: string }, CardRow>(
    (given) => sql`
      select ${columns}
      from ${askedBy(given)} cross join activities a ${activityJoins(viewer)}
      where (${holds}) and ${activityVisible('a', viewer)}
        and (mine.role = 'host' or not ${given.hosting})
        and ((a.start_at, a.id) ${beyond} (${given.lastStart}, ${given.lastId})) is not false
      order by ${order} limit ${given.limit} + 1`,
  );

const LISTS = {
  upcoming: ownList(
    sql`mine.state = 'joined' and a.end_at > q.now or mine.state = 'waiting' and a.start_at > q.now`,
    sql`>`,
    sql`a.start_at, a.id`,
  ),
  past: ownList(
    sql`mine.state = 'joined' and a.end_at <= q.now`,
    sql`<`,
    sql`a.start_at desc, a.id desc`,
  ),
};

/** Up to one more than `limit`. */
export const findOwnActivities = ({ db }: Database, list: OwnList) =>
  LISTS[list.when](db, { ...list, lastStart: list.after?.[0], lastId: list.after?.[1] });
