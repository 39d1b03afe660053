// A guest's side of an activity: joining, asking, waiting and leaving. Each can be safely repeated.
import { frozenRefusal, HOST_STAYS, joinRefusal, waitlistRefusal, type Joiner } from '@nearby/core';
import {
  changeActivity,
  refuseIf,
  type Caller,
  type Target,
} from '../../model/activities/activityAccess';
import { traitsOf } from '../../model/activities/activityView';
import type { Context } from '../../model/context';
import { announceChange, tellHost, tellOfJoins } from '../../model/roster/announcements';
import type { HeldActivity } from '../../model/roster/heldActivity';
import { startWaiting, stopWaiting, takeSpots } from '../../model/roster/participations';
import { admitWaiting, dropOut } from '../../model/roster/waitlist';
import { assertMayJoinMore } from './joinLimit';

const asJoiner = (caller: Caller, now: Date): Joiner => ({
  ...traitsOf(caller, now),
  state: caller.state,
});

/** A request is a place on the waitlist, from which only the host lets people in. */
async function queue(held: HeldActivity, caller: Caller) {
  if (caller.state === 'waiting') return;
  await assertMayJoinMore(held, caller.id);
  await startWaiting(held, caller.id);
  if (held.activity.approval) await tellHost(held, 'requested', [caller.id]);
  await announceChange(held);
}

export async function join(context: Context, target: Target) {
  const refusal = await changeActivity(context, target, async (held, caller) => {
    const check = () => joinRefusal(held.activity, asJoiner(caller, held.now), held.now);
    refuseIf(check());
    if (caller.state === 'joined') return null;
    if (held.activity.approval) {
      await queue(held, caller);
      return null;
    }
    await assertMayJoinMore(held, caller.id);

    // Someone who was passed over may qualify by now, and a newcomer must not jump them.
    const isAdmitted = (await admitWaiting(held, caller.id)).includes(caller.id);
    const outrun = isAdmitted ? null : check();
    if (!isAdmitted && !outrun) {
      await takeSpots(held, [caller.id]);
      await tellOfJoins(held, [caller.id]);
    }
    await announceChange(held);
    return outrun;
  });
  // Only now, so that the people who were let in stay in.
  refuseIf(refusal);
}

async function quitWaiting(held: HeldActivity, caller: Caller) {
  if (caller.state !== 'waiting') return;
  await stopWaiting(held, [caller.id]);
  await announceChange(held, caller.id);
}

export const leave = (context: Context, target: Target) =>
  changeActivity(context, target, async (held, caller) => {
    if (caller.state !== 'joined') return quitWaiting(held, caller);
    refuseIf(frozenRefusal(held.activity, held.now));
    if (caller.id === held.activity.hostId) refuseIf(HOST_STAYS);
    await dropOut(held, caller.id);
    await announceChange(held, caller.id);
  });

export const enterWaitlist = (context: Context, target: Target) =>
  changeActivity(context, target, async (held, caller) => {
    refuseIf(waitlistRefusal(held.activity, asJoiner(caller, held.now), held.now));
    await queue(held, caller);
  });

export const leaveWaitlist = (context: Context, target: Target) =>
  changeActivity(context, target, quitWaiting);
