// The limit on the upcoming activities of one host. The count is exact while their row is held.
import { LIMITS } from '@nearby/core';
import type { Db } from '../../platform/db/database';
import { HttpError } from '../../platform/http/errors';

/** Refuses with `message` unless the host has room for one more. */
export async function assertRoomToHost(db: Db, hostId: string, now: Date, message: string) {
  const { upcoming } = await db
    .selectFrom('activities')
    .select((rows) => rows.fn.countAll<number>().as('upcoming'))
    .where('hostId', '=', hostId)
    .where('status', '=', 'published')
    .where('endAt', '>', now)
    .executeTakeFirstOrThrow();
  if (upcoming >= LIMITS.upcomingHosted) throw new HttpError(409, 'hosting_limit', message);
}
