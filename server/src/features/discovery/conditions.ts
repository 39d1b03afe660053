// The pieces of SQL that every way of finding candidates shares. `q` is the search.
import { sql, type RawBuilder } from 'kysely';

export const inTimeAndCategory = sql`
  (start_at, id) > (q.after_start, q.after_id) and start_at < q.before
  and (q.categories is null or category = any (q.categories))
  and (q.dates is null or start_date = any (q.dates))
  and (q.times_of_day is null or time_of_day = any (q.times_of_day))`;

export const hasWords = sql`words like all (q.patterns)`;

export const beyondCursor = sql`(chord, id) > (q.beyond_chord, q.beyond_id)`;

/** A limit that the planner cannot read makes it choose the plan whose first rows come soonest. */
export const asNeeded = sql`limit q.no_limit`;

export const chord = sql`(place <-> q.centre)`;

export const TESTED_COLUMNS = sql`id, start_at, category, start_date, time_of_day, place`;

export const sortKey = (byDistance: boolean) => (byDistance ? sql`chord` : sql`start_at`);

/** Tests and sorts rows of `TESTED_COLUMNS` that come from an index without an order. */
export const inPageOrder = (source: RawBuilder<unknown>, byDistance: boolean) => sql`
  select id, ${sortKey(byDistance)} from (select *, ${chord} as chord from ${source}) unsorted
  where ${inTimeAndCategory} and (q.lat is null or chord <= q.max_chord)
    ${byDistance ? sql`and ${beyondCursor}` : sql``}
  order by ${sortKey(byDistance)}, id`;
