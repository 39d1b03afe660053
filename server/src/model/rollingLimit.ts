// A limit on how often something may happen in any stretch of time, counted from stored rows.
import { sql, type RawBuilder } from 'kysely';
import { after, latestBelievable } from '../platform/clock';
import type { Db } from '../platform/db/database';
import { statement, type Slots } from '../platform/db/statement';
import { tooMany } from '../platform/http/errors';

interface RollingLimit<Given> {
  /** Selects the time of each thing that counts. */
  times: (given: Slots<Given>) => RawBuilder<unknown>;
  spanMs: number;
  max: number;
  code: string;
  rule: string;
}

/** Returns a function that throws when there is no room for one more. */
export function rollingLimit<Given>({ times, spanMs, max, code, rule }: RollingLimit<Given>) {
  const findOldestThatFills = statement<Given & { since: Date; until: Date }, { at: Date }>(
    (given) => sql`
      select at from (${times(given as Slots<Given>)}) counted (at)
      where at > ${given.since} and at <= ${given.until}
      order by at desc offset ${sql.lit(max - 1)} limit 1`,
  );
  return async (db: Db, now: Date, given: Given) => {
    const span = { since: after(now, -spanMs), until: latestBelievable(now) };
    const [oldest] = await findOldestThatFills(db, { ...given, ...span });
    if (oldest) throw tooMany(code, `${rule} Try again later.`, after(oldest.at, spanMs), now);
  };
}
