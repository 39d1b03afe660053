// The account behind a verified phone number.
import { randomUUID } from 'node:crypto';
import type { Tx } from '../../platform/db/database';
import { holdFormerAccount } from '../../model/accounts/formerNumbers';
import { suspended } from '../../model/accounts/sessions';
import type { Context } from '../../model/context';
import { carryOver } from '../../model/accounts/successors';

const ACCOUNT = ['id', 'status', 'displayName'] as const;

async function createAccount(context: Context, { db }: Tx, phone: string) {
  const { clock } = context;
  const former = await holdFormerAccount(db, phone);
  if (former?.isSuspended) throw suspended(context, 403);
  const account = await db
    .insertInto('users')
    .values({ id: randomUUID(), phone, createdAt: clock.now() })
    .returning(ACCOUNT)
    .executeTakeFirstOrThrow();
  if (former) await carryOver(db, former.id, account.id, clock.now());
  return account;
}

/**
 * Refuses a number that is barred. Holds the row, so that a suspension or deletion cannot miss the
 * session about to be opened.
 */
export async function accountFor(context: Context, tx: Tx, phone: string) {
  const existing = await tx.db
    .selectFrom('users')
    .select(ACCOUNT)
    .where('phone', '=', phone)
    .forShare()
    .executeTakeFirst();
  if (existing?.status === 'suspended') throw suspended(context, 403);
  return existing ?? createAccount(context, tx, phone);
}
