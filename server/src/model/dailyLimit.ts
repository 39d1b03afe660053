// How much an account may add in any 24 hours. The count is exact while its row is held.
import { DAY_MS, LIMITS } from '@nearby/core';
import { sql } from 'kysely';
import { after } from '../platform/clock';
import type { Db } from '../platform/db/database';
import { tooMany } from '../platform/http/errors';

const { photosPerDay, reportsPerDay } = LIMITS.perAccount;

const COUNTED = {
  photos: { rowsOf: sql`media where owner_id`, max: photosPerDay, verb: 'upload' },
  reports: { rowsOf: sql`reports where reporter_id`, max: reportsPerDay, verb: 'send' },
};

export async function assertUnderDailyLimit(
  db: Db,
  what: keyof typeof COUNTED,
  userId: string,
  now: Date,
): Promise<void> {
  const { rowsOf, max, verb } = COUNTED[what];
  const { rows } = await sql<{ createdAt: Date }>`
    select created_at from ${rowsOf} = ${userId} and created_at > ${after(now, -DAY_MS)}
    order by created_at desc offset ${max - 1} limit 1`.execute(db);
  const [oldestThatFills] = rows;
  if (!oldestThatFills) return;
  const message = `You can ${verb} ${max} ${what} a day. Try again later.`;
  throw tooMany(`too_many_${what}`, message, after(oldestThatFills.createdAt, DAY_MS), now);
}
