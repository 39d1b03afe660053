// Tells people that an activity or its list of participants changed.
import { DAY_MS } from '@nearby/core';
import { sql } from 'kysely';
import { blockedFirst } from '../visibility';
import type { HeldActivity } from './heldActivity';
import { rosterOf } from './participations';

/** `activity.updated`, after the commit: to its people, its watchers and those who just left. */
export async function announceChange(held: HeldActivity, ...justGone: string[]) {
  const people = (await rosterOf(held)).map((entry) => entry.userId);
  held.tx.afterCommit(() =>
    held.context.live.activityUpdated(held.activity.id, [...people, ...justGone]),
  );
}

/** At most once a day for each guest, so that joining and leaving cannot flood the inbox. */
async function tellHostOfJoins(held: HeldActivity, guestIds: readonly string[]) {
  const { context, tx, activity, now } = held;
  const told = await tx.db
    .selectFrom('notifications')
    .select('actorId')
    .where('userId', '=', activity.hostId)
    .where('activityId', '=', activity.id)
    .where('type', '=', 'joined')
    .where('createdAt', '>', new Date(now.getTime() - DAY_MS))
    .execute();
  const joins = guestIds
    .filter((guestId) => !told.some((entry) => entry.actorId === guestId))
    .map((actorId) => ({ type: 'joined', activityId: activity.id, actorId }) as const);
  await context.push.send(activity.hostId, joins, tx);
}

/** The entry names nobody. While it is unread, leaving and joining again adds no other. */
async function warnBlockers(held: HeldActivity, guestIds: readonly string[]) {
  const { context, tx, activity } = held;
  const { rows } = await sql<{ actorId: string; blockerIds: string[] }>`
    select guest.id as actor_id, array_agg(p.user_id::text) as blocker_ids
    from unnest(${guestIds}::uuid[]) guest (id), participations p
    where p.activity_id = ${activity.id} and p.state = 'joined'
      and ${blockedFirst(sql`p.user_id`, sql`guest.id`)}
      and not exists (select from notifications
        where user_id = p.user_id and activity_id = p.activity_id and actor_id = guest.id
          and type = 'blockedJoined' and not read)
    group by guest.id`.execute(tx.db);
  for (const { actorId, blockerIds } of rows) {
    const news = { type: 'blockedJoined', activityId: activity.id, actorId } as const;
    await context.push.send(blockerIds, news, tx);
  }
}

/** Call it whenever people take spots. */
export async function tellOfJoins(held: HeldActivity, guestIds: readonly string[]) {
  await tellHostOfJoins(held, guestIds);
  await warnBlockers(held, guestIds);
}
