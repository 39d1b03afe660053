// Lets a socket follow the activities that its app has open, if they are visible to that person.
import { idSchema } from '@nearby/core';
import { z } from 'zod';
import type { Context } from '../../model/context';
import { activityVisible } from '../../model/visibility';
import { activityRoom, type SocketServer } from '../../model/liveEvents';

const MAX_WATCHED = 20;
const watchSchema = z.object({ activityId: idSchema });

type Socket = NonNullable<ReturnType<SocketServer['sockets']['sockets']['get']>>;

async function canSee({ database }: Context, userId: string, activityId: string) {
  const activity = await database.db
    .selectFrom('activities as a')
    .select('a.id')
    .where('a.id', '=', activityId)
    .where(activityVisible('a', userId))
    .executeTakeFirst();
  return activity !== undefined;
}

export function allowWatching(context: Context, socket: Socket, countRequest: () => void): void {
  const watched = new Set<string>();

  function unwatch(activityId: string): void {
    watched.delete(activityId);
    void socket.leave(activityRoom(activityId));
  }

  async function watch(event: unknown): Promise<boolean> {
    countRequest();
    const { activityId } = watchSchema.parse(event);
    watched.add(activityId);
    // The newest is the one on screen, so the oldest makes room.
    [...watched].slice(0, -MAX_WATCHED).forEach(unwatch);
    const isVisible = await canSee(context, socket.data.userId, activityId);
    const isWatching = isVisible && watched.has(activityId) && socket.connected;
    if (isWatching) await socket.join(activityRoom(activityId));
    else unwatch(activityId);
    return isWatching;
  }

  socket.on('activity.watch', async (event, done) => {
    const isWatching = await watch(event).catch(() => false);
    if (typeof done === 'function') done(isWatching);
  });
  socket.on('activity.unwatch', (event, done) => {
    const { data } = watchSchema.safeParse(event);
    if (data) unwatch(data.activityId);
    if (typeof done === 'function') done();
  });
}
