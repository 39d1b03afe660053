// Writes who is on an activity. Only this file changes `joinedCount`, always with its rows.
import { sql } from 'kysely';
import type { HeldActivity } from './heldActivity';

/** Everyone who has joined or is waiting, in order of arrival. */
export const rosterOf = ({ tx, activity }: HeldActivity) =>
  tx.db
    .selectFrom('participations')
    .select(['userId', 'state'])
    .where('activityId', '=', activity.id)
    .where('state', 'in', ['joined', 'waiting'])
    .orderBy('turn')
    .execute();

async function enter(held: HeldActivity, userIds: readonly string[], state: 'joined' | 'waiting') {
  const { tx, activity, now } = held;
  await sql`
    insert into participations (activity_id, user_id, role, state, turn, joined_at)
    select ${activity.id}, person.id, 'guest', ${state}, latest.turn + person.place, ${now}
    from unnest(${userIds}::uuid[]) with ordinality person (id, place),
      (select max(turn) as turn from participations where activity_id = ${activity.id}) latest
    on conflict (activity_id, user_id) do update
      set state = excluded.state, turn = excluded.turn, joined_at = excluded.joined_at
  `.execute(tx.db);
}

/** The atomic conditional increment: it throws rather than pass the number of spots. */
async function countJoined(held: HeldActivity, change: number) {
  const { joinedCount } = await held.tx.db
    .updateTable('activities')
    .set((row) => ({ joinedCount: row('joinedCount', '+', change) }))
    .where('id', '=', held.activity.id)
    .where(sql<boolean>`joined_count + ${change} <= spots`)
    .returning('joinedCount')
    .executeTakeFirstOrThrow();
  held.activity.joinedCount = joinedCount;
}

export async function takeSpots(held: HeldActivity, userIds: readonly string[]) {
  await countJoined(held, userIds.length);
  await enter(held, userIds, 'joined');
}

export const startWaiting = (held: HeldActivity, userId: string) =>
  enter(held, [userId], 'waiting');

export async function stopWaiting({ tx, activity }: HeldActivity, userIds: readonly string[]) {
  await tx.db
    .deleteFrom('participations')
    .where('activityId', '=', activity.id)
    .where('userId', 'in', userIds)
    .where('state', '=', 'waiting')
    .execute();
}

export async function markGone(held: HeldActivity, userId: string, state: 'left' | 'removed') {
  await held.tx.db
    .updateTable('participations')
    .set({ state })
    .where('activityId', '=', held.activity.id)
    .where('userId', '=', userId)
    .execute();
}

/** For someone who is joined. */
export async function giveUpSpot(held: HeldActivity, userId: string, state: 'left' | 'removed') {
  await markGone(held, userId, state);
  await countJoined(held, -1);
}

export async function stateOf({ tx, activity }: HeldActivity, userId: string) {
  const entry = await tx.db
    .selectFrom('participations')
    .select('state')
    .where('activityId', '=', activity.id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return entry?.state ?? 'none';
}
