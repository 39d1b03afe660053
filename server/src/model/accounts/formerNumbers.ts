// Deleting an account sheds nothing that stands against it: a keyed hash remembers its number.
import { DAY_MS, LIMITS, TRUST } from '@nearby/core';
import { sql, type Generated } from 'kysely';
import { after } from '../../platform/clock';
import type { Db } from '../../platform/db/database';
import type { Context } from '../context';
import { holdAccounts } from '../roster/heldActivity';
import type { UserRef } from '../visibility';
import { loadKeyedHash } from './hashes';

declare module '../../platform/db/tables' {
  interface Tables {
    formerNumbers: {
      userId: string;
      phoneHash: string;
      deletedAt: Date;
      /** The newest account on the same number, which may be deleted too. */
      successorId: Generated<string | null>;
    };
  }
}

const FORGET_BATCH = 1000;

const hashOf = async (db: Db, phone: string) => (await loadKeyedHash(db))('former-number', phone);

/** Also of a deleted account, whose number the log's entry bars. */
export const suspensionInForce = (user: UserRef) => sql<boolean>`exists (
  select from moderation_actions where subject_id = ${user} and in_force and action = 'suspend')`;

/** A deleted account's reviews keep counting, so the next on its number may not add more at once. */
export const reviewsPausedUntil = (user: UserRef) => sql<Date | null>`(
  select max(deleted_at) + ${sql.raw(`interval '${LIMITS.formerNumberDays * 24} hours'`)}
  from former_numbers where successor_id = ${user})`;

export async function rememberNumber(db: Db, userId: string, phone: string, deletedAt: Date) {
  const phoneHash = await hashOf(db, phone);
  await db.insertInto('formerNumbers').values({ phoneHash, userId, deletedAt }).execute();
}

export async function isNumberRemembered(db: Db, userId: string): Promise<boolean> {
  const row = db.selectFrom('formerNumbers').select('userId').where('userId', '=', userId);
  return Boolean(await row.executeTakeFirst());
}

/** The last account that this number had, held so that no decision on it is missed. */
export async function holdFormerAccount(db: Db, phone: string) {
  const former = db
    .selectFrom('formerNumbers as f')
    .select(['f.userId as id', suspensionInForce(sql`f.user_id`).as('isSuspended')])
    .where('f.phoneHash', '=', await hashOf(db, phone))
    .where('f.successorId', 'is', null);
  const found = await former.executeTakeFirst();
  if (!found) return undefined;
  await holdAccounts(db, [found.id], 'sole');
  return former.executeTakeFirst();
}

/** For `former_numbers f`. A long-deleted account's block keeps nothing, or two could stay forever. */
function isSettled(now: Date) {
  const keptSince = after(now, -LIMITS.formerNumberDays * DAY_MS);
  return sql<boolean>`f.deleted_at <= ${keptSince}
    and not exists (select from blocks where blocked_id = f.user_id and not exists (
      select from former_numbers where user_id = blocker_id and deleted_at <= ${keptSince}))
    and not exists (select from reports where subject_id = f.user_id and state = 'open')
    and (f.deleted_at <= ${after(now, -LIMITS.lowScoreDays * DAY_MS)}
      or (select trust_score from users where id = f.user_id) >= ${TRUST.start})
    and not ${suspensionInForce(sql`f.user_id`)}`;
}

/** The account's own blocks go with the hash, since no new account could take them over. */
export const forgetSettledNumbers = ({ database, clock }: Context) =>
  database.transact(async ({ db }) => {
    const settled = isSettled(clock.now());
    const due = db.selectFrom('formerNumbers as f').select('f.userId').where(settled);
    const ids = (await due.limit(FORGET_BATCH).execute()).map(({ userId }) => userId);
    if (ids.length === 0) return;
    await holdAccounts(db, ids, 'sole');
    await sql`
      with forgotten as (
        delete from former_numbers f where f.user_id = any(${ids}::uuid[]) and ${settled}
        returning user_id)
      delete from blocks where blocker_id in (select user_id from forgotten)`.execute(db);
  });
