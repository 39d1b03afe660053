// The limit on the upcoming activities of one host. The count is exact while their row is held.
import { LIMITS } from '@nearby/core';
import type { Db } from '../../platform/db/database';
import { HttpError } from '../../platform/http/errors';

export const upcomingHostedBy = (db: Db, hostId: string, now: Date) =>
  db
    .selectFrom('activities')
    .select('endAt')
    .where('hostId', '=', hostId)
    .where('status', '=', 'published')
    .where('endAt', '>', now)
    .execute();

/** Refuses with `message` unless the host has room for one more. */
export async function assertRoomToHost(db: Db, hostId: string, now: Date, message: string) {
  const upcoming = await upcomingHostedBy(db, hostId, now);
  if (upcoming.length >= LIMITS.upcomingHosted) throw new HttpError(409, 'hosting_limit', message);
}
