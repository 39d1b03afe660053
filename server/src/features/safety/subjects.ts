// Whom a block or a report is against.
import { holdAnswering } from '../../model/accounts/successors';
import { holdCaller } from '../../model/activities/activityAccess';
import type { Context } from '../../model/context';
import type { Tx } from '../../platform/db/database';
import { notFound } from '../../platform/http/errors';

/** A deleted account is taken too: refusing it would tell it from one that has blocked the caller. */
export async function holdSubject(context: Context, tx: Tx, callerId: string, userId: string) {
  const subject = await holdAnswering(tx.db, callerId, userId);
  await holdCaller(context, tx, callerId, 'sole');
  const neverHadProfile =
    subject?.id === userId && subject.status !== 'deleted' && !subject.birthDate;
  if (!subject || neverHadProfile) throw notFound('That person could not be found.');
  return subject.id;
}
