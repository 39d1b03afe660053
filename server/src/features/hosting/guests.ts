// The host's say on who comes: letting a waiting person in, declining them, or removing a guest.
import { admissionRefusal, frozenRefusal, HOST_STAYS } from '@nearby/core';
import { changeAsHost, refuseIf, type Target } from '../../model/activities/activityAccess';
import type { Context } from '../../model/context';
import {
  announceChange,
  markRequestAnswered,
  warnBlockers,
} from '../../model/roster/announcements';
import { giveUpSpot, markGone, stateOf, takeSpots } from '../../model/roster/participations';
import { passOnSpots, peopleWaiting } from '../../model/roster/waitlist';
import { notFound } from '../../platform/http/errors';

export const letIn = (context: Context, target: Target, personId: string) =>
  changeAsHost(context, target, async (held) => {
    const { tx, activity, now } = held;
    if ((await stateOf(held, personId)) === 'joined') return;
    const person = (await peopleWaiting(held)).find(({ id }) => id === personId);
    refuseIf(admissionRefusal(activity, person, now));

    await takeSpots(held, [personId]);
    const detail = 'The host let you in. You are going.';
    await context.inbox.send(personId, { type: 'promoted', activityId: activity.id, detail }, tx);
    await markRequestAnswered(held, personId);
    await warnBlockers(held, [personId]);
    await announceChange(held);
  });

export const removeParticipant = (context: Context, target: Target, guestId: string) =>
  changeAsHost(context, target, async (held) => {
    const { tx, activity, now } = held;
    const state = await stateOf(held, guestId);
    if (state === 'removed') return;
    refuseIf(frozenRefusal(activity, now));
    if (state === 'none') throw notFound('That person is not part of this activity.');
    if (guestId === activity.hostId) refuseIf(HOST_STAYS);

    // Someone who has just left is marked too, or leaving and rejoining would dodge the removal.
    await (state === 'joined' ? giveUpSpot : markGone)(held, guestId, 'removed');
    if (state !== 'left') {
      const type = state === 'waiting' && activity.approval ? 'declined' : 'removed';
      await context.inbox.send(guestId, { type, activityId: activity.id }, tx);
    }
    if (state === 'waiting') await markRequestAnswered(held, guestId);
    if (state === 'joined') await passOnSpots(held, guestId);
    await announceChange(held, guestId);
  });
