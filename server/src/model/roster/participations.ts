// Writes who is on an activity. Only this file changes `joinedCount`, always with its rows.
import { sql, type RawBuilder } from 'kysely';
import { statement, type Slots } from '../../platform/db/statement';
import type { HeldActivity } from './heldActivity';

export type RosterEntries = [userId: string, state: 'joined' | 'waiting'][] | null;

export const rosterEntries = (activityId: RawBuilder<unknown>) => sql`(
  select json_agg(json_build_array(user_id, state) order by turn) from participations
  where activity_id = ${activityId} and state in ('joined', 'waiting'))`;

const readRoster = statement<{ id: string }, { roster: RosterEntries }>(
  ({ id }) => sql`select ${rosterEntries(id)} as roster`,
);

/** Everyone who has joined or is waiting, in order of arrival. */
export async function rosterOf(held: HeldActivity) {
  held.roster ??= new Map((await readRoster(held.tx.db, held.activity))[0]?.roster);
  return Array.from(held.roster, ([userId, state]) => ({ userId, state }));
}

interface Move {
  userIds: readonly string[];
  state: 'joined' | 'waiting' | 'left' | 'removed' | 'none';
  /** By how much `joinedCount` changes. */
  change: number;
}

type Given = Move & { id: string; now: Date };

/** With the atomic conditional increment: it throws rather than pass the number of spots. */
function counted(writeRows: (given: Slots<Given>) => RawBuilder<unknown>) {
  const write = statement<Given, { joinedCount: number }>(
    (given) => sql`
      with written as (${writeRows(given)})
      update activities set joined_count = joined_count + ${given.change}
      where id = ${given.id} and joined_count + ${given.change} <= spots returning joined_count`,
  );
  return async (held: HeldActivity, move: Move) => {
    const { tx, activity, roster, now } = held;
    const [row] = await write(tx.db, { ...move, id: activity.id, now });
    if (!row) throw new Error('There are not that many spots.');
    activity.joinedCount = row.joinedCount;
    for (const userId of move.userIds) {
      roster?.delete(userId);
      if (move.state === 'joined' || move.state === 'waiting') roster?.set(userId, move.state);
    }
  };
}

const enter = counted(
  ({ id, userIds, state, now }) => sql`
    insert into participations (activity_id, user_id, role, state, turn, joined_at)
    select ${id}, person.id, 'guest', ${state}, latest.turn + person.place, ${now}
    from unnest(${userIds}::uuid[]) with ordinality person (id, place),
      (select max(turn) as turn from participations where activity_id = ${id}) latest
    on conflict (activity_id, user_id) do update
      set state = excluded.state, turn = excluded.turn, joined_at = excluded.joined_at`,
);

const mark = counted(
  ({ id, userIds, state }) => sql`
    update participations set state = ${state}
    where activity_id = ${id} and user_id = any (${userIds}::uuid[])`,
);

const unqueue = counted(
  ({ id, userIds }) => sql`
    delete from participations where activity_id = ${id} and user_id = any (${userIds}::uuid[])`,
);

export const takeSpots = (held: HeldActivity, userIds: readonly string[]) =>
  enter(held, { userIds, state: 'joined', change: userIds.length });

export const startWaiting = (held: HeldActivity, userId: string) =>
  enter(held, { userIds: [userId], state: 'waiting', change: 0 });

export async function stopWaiting(held: HeldActivity, people: readonly string[]) {
  const userIds = (await rosterOf(held))
    .filter(({ userId, state }) => state === 'waiting' && people.includes(userId))
    .map(({ userId }) => userId);
  await unqueue(held, { userIds, state: 'none', change: 0 });
}

/** For someone who holds no spot. */
export const markGone = (held: HeldActivity, userId: string, state: 'left' | 'removed') =>
  mark(held, { userIds: [userId], state, change: 0 });

/** For someone who is joined. */
export const giveUpSpot = (held: HeldActivity, userId: string, state: 'left' | 'removed') =>
  mark(held, { userIds: [userId], state, change: -1 });

export async function stateOf({ tx, activity }: HeldActivity, userId: string) {
  const entry = await tx.db
    .selectFrom('participations')
    .select('state')
    .where('activityId', '=', activity.id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return entry?.state ?? 'none';
}
