// The background work of reviews: completing activities at their end, settling them a week later.
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { Context } from '../../model/context';
import { holdAccounts } from '../../model/roster/heldActivity';
import type { Db, Tx } from '../../platform/db/database';
import { complete, selectEnded } from './completing';
import { reopen, selectEarly } from './reopening';
import { selectClosed, settle } from './settling';

/** Bounds how long one transaction holds people's rows, and the embedded database's connection. */
const BATCH_SIZE = 25;

/** People before activities, as everywhere. Their list froze at the start, so it is current. */
async function holdParticipants(db: Db, activityIds: string[]) {
  const people = await db
    .selectFrom('participations')
    .select('userId')
    .where('activityId', 'in', activityIds)
    .where('state', '=', 'joined')
    .execute();
  const ids = people.map(({ userId }) => userId);
  await holdAccounts(db, ids, 'sole');
}

/** A batch's counts and notifications commit together with the record that it is done. */
async function inBatches(
  context: Context,
  selectDue: (db: Db, now: Date, limit: number) => Promise<{ id: string }[]>,
  work: (context: Context, tx: Tx, activityIds: string[], now: Date) => Promise<void>,
) {
  for (;;) {
    const now = context.clock.now();
    const ids = (await selectDue(context.database.db, now, BATCH_SIZE)).map(({ id }) => id);
    if (ids.length === 0) return;
    await context.database.transact(async (tx) => {
      await holdParticipants(tx.db, ids);
      await work(context, tx, ids, now);
    });
    if (ids.length < BATCH_SIZE) return;
    await yieldToRequests();
  }
}

export async function sweep(context: Context): Promise<void> {
  await inBatches(context, selectEarly, reopen);
  await inBatches(context, selectEnded, complete);
  await inBatches(context, selectClosed, settle);
}
