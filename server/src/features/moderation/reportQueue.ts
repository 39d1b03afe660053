// The queue of open reports. A moderator never sees those about themselves, which name the reporter.
import {
  statusAt,
  type ActivityDetail,
  type PageQuery,
  type QueuedReport,
  type Report,
  type ReportQueue,
} from '@nearby/core';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../model/context';
import type { Db } from '../../platform/db/database';
import { rowJson } from '../../platform/db/rowJson';
import { readCursor, toPage } from '../../platform/http/paging';
import { evidenceUrl, whileServed } from '../../model/media/servedPhotos';
import { activityContent, nameOf, profileContent } from '../../model/reportedContent';

const OTHER_REPORTS_SHOWN = 10;

const ACTIVITY_FIELDS = [
  ...(['title', 'description', 'cancelReason', 'placeName', 'address', 'photoUrl'] as const),
  ...(['status', 'startAt', 'durationMin', 'timezone'] as const),
];

type ShownActivity = Pick<ActivityDetail, (typeof ACTIVITY_FIELDS)[number]>;

/** Its time is still in the database's format. */
type StoredReport = Report & { servedPhotoUrl: string | null };

/** The `reports` row named `alias`. */
function reportJson(alias: string) {
  const report = sql.raw(alias);
  return sql<StoredReport>`json_build_object('id', ${report}.id, 'reason', ${report}.reason,
    'note', ${report}.note, 'state', ${report}.state, 'createdAt', ${report}.created_at,
    'reporterId', ${report}.reporter_id, 'thread', ${report}.seen_thread,
    'isAutomatic', ${report}.is_automatic,
    'reporterName', (select display_name from users where id = ${report}.reporter_id),
    'servedPhotoUrl', ${whileServed(`${alias}.seenPhotoUrl`)},
    'reported', case when ${report}.seen_name is not null then json_build_object(
      'name', ${report}.seen_name, 'description', ${report}.seen_description,
      'place', ${report}.seen_place, 'photoUrl', ${report}.seen_photo_url) end)`;
}

const othersOnTarget = sql`from reports other
  where other.target_id = r.target_id and coalesce(other.adds_to, other.id) <> r.id`;

const openReports = (db: Db, moderatorId: string) =>
  db
    .selectFrom('reports as r')
    .where('r.state', '=', sql.lit('open'))
    .where('r.addsTo', 'is', null)
    .where('r.subjectId', '<>', moderatorId);

const queueRows = (db: Db, moderatorId: string, after: number, count: number) =>
  openReports(db, moderatorId)
    .innerJoin('users as u', 'u.id', 'r.subjectId')
    .select(['r.sequence', 'r.targetType', 'r.targetId', 'r.subjectId'])
    .select(['u.displayName', 'u.photoUrl', 'u.status', 'u.trustScore', 'u.ratingCount'])
    .select([
      reportJson('r').as('report'),
      sql<ShownActivity | null>`(select ${rowJson<ShownActivity>('a', ACTIVITY_FIELDS)} from activities a
        where a.id = r.target_id)`.as('activity'),
      sql<StoredReport[]>`to_json(array(select ${reportJson('added')} from reports added
        where added.adds_to = r.id order by added.sequence))`.as('additions'),
      sql<StoredReport[]>`to_json(array(select ${reportJson('other')} ${othersOnTarget}
        order by other.sequence desc limit ${OTHER_REPORTS_SHOWN}))`.as('otherReports'),
      sql<number>`(select count(*) ${othersOnTarget})`.as('otherReportCount'),
    ])
    .where('r.sequence', '>', after)
    .orderBy('r.sequence')
    .limit(count)
    .execute();

type QueueRow = Awaited<ReturnType<typeof queueRows>>[number];

const toReport = ({ reported, servedPhotoUrl, ...report }: StoredReport): Report => ({
  ...report,
  reported: reported && {
    ...reported,
    photoUrl: reported.photoUrl && (servedPhotoUrl ?? evidenceUrl(report.id)),
  },
  createdAt: new Date(report.createdAt).toISOString(),
});

function toQueued(row: QueueRow, now: Date): QueuedReport {
  const { targetType, targetId, status, trustScore, ratingCount, activity } = row;
  return {
    ...toReport(row.report),
    targetType,
    targetId,
    additions: row.additions.map(toReport),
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
