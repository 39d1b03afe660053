// Takes a person out of activities, inside the transaction that suspends, deletes or blocks.
import { hasStarted } from '@nearby/core';
import type { Context } from '../context';
import type { Tx } from '../../platform/db/database';
import { cancelActivity } from './cancelling';
import { announceChange } from './announcements';
import { holdAccounts, holdActivities } from './heldActivity';
import { stateOf, stopWaiting } from './participations';
import { dropOut } from './waitlist';

const futureEntries = ({ clock }: Context, tx: Tx) =>
  tx.db
    .selectFrom('participations as p')
    .innerJoin('activities as a', 'a.id', 'p.activityId')
    .select('a.id')
    .where('a.startAt', '>', clock.now());

const idsOf = (rows: { id: string }[]) => rows.map((row) => row.id);

/**
 * Cancels the future activities that the person hosts, passes their other future spots to the
 * waitlists, and ends their own waiting. Call it before changing the person's row.
 */
export async function releaseFutureSpots(context: Context, tx: Tx, userId: string) {
  await holdAccounts(tx.db, [userId], 'sole');
  const entries = await futureEntries(context, tx)
    .where('p.userId', '=', userId)
    .where('p.state', 'in', ['joined', 'waiting'])
    .execute();

  for (const held of await holdActivities(context, tx, idsOf(entries))) {
    if (hasStarted(held.activity, held.now)) continue;
    if (held.activity.hostId === userId) {
      await cancelActivity(held, userId);
      continue;
    }
    // Read under the lock: a waiting person may have been let in a moment ago.
    if ((await stateOf(held, userId)) === 'joined') await dropOut(held, userId);
    else await stopWaiting(held, [userId]);
    await announceChange(held);
  }
}

/** Drops each of two people from the waitlists of the other. Both accounts must be held. */
export async function leaveWaitlistsOf(context: Context, tx: Tx, pair: readonly string[]) {
  const entries = await futureEntries(context, tx)
    .where('p.userId', 'in', pair)
    .where('a.hostId', 'in', pair)
    .where('p.state', '=', 'waiting')
    .execute();

  for (const held of await holdActivities(context, tx, idsOf(entries))) {
    await announceChange(held);
    await stopWaiting(held, pair);
  }
}
