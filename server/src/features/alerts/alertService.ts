// A person's own alerts. Nobody else can read them, so no host learns who follows them.
import { randomUUID } from 'node:crypto';
import { alertKey, LIMITS, type Alert, type NewAlert, type PageQuery } from '@nearby/core';
import { sql, type InferResult } from 'kysely';
import { personJson, toPublicUser } from '../../model/accounts/publicUser';
import { holdCaller } from '../../model/activities/activityAccess';
import type { Context } from '../../model/context';
import { holdAccounts } from '../../model/roster/heldActivity';
import { personVisible } from '../../model/visibility';
import type { Db } from '../../platform/db/database';
import { HttpError, invalidField, notFound } from '../../platform/http/errors';
import { toPage } from '../../platform/http/paging';
import { readTimeCursor } from '../../platform/http/timeCursor';
import { alertColumns } from './alertColumns';

/** A host who is out of sight is neither listed nor counted, whatever the reason. */
const ownAlerts = (db: Db, userId: string) =>
  db
    .selectFrom('alerts as alert')
    .leftJoin('users as host', 'host.id', 'alert.hostId')
    .selectAll('alert')
    .select(personJson('host').as('host'))
    .where('alert.userId', '=', userId)
    .where(sql<boolean>`(alert.host_id is null or ${personVisible('host', userId)})`);

type AlertRow = InferResult<ReturnType<typeof ownAlerts>>[number];

const toAlert = ({ userId, cell, patterns, ...row }: AlertRow, now: Date): Alert => ({
  ...row,
  host: row.hostId ? toPublicUser(row.host, now) : null,
  createdAt: row.createdAt.toISOString(),
});

export async function listAlerts({ database, clock }: Context, userId: string, query: PageQuery) {
  const last = readTimeCursor(query.cursor);
  const rows = await ownAlerts(database.db, userId)
    .where(
      last ? sql<boolean>`(alert.created_at, alert.id) < (${last[0]}, ${last[1]})` : sql.lit(true),
    )
    .orderBy('alert.createdAt', 'desc')
    .orderBy('alert.id', 'desc')
    .limit(query.limit + 1)
    .execute();
  return toPage(rows, {
    limit: query.limit,
    keyOf: (row) => [row.createdAt, row.id],
    toItem: (row) => toAlert(row, clock.now()),
  });
}

function assertRoom(alerts: AlertRow[], isForHost: boolean) {
  const { hosts, searches } = LIMITS.alerts;
  const alike = alerts.filter(({ hostId }) => (hostId !== null) === isForHost);
  if (alike.length < (isForHost ? hosts : searches)) return;
  const most = isForHost ? `follow at most ${hosts} hosts` : `save at most ${searches} searches`;
  throw new HttpError(409, 'alert_limit', `You can ${most}. Remove one in Settings first.`);
}

async function assertCanFollow(db: Db, userId: string, hostId: string) {
  if (hostId === userId) throw invalidField('hostId', 'You cannot follow yourself.');
  const { rows } = await sql`
    select from users host where id = ${hostId} and ${personVisible('host', userId)}`.execute(db);
  if (rows.length === 0) throw notFound('This profile is not available.');
}

export async function addAlert(context: Context, userId: string, sent: NewAlert) {
  const columns = await alertColumns(context, sent);
  return context.database.transact(async (tx) => {
    // The host too, so that they are not blocked or deleted halfway.
    await holdAccounts(tx.db, [userId, sent.hostId ?? userId], 'sole');
    await holdCaller(context, tx, userId, 'sole');
    const now = context.clock.now();
    const own = ownAlerts(tx.db, userId);
    const earlier = await own.execute();
    const same = earlier.find((row) => alertKey(row) === alertKey(sent));
    if (same) return toAlert(same, now);

    if (sent.hostId) await assertCanFollow(tx.db, userId, sent.hostId);
    assertRoom(earlier, sent.hostId !== undefined);
    const id = randomUUID();
    const alert = { ...columns, id, userId, createdAt: now };
    await tx.db.insertInto('alerts').values(alert).execute();
    return toAlert(await own.where('alert.id', '=', id).executeTakeFirstOrThrow(), now);
  });
}

export async function removeAlert({ database: { db } }: Context, userId: string, id: string) {
  await db.deleteFrom('alerts').where('id', '=', id).where('userId', '=', userId).execute();
}
