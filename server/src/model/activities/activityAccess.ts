// The checks that come before every change of an activity, and the refusals they answer with.
import { REFUSAL_STATUS, type Refusal, type ViewerState } from '@nearby/core';
import { sql } from 'kysely';
import { lockedOut } from '../accounts/sessions';
import type { Context } from '../context';
import type { Tx } from '../../platform/db/database';
import { statement } from '../../platform/db/statement';
import { HttpError, notFound } from '../../platform/http/errors';
import { holdAccounts, holdActivity, type HeldActivity } from '../roster/heldActivity';
import { rosterEntries, type RosterEntries } from '../roster/participations';
import { activityVisible } from '../visibility';
import type { PrivateTraits } from './activityView';

export const activityNotFound = () => notFound('This activity is no longer available.');

export function refuseIf(refusal: Refusal | null) {
  if (refusal) throw new HttpError(REFUSAL_STATUS[refusal.code], refusal.code, refusal.message);
}

/** Holds the caller's account, so that no change slips past its suspension or deletion. */
export async function holdCaller(
  context: Context,
  tx: Tx,
  userId: string,
  mode: 'shared' | 'sole',
): Promise<PrivateTraits> {
  const [account] = await holdAccounts(tx.db, [userId], mode);
  if (account?.status !== 'active' || !account.birthDate || !account.gender) {
    throw lockedOut(context, account?.status);
  }
  return { birthDate: account.birthDate, gender: account.gender, languages: account.languages };
}

export interface Caller extends PrivateTraits {
  id: string;
  state: ViewerState;
}

export interface Target {
  activityId: string;
  userId: string;
}

const readStanding = statement<Target, { state: ViewerState; roster: RosterEntries }>(
  ({ activityId, userId }) => sql`
    select coalesce(mine.state, 'none') as state, ${rosterEntries(sql`a.id`)} as roster
    from activities a
    left join participations mine on mine.activity_id = a.id and mine.user_id = ${userId}
    where a.id = ${activityId} and ${activityVisible('a', userId)}`,
);

async function holdVisible(context: Context, tx: Tx, { activityId, userId }: Target) {
  const held = await holdActivity(context, tx, activityId);
  // A statement of its own: the one that waited for the lock saw other tables as they were.
  const [standing] = await readStanding(tx.db, { activityId, userId });
  if (!held || !standing) throw activityNotFound();
  held.roster = new Map(standing.roster);
  return { held, state: standing.state };
}

/** The caller's account must be held. */
export async function holdAsHost(context: Context, tx: Tx, target: Target) {
  const { held } = await holdVisible(context, tx, target);
  if (held.activity.hostId === target.userId) return held;
  throw new HttpError(403, 'not_host', 'Only the host can do that.');
}

/** Runs `change` in one transaction, on an activity that the caller can see. */
export const changeActivity = <Result>(
  context: Context,
  target: Target,
  change: (held: HeldActivity, caller: Caller) => Promise<Result>,
) =>
  context.database.transact(async (tx) => {
    const traits = await holdCaller(context, tx, target.userId, 'sole');
    const { held, state } = await holdVisible(context, tx, target);
    return change(held, { ...traits, id: target.userId, state });
  });

export const changeAsHost = (
  context: Context,
  target: Target,
  change: (held: HeldActivity) => Promise<void>,
) =>
  context.database.transact(async (tx) => {
    await holdCaller(context, tx, target.userId, 'shared');
    await change(await holdAsHost(context, tx, target));
  });
