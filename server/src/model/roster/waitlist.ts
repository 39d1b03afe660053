// Fills free spots from the waitlist: first come, first served, among those who still pass.
import { isWaitlistOpen, joinRefusal } from '@nearby/core';
import { traitsOf, type PrivateTraits } from '../activities/activityView';
import { personVisible } from '../visibility';
import { tellOfJoins } from './announcements';
import type { HeldActivity } from './heldActivity';
import { takeSpots } from './participations';

const peopleWaiting = ({ tx, activity }: HeldActivity) =>
  tx.db
    .selectFrom('participations as p')
    .innerJoin('users as u', 'u.id', 'p.userId')
    .select(['u.id', 'u.birthDate', 'u.gender', 'u.languages'])
    .where('p.activityId', '=', activity.id)
    .where('p.state', '=', 'waiting')
    .where(personVisible('u', activity.hostId))
    .orderBy('p.turn')
    .$narrowType<Pick<PrivateTraits, 'birthDate' | 'gender'>>()
    .execute();

/** Answers who got in. Someone who does not pass keeps their place, in case they pass later. */
export async function admitWaiting(held: HeldActivity, actorId?: string): Promise<string[]> {
  const { context, tx, activity, now } = held;
  const free = activity.spots - activity.joinedCount;
  if (free === 0 || !isWaitlistOpen(activity, now)) return [];

  const admitted = (await peopleWaiting(held))
    .filter((person) => !joinRefusal(activity, { ...traitsOf(person, now), state: 'waiting' }, now))
    .slice(0, free)
    .map((person) => person.id);
  if (admitted.length === 0) return [];

  await takeSpots(held, admitted);
  await context.push.send(admitted, { type: 'promoted', activityId: activity.id, actorId }, tx);
  await tellOfJoins(held, admitted);
  return admitted;
}
