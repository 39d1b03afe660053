// How much an account may add in any 24 hours. The count is exact while its row is held.
import { DAY_MS, LIMITS } from '@nearby/core';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../platform/db/database';
import { rollingLimit } from './rollingLimit';

const { photosPerDay, reportsPerDay } = LIMITS.perAccount;

const daily = (verb: string, max: number, what: string, rowsOf: RawBuilder<unknown>) =>
  rollingLimit<{ userId: string }>({
    spanMs: DAY_MS,
    max,
    code: `too_many_${what}`,
    rule: `You can ${verb} ${max} ${what} a day.`,
    times: ({ userId }) => sql`select created_at from ${rowsOf} = ${userId}`,
  });

const COUNTED = {
  photos: daily('upload', photosPerDay, 'photos', sql`media where owner_id`),
  reports: daily('send', reportsPerDay, 'reports', sql`reports where reporter_id`),
};

export const assertUnderDailyLimit = (
  db: Db,
  what: keyof typeof COUNTED,
  userId: string,
  now: Date,
) => COUNTED[what](db, now, { userId });
