// How often codes may be sent and guessed. Callers hold a lock, so the counts are exact.
import { countOf, DAY_MS, HOUR_MS, LIMITS, MINUTE_MS } from '@nearby/core';
import type { Generated } from 'kysely';
import { after, latestBelievable } from '../../platform/clock';
import type { Db } from '../../platform/db/database';
import { type HttpError, tooMany } from '../../platform/http/errors';

declare module '../../platform/db/tables' {
  interface Tables {
    signInCodes: {
      id: Generated<number>;
      /** Null once the code has led to a sign-in or its sending went unanswered. */
      phoneHash: string | null;
      addressHash: string | null;
      /** Null once the code is spent. */
      codeHash: string | null;
      sentAt: Date;
    };
    wrongCodes: { phoneHash: string; count: number; lastAt: Date };
  }
}

const { code: CODE, codesSent: SENT } = LIMITS;

export function newestCode(db: Db, phoneHash: string, now: Date) {
  return db
    .selectFrom('signInCodes')
    .select(['id', 'codeHash', 'sentAt'])
    .where('phoneHash', '=', phoneHash)
    .where('codeHash', 'is not', null)
    .where('sentAt', '<=', latestBelievable(now))
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
}

function lockedOut(since: Date, now: Date): HttpError {
  const until = after(since, CODE.lockMin * MINUTE_MS);
  const minutes = Math.ceil((until.getTime() - now.getTime()) / MINUTE_MS);
  const message = `Too many wrong codes. Try again in ${countOf(minutes, 'minute')}.`;
  return tooMany('locked', message, until, now);
}

/** The wrong codes that count against this number. Throws while it is locked. */
export async function wrongCodesSoFar(db: Db, phoneHash: string, now: Date): Promise<number> {
  const wrong = await db
    .selectFrom('wrongCodes')
    .selectAll()
    .where('phoneHash', '=', phoneHash)
    .where('lastAt', '<=', latestBelievable(now))
    .executeTakeFirst();
  if (!wrong || wrong.count < CODE.wrongTries) return wrong?.count ?? 0;
  if (now < after(wrong.lastAt, CODE.lockMin * MINUTE_MS)) throw lockedOut(wrong.lastAt, now);
  return 0;
}

/** Saves the new count, and returns the lock if this wrong code starts it. */
export async function recordWrongCode(db: Db, phoneHash: string, count: number, now: Date) {
  await db
    .insertInto('wrongCodes')
    .values({ phoneHash, count, lastAt: now })
    .onConflict((conflict) => conflict.column('phoneHash').doUpdateSet({ count, lastAt: now }))
    .execute();
  return count >= CODE.wrongTries ? lockedOut(now, now) : undefined;
}

interface Sender {
  phoneHash: string;
  /** Null where no per-address limit applies. */
  addressHash: string | null;
}

interface Quota {
  by?: keyof Sender;
  max: number;
  windowMs: number;
  message: string;
}

// The longest waits come first, so that the wait which is reported is enough.
const quotas = (dailyLimit: number): Quota[] => [
  {
    by: 'phoneHash',
    max: SENT.perNumberDay,
    windowMs: DAY_MS,
    message: `A number can get ${SENT.perNumberDay} codes a day. Try again later.`,
  },
  {
    max: dailyLimit,
    windowMs: DAY_MS,
    message: 'This server has reached its daily limit of codes. Try again later.',
  },
  {
    by: 'phoneHash',
    max: SENT.perNumberHour,
    windowMs: HOUR_MS,
    message: `A number can get ${SENT.perNumberHour} codes an hour. Try again later.`,
  },
  {
    by: 'addressHash',
    max: SENT.perAddressHour,
    windowMs: HOUR_MS,
    message: `One network can ask for ${SENT.perAddressHour} codes an hour. Try again later.`,
  },
];

export async function assertMaySend(db: Db, sender: Sender, dailyLimit: number, now: Date) {
  await wrongCodesSoFar(db, sender.phoneHash, now);

  for (const { by, max, windowMs, message } of quotas(dailyLimit)) {
    if (max === Infinity || (by && sender[by] === null)) continue;
    const recent = db
      .selectFrom('signInCodes')
      .select('sentAt')
      .where('sentAt', '>', after(now, -windowMs))
      .where('sentAt', '<=', latestBelievable(now));
    const oldestThatFills = await (by ? recent.where(by, '=', sender[by]) : recent)
      .orderBy('sentAt', 'desc')
      .offset(max - 1)
      .limit(1)
      .executeTakeFirst();
    if (oldestThatFills) {
      throw tooMany('too_many_codes', message, after(oldestThatFills.sentAt, windowMs), now);
    }
  }

  const newest = await newestCode(db, sender.phoneHash, now);
  const resendAt = newest && after(newest.sentAt, CODE.resendSec * 1000);
  if (resendAt && now < resendAt) {
    const message = `A code is on its way. You can ask for another ${CODE.resendSec} seconds after it.`;
    throw tooMany('resend_wait', message, resendAt, now);
  }
}

/** No limit looks back further than a day. */
export async function forgetOldCodes(db: Db, now: Date): Promise<void> {
  const dayAgo = after(now, -DAY_MS);
  await db.deleteFrom('signInCodes').where('sentAt', '<', dayAgo).execute();
  await db.deleteFrom('wrongCodes').where('lastAt', '<', dayAgo).execute();
}
