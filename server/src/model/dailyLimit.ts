// How much an account may add in any 24 hours. The count is exact while its row is held.
import { DAY_MS, LIMITS } from '@nearby/core';
import { sql, type RawBuilder } from 'kysely';
import { after } from '../platform/clock';
import type { Db } from '../platform/db/database';
import { tooMany } from '../platform/http/errors';

const { photosPerDay, reportsPerDay } = LIMITS.perAccount;

const COUNTED = {
  photos: { rowsOf: sql`media where owner_id`, max: photosPerDay, verb: 'upload' },
  reports: { rowsOf: sql`reports where reporter_id`, max: reportsPerDay, verb: 'send' },
};

interface DailyLimit {
  /** Selects the time of each thing that counts. */
  times: RawBuilder<unknown>;
  max: number;
  code: string;
  rule: string;
}

export async function assertRoomToday(db: Db, now: Date, { times, max, code, rule }: DailyLimit) {
  const { rows } = await sql<{ at: Date }>`
    select at from (${times}) counted (at) where at > ${after(now, -DAY_MS)}
    order by at desc offset ${max - 1} limit 1`.execute(db);
  const [oldestThatFills] = rows;
  if (!oldestThatFills) return;
  throw tooMany(code, `${rule} Try again later.`, after(oldestThatFills.at, DAY_MS), now);
}

export function assertUnderDailyLimit(
  db: Db,
  what: keyof typeof COUNTED,
  userId: string,
  now: Date,
) {
  const { rowsOf, max, verb } = COUNTED[what];
  return assertRoomToday(db, now, {
    max,
    code: `too_many_${what}`,
    rule: `You can ${verb} ${max} ${what} a day.`,
    times: sql`select created_at from ${rowsOf} = ${userId}`,
  });
}
