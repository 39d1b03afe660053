// Tells people that an activity or its list of participants changed.
import { DAY_MS } from '@nearby/core';
import { sql } from 'kysely';
import { after } from '../../platform/clock';
import { idList, statement } from '../../platform/db/statement';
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

/**
 * What a guest's coming and going sets off, and whether it may be said again on the same day once it
 * has been read. So nobody can flood an inbox, and nothing that needs an answer goes unseen.
 */
const AGAIN_ONCE_READ = { joined: false, left: false, requested: true, spotOpen: true };

type RosterNews = keyof typeof AGAIN_ONCE_READ;

const readTold = statement<
  {
    activityId: string;
    type: RosterNews;
    userIds: readonly string[];
    since: Date;
    unreadOnly: boolean;
  },
  { userId: string; actorId: string | null }
>(
  ({ activityId, type, userIds, since, unreadOnly }) => sql`
    select user_id, actor_id from notifications
    where user_id = any(${idList(userIds)}) and activity_id = ${activityId} and type = ${type}
      and created_at > ${since} and not (read and ${unreadOnly})`,
);

/** What these people were told today that need not be said again. */
export const toldToday = (held: HeldActivity, type: RosterNews, userIds: readonly string[]) =>
  readTold(held.tx.db, {
    activityId: held.activity.id,
    type,
    userIds,
    since: after(held.now, -DAY_MS),
    unreadOnly: AGAIN_ONCE_READ[type],
  });

export async function tellHost(held: HeldActivity, type: RosterNews, guestIds: readonly string[]) {
  const { context, tx, activity } = held;
  const told = await toldToday(held, type, [activity.hostId]);
  const news = guestIds
    .filter((guestId) => !told.some((entry) => entry.actorId === guestId))
    .map((actorId) => ({ type, activityId: activity.id, actorId }));
  await context.inbox.send(activity.hostId, news, tx);
}

/** Not for a request that is withdrawn, or asking and withdrawing could flood the host's inbox. */
export async function markRequestAnswered(
  { context, tx, activity }: HeldActivity,
  guestId: string,
) {
  const marked = await tx.db
    .updateTable('notifications')
    .set({ read: true })
    .where('userId', '=', activity.hostId)
    .where('activityId', '=', activity.id)
    .where('actorId', '=', guestId)
    .where('type', '=', 'requested')
    .where(sql<boolean>`not read`)
    .returning('id')
    .execute();
  if (marked.length > 0) tx.afterCommit(() => context.live.inboxChanged(activity.hostId));
}

const findBlockers = statement<
  { activityId: string; guestIds: readonly string[] },
  { actorId: string; blockerIds: string[] }
>(
  ({ activityId, guestIds }) => sql`
    select guest.id as actor_id, array_agg(p.user_id::text) as blocker_ids
    from unnest(${idList(guestIds)}) guest (id), participations p
    where p.activity_id = ${activityId} and p.state = 'joined'
      and ${blockedFirst(sql`p.user_id`, sql`guest.id`)}
      and not exists (select from notifications
        where user_id = p.user_id and activity_id = p.activity_id and actor_id = guest.id
          and type = 'blockedJoined' and not read)
    group by guest.id`,
);

/** The entry names nobody. While it is unread, leaving and joining again adds no other. */
export async function warnBlockers(held: HeldActivity, guestIds: readonly string[]) {
  const { context, tx, activity } = held;
  const rows = await findBlockers(tx.db, { activityId: activity.id, guestIds });
  for (const { actorId, blockerIds } of rows) {
    const news = { type: 'blockedJoined', activityId: activity.id, actorId } as const;
    await context.inbox.send(blockerIds, news, tx);
  }
}

/** Call it whenever people take spots, other than from the host's own hand. */
export async function tellOfJoins(held: HeldActivity, guestIds: readonly string[]) {
  await tellHost(held, 'joined', guestIds);
  await warnBlockers(held, guestIds);
}
