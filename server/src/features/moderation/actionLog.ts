// The log of what moderators did. Names are read with it, so that none outlives its account.
import { randomUUID } from 'node:crypto';
import type { ActivityStatus, ModerationAction, PageQuery } from '@nearby/core';
import { sql, type Generated, type Insertable } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../platform/db/database';
import { readCursor, toPage } from '../../platform/http/paging';
import { suspensionInForce } from '../../model/accounts/formerNumbers';
import { nameOf } from '../../model/reportedContent';
import type { Case } from './cases';

interface ActionsTable {
  id: string;
  sequence: Generated<number>;
  moderatorId: string;
  reportId: string;
  action: ModerationAction['action'];
  /** The reported person, or the activity's host. */
  subjectId: string;
  /** Null where the action is about the person. */
  activityId: string | null;
  /** For a hiding: what an undo brings back. */
  statusBefore: ActivityStatus | null;
  /** A decision that has not been undone. */
  inForce: boolean;
  createdAt: Date;
}

declare module '../../platform/db/tables' {
  interface Tables {
    moderationActions: ActionsTable;
  }
}

const entries = (db: Db) =>
  db
    .selectFrom('moderationActions as m')
    .innerJoin('reports as r', 'r.id', 'm.reportId')
    .innerJoin('users as moderator', 'moderator.id', 'm.moderatorId')
    .innerJoin('users as subject', 'subject.id', 'm.subjectId')
    .leftJoin('activities as a', 'a.id', 'r.targetId')
    .selectAll('m')
    .select(['r.reason', 'a.title', 'a.status as activityStatus'])
    .select(['subject.displayName', 'subject.status'])
    .select(suspensionInForce(sql`m.subject_id`).as('isSuspended'))
    .select(['moderator.displayName as moderatorName', 'moderator.status as moderatorStatus']);

type EntryRow = Awaited<ReturnType<ReturnType<typeof entries>['executeTakeFirstOrThrow']>>;

function followUpOf({ inForce, action, activityStatus, isSuspended }: EntryRow) {
  if (!inForce || !activityStatus) return null;
  if (action === 'suspend' && activityStatus !== 'hidden') return 'hide';
  return action === 'hide' && !isSuspended ? 'suspend' : null;
}

const toAction = (row: EntryRow): ModerationAction => ({
  id: row.id,
  action: row.action,
  moderator: {
    id: row.moderatorId,
    displayName: nameOf({ displayName: row.moderatorName, status: row.moderatorStatus }),
  },
  reportId: row.reportId,
  reason: row.reason,
  targetType: row.activityId ? 'activity' : 'user',
  targetId: row.activityId ?? row.subjectId,
  targetName: (row.activityId && row.title) ?? nameOf(row),
  canUndo: row.inForce,
  followUp: followUpOf(row),
  createdAt: row.createdAt.toISOString(),
});

type Entry = Omit<Insertable<ActionsTable>, 'id' | 'moderatorId' | 'subjectId' | 'createdAt'>;

export async function logAction({ tx: { db }, moderatorId, subject, now }: Case, entry: Entry) {
  const id = randomUUID();
  await db
    .insertInto('moderationActions')
    .values({ ...entry, id, moderatorId, subjectId: subject.id, createdAt: now })
    .execute();
  return toAction(await entries(db).where('m.id', '=', id).executeTakeFirstOrThrow());
}

/** Newest first, without what concerns the reader. */
export async function readLog(db: Db, moderatorId: string, { limit, cursor }: PageQuery) {
  const rows = await entries(db)
    .where('m.subjectId', '<>', moderatorId)
    .where('m.sequence', '<', readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER)
    .orderBy('m.sequence', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, { limit, keyOf: (row) => row.sequence, toItem: toAction });
}
