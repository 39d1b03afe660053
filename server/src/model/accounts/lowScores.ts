// Deleting an account does not turn a low trust score back into the starting one.
import { DAY_MS, LIMITS, NO_REVIEWS, TRUST } from '@nearby/core';
import { after } from '../../platform/clock';
import type { Db } from '../../platform/db/database';

const BLANK = { ...NO_REVIEWS, reviewedActivityCount: 0 };
const TOTALS = Object.keys(BLANK) as (keyof typeof BLANK)[];

/** The reviews move with their totals, so their authors can replace them and still count once. */
export async function carryOverLowScore(db: Db, formerId: string, newId: string, now: Date) {
  const totals = await db
    .selectFrom('users')
    .innerJoin('formerNumbers', 'userId', 'id')
    .select(TOTALS)
    .where('id', '=', formerId)
    .where('trustScore', '<', TRUST.start)
    .where('formerNumbers.deletedAt', '>', after(now, -LIMITS.lowScoreDays * DAY_MS))
    .executeTakeFirst();
  if (!totals) return;

  await db.updateTable('users').set(totals).where('id', '=', newId).execute();
  await db.updateTable('users').set(BLANK).where('id', '=', formerId).execute();
  await db
    .updateTable('reviews')
    .set({ countsFor: newId })
    .where('countsFor', '=', formerId)
    .execute();
}
