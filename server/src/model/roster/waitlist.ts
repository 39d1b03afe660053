// Passes free spots to those who wait: first come, first served, among those who still qualify.
import { admissionRefusal, isLastCall, restrictionPhrase, unmetRestriction } from '@nearby/core';
import { traitsOf, type PrivateTraits } from '../activities/activityView';
import { personVisible } from '../visibility';
import { tellHost, tellOfJoins, toldToday } from './announcements';
import type { HeldActivity } from './heldActivity';
import { giveUpSpot, rosterOf, stopWaiting, takeSpots } from './participations';

export async function peopleWaiting(held: HeldActivity) {
  const { tx, activity, now } = held;
  if ((await rosterOf(held)).every(({ state }) => state === 'joined')) return [];
  const people = await tx.db
    .selectFrom('participations as p')
    .innerJoin('users as u', 'u.id', 'p.userId')
    .select(['u.id', 'u.birthDate', 'u.gender', 'u.languages'])
    .where('p.activityId', '=', activity.id)
    .where('p.state', '=', 'waiting')
    .where(personVisible('u', activity.hostId))
    .orderBy('p.turn')
    .$narrowType<Pick<PrivateTraits, 'birthDate' | 'gender'>>()
    .execute();
  return people.map((person) => ({ id: person.id, ...traitsOf(person, now) }));
}

/** Those who could have a free spot without the host's say. */
async function nextInLine(held: HeldActivity) {
  const { activity, now } = held;
  if (activity.approval || activity.joinedCount === activity.spots) return [];
  return (await peopleWaiting(held))
    .filter((person) => !admissionRefusal(activity, person, now))
    .map((person) => person.id);
}

/** Answers who got in. Someone whose own profile now bars them keeps their place in line. */
export async function admitWaiting(held: HeldActivity, actorId?: string): Promise<string[]> {
  const { context, tx, activity, now } = held;
  if (isLastCall(activity, now)) return [];
  const admitted = (await nextInLine(held)).slice(0, activity.spots - activity.joinedCount);
  if (admitted.length === 0) return [];

  await takeSpots(held, admitted);
  await context.inbox.send(admitted, { type: 'promoted', activityId: activity.id, actorId }, tx);
  await tellOfJoins(held, admitted);
  return admitted;
}

async function offerSpots(held: HeldActivity, actorId?: string) {
  const { context, tx, activity } = held;
  const waiting = await nextInLine(held);
  if (waiting.length === 0) return;
  const told = (await toldToday(held, 'spotOpen', waiting)).filter((n) => n.actorId === actorId);
  const untold = waiting.filter((id) => !told.some((entry) => entry.userId === id));
  await context.inbox.send(untold, { type: 'spotOpen', activityId: activity.id, actorId }, tx);
}

/** Call it when a spot has become free. `formerGuestId` is whose it was, if anyone's. */
export async function passOnSpots(held: HeldActivity, formerGuestId?: string) {
  if (isLastCall(held.activity, held.now)) await offerSpots(held, formerGuestId);
  else await admitWaiting(held);
}

/** For someone who is joined. */
export async function dropOut(held: HeldActivity, guestId: string) {
  await giveUpSpot(held, guestId, 'left');
  await tellHost(held, 'left', [guestId]);
  await passOnSpots(held, guestId);
}

/** After the restrictions have changed. Answers who had to go. */
export async function dismissUnqualified(held: HeldActivity) {
  const { context, tx, activity } = held;
  const waiting = await peopleWaiting(held);
  const dismissed: string[] = [];
  for (const unmet of new Set(waiting.map((person) => unmetRestriction(activity, person)))) {
    if (!unmet) continue;
    const ids = waiting.filter((p) => unmetRestriction(activity, p) === unmet).map((p) => p.id);
    const detail = `This activity is now only for ${restrictionPhrase(activity, unmet)}, so you are no longer waiting for a spot.`;
    await stopWaiting(held, ids);
    await context.inbox.send(ids, { type: 'removed', activityId: activity.id, detail }, tx);
    dismissed.push(...ids);
  }
  return dismissed;
}
