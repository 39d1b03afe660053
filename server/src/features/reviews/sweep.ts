// Completes the activities that have ended, and prompts their participants to review.
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { reviewsCloseAt } from '@nearby/core';
import type { Context } from '../../model/context';
import { holdAccounts } from '../../model/roster/heldActivity';
import { creditAttendance, markCompleted, selectDue } from './sweepQueries';

/** Bounds how long one transaction holds people's rows, and the embedded database's connection. */
const BATCH_SIZE = 25;

/** Resolves to how many were due. The status, counts and prompts commit together or not at all. */
async function sweepBatch({ database, clock, push, live }: Context) {
  const now = clock.now();
  const due = await selectDue(database.db, now, BATCH_SIZE);
  if (due.length === 0) return 0;
  const dueIds = due.map(({ id }) => id);
  const everyone = due.flatMap(({ userIds }) => userIds);

  await database.transact(async (tx) => {
    // People before activities, as everywhere. Their list froze at the start, so it is current.
    await holdAccounts(tx.db, everyone, 'sole');
    const completedIds = await markCompleted(tx.db, dueIds, now);
    const credited = await creditAttendance(tx.db, completedIds);

    for (const activity of due.filter(({ id }) => completedIds.includes(id))) {
      const group = activity.userIds.filter((id) => credited.has(id));
      tx.afterCommit(() => live.activityUpdated(activity.id, group));
      if (group.length < 2 || now >= reviewsCloseAt(activity)) continue;
      await push.send(group, { type: 'reviewPrompt', activityId: activity.id }, tx);
    }
  });
  return due.length;
}

export async function sweep(context: Context): Promise<void> {
  while ((await sweepBatch(context)) === BATCH_SIZE) await yieldToRequests();
}
