// One activity in full, and a person's own activities: one statement each.
import type { MyActivitiesQuery, Series } from '@nearby/core';
import { sql } from 'kysely';
import type { Database } from '../../platform/db/database';
import { readPrepared } from '../../platform/db/readPrepared';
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

const askedBy = (viewerId: string, now: Date) =>
  sql`(select ${viewerId}::uuid as viewer, ${now}::timestamptz as now) q`;

const columns = sql`${cardColumns}, ${reviewsPending(sql`q.now`)} as reviews_pending`;

const detailColumns = sql`
  ${columns}, ${activityVisible('a', viewer)} as visible, ${peopleGoing(viewer)} as going,
  case when mine.state in ('joined', 'waiting') then a.cancel_reason else '' end as cancel_reason,
  (select count(*) from participations where activity_id = a.id and state = 'waiting')
    as waitlist_count, ${waitingForHost(viewer)} as waiting,
  ${seriesFor(viewer, sql`q.now`)} as series,
  a.host_id = ${viewer} and a.invited_to is not null as guests_invited`;

export async function findDetail(database: Database, id: string, viewerId: string, now: Date) {
  const query = sql<DetailRow>`
    select ${detailColumns}
    from ${askedBy(viewerId, now)} cross join activities a ${activityJoins(viewer)}
    where a.id = ${id}`;
  return (await readPrepared(database, query)).at(0);
}

const LISTS = {
  upcoming: {
    holds: sql`(mine.state = 'joined' and a.end_at > q.now
      or mine.state = 'waiting' and a.start_at > q.now)`,
    beyond: sql`>`,
    order: sql`a.start_at, a.id`,
  },
  past: {
    holds: sql`mine.state = 'joined' and a.end_at <= q.now`,
    beyond: sql`<`,
    order: sql`a.start_at desc, a.id desc`,
  },
};

interface OwnList extends Omit<MyActivitiesQuery, 'cursor'> {
  viewerId: string;
  now: Date;
  after?: TimeCursor;
}

/** Up to one more than `limit`. */
export function findOwnActivities(database: Database, list: OwnList) {
  const { viewerId, now, after, hosting, limit } = list;
  const { holds, beyond, order } = LISTS[list.when];
  const query = sql<CardRow>`
    select ${columns}
    from ${askedBy(viewerId, now)} cross join activities a ${activityJoins(viewer)}
    where ${holds} and ${activityVisible('a', viewer)}
      ${hosting ? sql`and a.host_id = ${viewer}` : sql``}
      ${after ? sql`and (a.start_at, a.id) ${beyond} (${after[0]}, ${after[1]})` : sql``}
    order by ${order} limit ${limit + 1}`;
  return readPrepared(database, query);
}
