// The one filter for what a viewer may see. Every query that returns people or activities uses it.
import { sql, type Expression } from 'kysely';

/** A user's id, or SQL that yields one. */
export type UserRef = string | Expression<unknown>;

type Condition = Expression<boolean>;

/** Read once for a whole list, not once for each of its rows. */
const blockedEitherWay = (viewer: UserRef) => sql`array(
  select blocked_id from blocks where blocker_id = ${viewer}
  union all select blocker_id from blocks where blocked_id = ${viewer})`;

export const noBlockBetween = (person: UserRef, viewer: UserRef) =>
  sql<boolean>`${person} <> all (${blockedEitherWay(viewer)})`;

/** For the `users` row named `alias`: active, with a profile, and no block either way. */
export function personVisible(alias: string, viewer: UserRef) {
  const person = sql.raw(alias);
  return sql<boolean>`(${person}.status = 'active' and ${person}.display_name is not null
    and ${noBlockBetween(sql`${person}.id`, viewer)})`;
}

/**
 * People who have joined keep seeing an activity, whatever becomes of its host; a hidden one is
 * gone for everybody.
 */
const activityRule = (alias: string, hostVisible: Condition, viewerJoined: Condition) =>
  sql<boolean>`(${sql.raw(alias)}.status <> 'hidden' and (${hostVisible} or ${viewerJoined}))`;

/** For the `activities` row named `alias`. */
export const hasJoined = (alias: string, viewer: UserRef) => sql<boolean>`exists (
  select from participations own where own.activity_id = ${sql.raw(alias)}.id
    and own.user_id = ${viewer} and own.state = 'joined')`;

/** For the `activities` row named `alias`. */
export function activityVisible(alias: string, viewer: UserRef) {
  const activity = sql.raw(alias);
  return activityRule(
    alias,
    sql`exists (select from users visible_host
      where visible_host.id = ${activity}.host_id and ${personVisible('visible_host', viewer)})`,
    hasJoined(alias, viewer),
  );
}

/** The same over `activities a` and `activityJoins`, which have already read the rows it needs. */
export const cardVisible = (viewer: UserRef) =>
  activityRule('a', personVisible('host', viewer), sql`mine.state is not distinct from 'joined'`);

/**
 * For a `participations` row and its `users` row. A blocked pair still see each other only where
 * both had joined before the block, so joining an activity never reveals who is avoiding you.
 */
export function participantVisible(participation: string, user: string, viewer: UserRef) {
  const [entry, person] = [sql.raw(participation), sql.raw(user)];
  return sql<boolean>`(${personVisible(user, viewer)} or (${person}.status = 'active' and exists (
    select from participations own
    where own.activity_id = ${entry}.activity_id and own.user_id = ${viewer} and own.state = 'joined'
      and not exists (select from blocks
        where (blocker_id, blocked_id) in ((own.user_id, ${person}.id), (${person}.id, own.user_id))
          and created_at < greatest(own.joined_at, ${entry}.joined_at)))))`;
}

/** Blocking back earns no warning that the other is near, or it would be a way to find them. */
export const blockedFirst = (blocker: UserRef, other: UserRef) => sql<boolean>`exists (
  select from blocks own where own.blocker_id = ${blocker} and own.blocked_id = ${other}
    and not exists (select from blocks back where back.blocker_id = own.blocked_id
      and back.blocked_id = own.blocker_id and back.created_at <= own.created_at))`;
