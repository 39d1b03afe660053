// Gives an app store's reviewer a way in, and takes it away.
import { DAY_MS, LIMITS } from '@nearby/core';
import { hashesFor } from '../../model/accounts/signInRecords';
import { holdStoreReviewer } from '../../model/accounts/storeReviewers';
import type { Context } from '../../model/context';
import { after } from '../../platform/clock';
import type { Db } from '../../platform/db/database';
import { randomCode } from './signIn';

type Data = Pick<Context, 'database' | 'clock'>;

/** A second call replaces the code. */
export const addReviewer = ({ database, clock }: Data, phone: string) =>
  database.transact(async ({ db }) => {
    await holdStoreReviewer(db, phone);
    const account = await db
      .selectFrom('users')
      .select(['displayName', 'isModerator'])
      .where('phone', '=', phone)
      .executeTakeFirst();
    if (account?.isModerator) {
      throw new Error(`${phone} is a moderator's number. Give the reviewer another.`);
    }
    const code = randomCode();
    const { codeHash } = await hashesFor(db, phone, code);
    const expiresAt = after(clock.now(), LIMITS.code.reviewerDays * DAY_MS);
    await db
      .insertInto('storeReviewers')
      .values({ phone, codeHash, expiresAt })
      .onConflict((conflict) => conflict.column('phone').doUpdateSet({ codeHash, expiresAt }))
      .execute();
    return { code, displayName: account?.displayName };
  });

/** Its sessions end too, or a reviewer would still be inside if the account became a moderator. */
async function endAccess(db: Db, phone: string) {
  const account = db.selectFrom('users').select('id').where('phone', '=', phone);
  await db.deleteFrom('sessions').where('userId', 'in', account).execute();
  await db.deleteFrom('storeReviewers').where('phone', '=', phone).execute();
}

/** Answers whether the number had a code. */
export const removeReviewer = ({ database }: Data, phone: string) =>
  database.transact(async ({ db }) => {
    const reviewer = await holdStoreReviewer(db, phone);
    if (reviewer) await endAccess(db, phone);
    return Boolean(reviewer);
  });

export async function removeExpiredReviewers({ database, clock }: Data) {
  const now = clock.now();
  const due = database.db
    .selectFrom('storeReviewers')
    .select('phone')
    .where('expiresAt', '<=', now);
  for (const { phone } of await due.execute()) {
    await database.transact(async ({ db }) => {
      const reviewer = await holdStoreReviewer(db, phone);
      if (reviewer && reviewer.expiresAt <= now) await endAccess(db, phone);
    });
  }
}
