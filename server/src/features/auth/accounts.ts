// The account behind a verified phone number.
import { randomUUID } from 'node:crypto';
import type { Tx } from '../../platform/db/database';
import { carryOver, holdFormerAccount } from '../../model/accounts/formerNumbers';
import { suspended } from '../../model/accounts/sessions';

const ACCOUNT = ['id', 'status', 'displayName'] as const;

async function createAccount({ db }: Tx, phone: string, now: Date) {
  const former = await holdFormerAccount(db, phone);
  if (former?.isSuspended) throw suspended(403);
  const account = await db
    .insertInto('users')
    .values({ id: randomUUID(), phone, createdAt: now })
    .returning(ACCOUNT)
    .executeTakeFirstOrThrow();
  if (former) await carryOver(db, former.id, account.id);
  return account;
}

/** Holds the row, so that a suspension or deletion cannot miss the session about to be opened. */
export async function accountFor(tx: Tx, phone: string, now: Date) {
  const existing = await tx.db
    .selectFrom('users')
    .select(ACCOUNT)
    .where('phone', '=', phone)
    .forShare()
    .executeTakeFirst();
  return existing ?? createAccount(tx, phone, now);
}
