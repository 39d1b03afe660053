// The devices on which a person is signed in, and which of them an entry is for.
import { TOPIC_OF, type Device, type NotificationType } from '@nearby/core';
import { sql } from 'kysely';
import { idleLimit, signInRequired, type Session } from '../../model/accounts/sessions';
import { holdCaller } from '../../model/activities/activityAccess';
import type { Context } from '../../model/context';
import type { PendingEntry } from '../../model/inbox/notificationQueries';

/** Past this, an account's longest-unused installation is forgotten. */
const DEVICES_PER_ACCOUNT = 10;

/** After these, a reminder that the device has scheduled is wrong or missing. */
const CHANGES_PLANS: NotificationType[] = [
  'edited',
  'cancelled',
  'removed',
  'promoted',
  'restored',
];

export const registerDevice = (
  context: Context,
  { userId, tokenHash }: Session,
  { replaces, ...device }: Device,
) =>
  context.database.transact(async (tx) => {
    const { db } = tx;
    await holdCaller(context, tx, userId, 'sole');
    const session = db.selectFrom('sessions').select('userId').where('tokenHash', '=', tokenHash);
    if (!(await session.forKeyShare().executeTakeFirst())) throw signInRequired();

    const own = db.deleteFrom('devices').where('userId', '=', userId);
    if (replaces) await own.where('token', '=', replaces).execute();
    const row = { ...device, userId, sessionHash: tokenHash, registeredAt: context.clock.now() };
    await db
      .insertInto('devices')
      .values(row)
      .onConflict((conflict) => conflict.expression(sql`md5(token)`).doUpdateSet(row))
      .execute();
    const surplus = db
      .selectFrom('devices')
      .select('token')
      .where('userId', '=', userId)
      .where('token', '<>', device.token)
      .orderBy('registeredAt', 'desc')
      .offset(DEVICES_PER_ACCOUNT - 1);
    await own.where('token', 'in', surplus).execute();
  });

/** A `silent` one is to be woken, so that it mends its reminders, and shown nothing. */
export async function devicesFor(
  { database, clock }: Context,
  { userId, type, isNews }: PendingEntry,
) {
  const devices = await database.db
    .selectFrom('devices as d')
    .innerJoin('sessions as s', 's.tokenHash', 'd.sessionHash')
    .select(['d.token', 'd.platform', 'd.topics'])
    .where('d.userId', '=', userId)
    .where('s.revokedAt', 'is', null)
    .where('s.lastUsedAt', '>', idleLimit(clock.now()))
    .orderBy('d.token')
    .execute();
  return devices.flatMap(({ topics, ...device }) => {
    const silent = !isNews || !topics.includes(TOPIC_OF[type]);
    const mustWake = topics.includes('reminders') && CHANGES_PLANS.includes(type);
    return !silent || mustWake ? [{ ...device, silent }] : [];
  });
}

export async function forgetDevices({ database }: Context, userId: string, tokens: string[]) {
  if (tokens.length === 0) return;
  await database.db
    .deleteFrom('devices')
    .where('userId', '=', userId)
    .where('token', 'in', tokens)
    .execute();
}
