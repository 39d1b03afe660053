// Locks for changing an activity. Always people before activities, and each kind in id order.
import type { Selectable } from 'kysely';
import type { Context } from '../context';
import type { Db, Tx } from '../../platform/db/database';
import type { ActivitiesTable } from '../../platform/db/tables';

/** An activity whose row this transaction has locked. */
export interface HeldActivity {
  context: Context;
  tx: Tx;
  /** Kept in step with the row by whatever changes it. */
  activity: Selectable<ActivitiesTable>;
  /** Read once the lock was ours, so a long wait cannot carry a change past the start. */
  now: Date;
}

export async function holdActivities(context: Context, tx: Tx, ids: readonly string[]) {
  if (ids.length === 0) return [];
  const activities = await tx.db
    .selectFrom('activities')
    .selectAll()
    .where('id', 'in', ids)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const now = context.clock.now();
  return activities.map((activity): HeldActivity => ({ context, tx, activity, now }));
}

export const holdActivity = async (context: Context, tx: Tx, id: string) =>
  (await holdActivities(context, tx, [id]))[0];

/** `shared` keeps the accounts as they are; `sole` also keeps out their other writes. */
export function holdAccounts(db: Db, ids: readonly string[], mode: 'shared' | 'sole') {
  const accounts = db
    .selectFrom('users')
    .select(['id', 'status', 'birthDate', 'gender', 'languages'])
    .where('id', 'in', ids)
    .orderBy('id');
  return (mode === 'shared' ? accounts.forShare() : accounts.forNoKeyUpdate()).execute();
}
