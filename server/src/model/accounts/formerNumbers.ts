// Deleting an account sheds no block, open report or suspension: they follow its number's hash.
import { sql } from 'kysely';
import { loadKeyedHash } from './hashes';
import type { Db } from '../../platform/db/database';
import { holdAccounts } from '../roster/heldActivity';

declare module '../../platform/db/tables' {
  interface Tables {
    formerNumbers: { phoneHash: string; userId: string };
  }
}

const hashOf = async (db: Db, phone: string) => (await loadKeyedHash(db))('former-number', phone);

const suspensionInForce = sql<boolean>`exists (select from moderation_actions
  where subject_id = former_numbers.user_id and in_force and action = 'suspend')`;

/** A hash stays only while something stands against its account. Call it when that may end. */
export async function forgetSettledNumbers(db: Db): Promise<void> {
  await sql`
    delete from former_numbers
    where not exists (select from blocks where blocked_id = former_numbers.user_id)
      and not exists (select from reports
        where subject_id = former_numbers.user_id and state = 'open')
      and not ${suspensionInForce}`.execute(db);
}

export async function rememberNumberIfNeeded(db: Db, userId: string, phone: string): Promise<void> {
  const phoneHash = await hashOf(db, phone);
  await db.insertInto('formerNumbers').values({ phoneHash, userId }).execute();
  await forgetSettledNumbers(db);
}

export async function isNumberRemembered(db: Db, userId: string): Promise<boolean> {
  const row = db.selectFrom('formerNumbers').select('userId').where('userId', '=', userId);
  return Boolean(await row.executeTakeFirst());
}

/** The deleted account that this number had, held so that no decision on it is missed. */
export async function holdFormerAccount(db: Db, phone: string) {
  const former = db
    .selectFrom('formerNumbers')
    .select(['userId as id', suspensionInForce.as('isSuspended')])
    .where('phoneHash', '=', await hashOf(db, phone));
  const found = await former.executeTakeFirst();
  if (!found) return undefined;
  await holdAccounts(db, [found.id], 'sole');
  return former.executeTakeFirst();
}

export async function carryOver(db: Db, formerId: string, newId: string): Promise<void> {
  await db
    .updateTable('blocks')
    .set({ blockedId: newId })
    .where('blockedId', '=', formerId)
    .execute();
  await db
    .updateTable('reports')
    .set({
      subjectId: newId,
      targetId: sql`case target_type when 'user' then ${newId}::uuid else target_id end`,
    })
    .where('subjectId', '=', formerId)
    .where('state', '=', 'open')
    .execute();
  await db.deleteFrom('formerNumbers').where('userId', '=', formerId).execute();
}
