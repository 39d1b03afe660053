// A new account on a remembered number answers for the deleted ones before it.
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { holdAccounts } from '../roster/heldActivity';
import { carryOverLowScore } from './lowScores';

/** The columns that turn a report to the account that now answers for it. */
export const answeredBy = (accountId: string) => ({
  subjectId: accountId,
  targetId: sql<string>`case target_type when 'user' then ${accountId}::uuid else target_id end`,
});

/** Hands everything that follows a number to its new account. The former one must be held. */
export async function carryOver(db: Db, formerId: string, newId: string, now: Date) {
  await carryOverLowScore(db, formerId, newId, now);
  // A blocker's list goes on showing the id that they blocked.
  await sql`update blocks set blocked_id = ${newId}, former_id = listed_id
    where blocked_id = ${formerId}`.execute(db);
  await sql`update blocks set blocker_id = ${newId} where blocker_id = ${formerId}`.execute(db);
  await sql`update users set private_guest = former.private_guest
    from users former where former.id = ${formerId} and users.id = ${newId}`.execute(db);
  await db
    .updateTable('reports')
    .set(answeredBy(newId))
    .where('subjectId', '=', formerId)
    .where('state', '=', 'open')
    .execute();
  await sql`update former_numbers set successor_id = ${newId}
    where user_id = ${formerId} or successor_id = ${formerId}`.execute(db);
}

async function answeringId(db: Db, userId: string) {
  const former = db.selectFrom('formerNumbers').select('successorId').where('userId', '=', userId);
  return (await former.executeTakeFirst())?.successorId ?? userId;
}

/** Holds the caller's account and the one that answers for `userId`, and returns the latter. */
export async function holdAnswering(db: Db, callerId: string, userId: string) {
  let id = await answeringId(db, userId);
  for (;;) {
    const accounts = await holdAccounts(db, [callerId, id], 'sole');
    // The number may have come back while this waited for the lock.
    const latest = await answeringId(db, userId);
    if (latest === id) return accounts.find((account) => account.id === latest);
    id = latest;
  }
}
