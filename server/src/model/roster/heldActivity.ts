// Locks for changing an activity. Always people before activities, and each kind in id order.
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Context } from '../context';
import type { Db, Tx } from '../../platform/db/database';
import { idList, statement } from '../../platform/db/statement';
import type { ActivitiesTable, UsersTable } from '../../platform/db/tables';

/** An activity whose row this transaction has locked. */
export interface HeldActivity {
  context: Context;
  tx: Tx;
  /** Kept in step with the row by whatever changes it. */
  activity: Selectable<ActivitiesTable>;
  /** Who has joined or is waiting, once that has been read. Kept in step likewise. */
  roster?: Map<string, 'joined' | 'waiting'>;
  /** Read once the lock was ours, so a long wait cannot carry a change past the start. */
  now: Date;
}

type Account = Pick<Selectable<UsersTable>, 'id' | 'status' | 'birthDate' | 'gender' | 'languages'>;

const locking = <Row>(rows: RawBuilder<unknown>, lock: RawBuilder<unknown>) =>
  statement<{ ids: readonly string[] }, Row>(
    ({ ids }) => sql`select ${rows} where id = any (${idList(ids)}) order by id for ${lock}`,
  );

const accounts = sql`id, status, birth_date, gender, languages from users`;
const lockActivities = locking<HeldActivity['activity']>(
  sql`* from activities`,
  sql`no key update`,
);
const LOCK_ACCOUNTS = {
  shared: locking<Account>(accounts, sql`share`),
  sole: locking<Account>(accounts, sql`no key update`),
};

export async function holdActivities(context: Context, tx: Tx, ids: readonly string[]) {
  if (ids.length === 0) return [];
  const activities = await lockActivities(tx.db, { ids });
  const now = context.clock.now();
  return activities.map((activity): HeldActivity => ({ context, tx, activity, now }));
}

export const holdActivity = async (context: Context, tx: Tx, id: string) =>
  (await holdActivities(context, tx, [id]))[0];

/** `shared` keeps the accounts as they are; `sole` also keeps out their other writes. */
export const holdAccounts = (db: Db, ids: readonly string[], mode: 'shared' | 'sole') =>
  LOCK_ACCOUNTS[mode](db, { ids });
