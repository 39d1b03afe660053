// Tells the guests of an activity that has ended of the host's next one. A group is told only once.
import { frozenRefusal, statusAt, unmetRestriction } from '@nearby/core';
import { sql } from 'kysely';
import { changeAsHost, refuseIf, type Target } from '../../model/activities/activityAccess';
import { traitsOf, type PrivateTraits } from '../../model/activities/activityView';
import type { Context } from '../../model/context';
import type { HeldActivity } from '../../model/roster/heldActivity';
import { personVisible } from '../../model/visibility';
import { HttpError, invalidField } from '../../platform/http/errors';

/** Leaves out whoever could not join, or has already made up their mind. False if told before. */
export async function inviteGuestsOf(pastId: string, { context, tx, activity, now }: HeldActivity) {
  const untold = await tx.db
    .updateTable('activities')
    .set({ invitedTo: activity.id })
    .where('id', '=', pastId)
    .where('invitedTo', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!untold) return false;

  const { rows } = await sql<PrivateTraits & { id: string }>`
    select u.id, u.birth_date, u.gender, u.languages
    from participations p join users u on u.id = p.user_id
    where p.activity_id = ${pastId} and p.state = 'joined' and ${personVisible('u', activity.hostId)}
      and not exists (select from participations
        where activity_id = ${activity.id} and user_id = u.id)
      and not exists (select from notifications
        where user_id = u.id and activity_id = ${activity.id} and type = 'invited')`.execute(tx.db);
  const able = rows.filter((guest) => !unmetRestriction(activity, traitsOf(guest, now)));
  await context.inbox.send(
    able.map(({ id }) => id),
    { type: 'invited', activityId: activity.id, actorId: activity.hostId },
    tx,
  );
  return true;
}

export const invite = (context: Context, target: Target, pastId: string) =>
  changeAsHost(context, target, async (held) => {
    const { tx, activity, now } = held;
    const past = await tx.db
      .selectFrom('activities')
      .selectAll()
      .where((row) => row.and({ id: pastId, hostId: activity.hostId }))
      .executeTakeFirst();
    if (past?.invitedTo === activity.id) return;
    refuseIf(frozenRefusal(activity, now));
    if (!past || statusAt(past, now) !== 'completed') {
      throw invalidField(
        'pastId',
        'You can only tell the guests of an activity that you hosted, once it has ended.',
      );
    }
    if (await inviteGuestsOf(pastId, held)) return;
    throw new HttpError(
      409,
      'already_invited',
      'That group has already been told of another activity.',
    );
  });
