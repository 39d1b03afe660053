// Numbers that sign in with a fixed code, since an app store's reviewer can receive no SMS.
import type { Db } from '../../platform/db/database';
import { hashesFor, holdNumber } from './signInRecords';

declare module '../../platform/db/tables' {
  interface Tables {
    /** A row outlives its account, which a reviewer deletes to see that it can be done. */
    storeReviewers: { phone: string; codeHash: string; expiresAt: Date };
  }
}

const rowOf = (db: Db, phone: string) =>
  db.selectFrom('storeReviewers').selectAll().where('phone', '=', phone);

export async function fixedCodeHash(db: Db, phone: string, now: Date) {
  return (await rowOf(db, phone).where('expiresAt', '>', now).executeTakeFirst())?.codeHash;
}

/** Keeps the number from signing in or changing role until the commit. Finds an expired row too. */
export async function holdStoreReviewer(db: Db, phone: string) {
  await holdNumber(db, (await hashesFor(db, phone)).phoneHash);
  return rowOf(db, phone).executeTakeFirst();
}
