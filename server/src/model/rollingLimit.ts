// A limit on how often something may happen in any stretch of time, counted from stored rows.
import { sql, type RawBuilder } from 'kysely';
import { after, latestBelievable } from '../platform/clock';
import type { Db } from '../platform/db/database';
import { tooMany } from '../platform/http/errors';

interface RollingLimit {
  /** Selects the time of each thing that counts. */
  times: RawBuilder<unknown>;
  max: number;
  code: string;
  rule: string;
}

export async function assertRoomWithin(spanMs: number, db: Db, now: Date, limit: RollingLimit) {
  const { times, max, code, rule } = limit;
  const { rows } = await sql<{ at: Date }>`
    select at from (${times}) counted (at)
    where at > ${after(now, -spanMs)} and at <= ${latestBelievable(now)}
    order by at desc offset ${max - 1} limit 1`.execute(db);
  const [oldestThatFills] = rows;
  if (!oldestThatFills) return;
  throw tooMany(code, `${rule} Try again later.`, after(oldestThatFills.at, spanMs), now);
}
