// The queue of open reports. A moderator never sees those about themselves, which name the reporter.
import {
  statusAt,
  type PageQuery,
  type QueuedReport,
  type Report,
  type ReportQueue,
  type StoredActivity,
} from '@nearby/core';
import { sql } from 'kysely';
import { z } from 'zod';
import { activityJson } from '../../model/activities/storedFields';
import type { Context } from '../../model/context';
import type { Db } from '../../platform/db/database';
import { readCursor, toPage } from '../../platform/http/paging';
import { activityContent, nameOf, profileContent } from '../../model/reportedContent';

const OTHER_REPORTS_SHOWN = 10;

/** The `reports` row named `alias`, as a `Report` whose time is still in the database's format. */
function reportJson(alias: string) {
  const report = sql.raw(alias);
  return sql<Report>`json_build_object('id', ${report}.id, 'reason', ${report}.reason,
    'note', ${report}.note, 'state', ${report}.state, 'createdAt', ${report}.created_at,
    'reporterId', ${report}.reporter_id,
    'reporterName', (select display_name from users where id = ${report}.reporter_id))`;
}

const othersOnTarget = sql`from reports other where other.target_id = r.target_id and other.id <> r.id`;

const openReports = (db: Db, moderatorId: string) =>
  db
    .selectFrom('reports as r')
    .where('r.state', '=', sql.lit('open'))
    .where('r.subjectId', '<>', moderatorId);

const queueRows = (db: Db, moderatorId: string, after: number, count: number) =>
  openReports(db, moderatorId)
    .innerJoin('users as u', 'u.id', 'r.subjectId')
    .select(['r.sequence', 'r.targetType', 'r.targetId', 'r.subjectId'])
    .select(['r.seenName', 'r.seenDescription', 'r.seenPlace', 'r.seenPhotoUrl'])
    .select(['u.displayName', 'u.photoUrl', 'u.status', 'u.trustScore', 'u.ratingCount'])
    .select([
      reportJson('r').as('report'),
      sql<StoredActivity | null>`(select ${activityJson('a')} from activities a
        where a.id = r.target_id)`.as('activity'),
      sql<Report[]>`to_json(array(select ${reportJson('other')} ${othersOnTarget}
        order by other.sequence desc limit ${OTHER_REPORTS_SHOWN}))`.as('otherReports'),
      sql<number>`(select count(*) ${othersOnTarget})`.as('otherReportCount'),
    ])
    .where('r.sequence', '>', after)
    .orderBy('r.sequence')
    .limit(count)
    .execute();

type QueueRow = Awaited<ReturnType<typeof queueRows>>[number];

const toReport = (report: Report) => ({
  ...report,
  createdAt: new Date(report.createdAt).toISOString(),
});

function toQueued(row: QueueRow, now: Date): QueuedReport {
  const { targetType, targetId, seenName, status, trustScore, ratingCount, activity } = row;
  const seen = { description: row.seenDescription, place: row.seenPlace };
  return {
    ...toReport(row.report),
    targetType,
    targetId,
    reported: seenName === null ? null : { ...seen, name: seenName, photoUrl: row.seenPhotoUrl },
    current: activity ? activityContent(activity) : profileContent(row),
    person: { id: row.subjectId, displayName: nameOf(row), status, trustScore, ratingCount },
    activity: activity && {
      status: statusAt(activity, now),
      startAt: activity.startAt,
      timezone: activity.timezone,
    },
    otherReports: row.otherReports.map(toReport),
    otherReportCount: row.otherReportCount,
  };
}

export async function readQueue(
  { database: { db }, clock }: Context,
  moderatorId: string,
  { limit, cursor }: PageQuery,
): Promise<ReportQueue> {
  const rows = await queueRows(db, moderatorId, readCursor(cursor, z.int()) ?? 0, limit + 1);
  const { openCount } = await openReports(db, moderatorId)
    .select((reports) => reports.fn.countAll<number>().as('openCount'))
    .executeTakeFirstOrThrow();
  const toItem = (row: QueueRow) => toQueued(row, clock.now());
  return { ...toPage(rows, { limit, keyOf: (row) => row.sequence, toItem }), openCount };
}
