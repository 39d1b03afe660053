// How much an account may add in any 24 hours. The count is exact while its row is held.
import { DAY_MS, LIMITS } from '@nearby/core';
import { sql } from 'kysely';
import type { Db } from '../platform/db/database';
import { assertRoomWithin } from './rollingLimit';

const { photosPerDay, reportsPerDay } = LIMITS.perAccount;

const COUNTED = {
  photos: { rowsOf: sql`media where owner_id`, max: photosPerDay, verb: 'upload' },
  reports: { rowsOf: sql`reports where reporter_id`, max: reportsPerDay, verb: 'send' },
};

export function assertUnderDailyLimit(
  db: Db,
  what: keyof typeof COUNTED,
  userId: string,
  now: Date,
) {
  const { rowsOf, max, verb } = COUNTED[what];
  return assertRoomWithin(DAY_MS, db, now, {
    max,
    code: `too_many_${what}`,
    rule: `You can ${verb} ${max} ${what} a day.`,
    times: sql`select created_at from ${rowsOf} = ${userId}`,
  });
}
