// Candidates that must have certain words too. Walking the usual order soon meets a common word,
// and the word index holds little of a rare one, so one statement tries the first, then the second.
import { sql, type RawBuilder } from 'kysely';
import type { Candidates } from './candidates';
import { hasWords, inPageOrder, sortKey, TESTED_COLUMNS } from './conditions';

/** The walk goes on past its sample only if enough of that matched. */
const SAMPLE = 48;
const ENOUGH = 2;
export const LONGEST_WALK = 500;

/** Beside a rare word, a common one is quicker to check on the few rows than to look up. */
const worthLookingUp = sql`
  select string_agg(term, ' & ') as terms from (
    select term, hits, min(hits) over () as fewest
    from unnest(q.terms, q.patterns) typed (term, pattern),
      lateral (select count(*) as hits from sample where words like pattern) counted) sampled
  where hits <= ${sql.lit(SAMPLE / 4)} or fewest >= ${sql.lit(ENOUGH)}`;

/** A shelf is a cell of precision 3 or a day's number. `offset 0` rules out every other index. */
const onShelf = (shelf: RawBuilder<unknown>) => sql`(
  select ${TESTED_COLUMNS} from activities where status = 'published' and ${hasWords}
    and shelved_words(words, geohash3, start_at)
      @@ replace((select terms from sought), '@', ${shelf})::tsquery
  offset 0) shelved`;

const inCells = sql`unnest(q.shelves) cell, lateral ${onShelf(sql`cell`)}`;

const firstDayFrom = (instant: RawBuilder<unknown>) => sql`(
  select day_number(start_at) from activities
  where status = 'published' and geohash0 = '' and start_at >= ${instant} and start_at < q.before
  order by start_at limit 1)`;

/** The days on which anything is on, in order, each found only when it is needed. */
const days = sql`(
  with recursive days (day) as (
    select ${firstDayFrom(sql`q.after_start`)}
    union all
    select ${firstDayFrom(sql`to_timestamp((day + 1) * 86400.0)`)} from days where day is not null)
  select day::text from days where day is not null) days`;

function fromIndex(byDistance: boolean, isNearby: boolean) {
  if (isNearby) return inPageOrder(inCells, byDistance);
  if (byDistance) return inPageOrder(sql`${days}, lateral ${onShelf(sql`day`)}`, true);
  return sql`
    select sorted.* from ${days}, lateral (${inPageOrder(onShelf(sql`day`), false)}) sorted`;
}

/** Without `shelves`, the cells around a circle, it looks everywhere. */
export function withWords(plain: Candidates, shelves?: readonly string[]): Candidates {
  const { name, byDistance, area } = plain;
  const [sample, enough, longest] = [SAMPLE, ENOUGH, LONGEST_WALK].map(sql.lit);
  return {
    name: `${name} with words ${shelves ? 'nearby' : 'anywhere'}`,
    byDistance,
    area: { ...area, shelves },
    // A materialized query is computed only as far as it is read.
    rows: () => sql`
      with walk as materialized (
        select c.*, (select words from activities where id = c.id)
        from (${plain.rows()}) c limit ${longest} + 1
      ), sample as (select words from walk limit ${sample}
      ), walked as materialized (
        select * from walk limit (
          select case when count(*) >= ${enough} then ${longest} else ${sample} end
          from sample where ${hasWords})
      ), sought as materialized (${worthLookingUp})
      select id, ${sortKey(byDistance)} from walked where ${hasWords}
      union all
      select * from (${fromIndex(byDistance, shelves !== undefined)} offset 0) indexed
      where exists (select from walk offset (select count(*) from walked))
        and id not in (select id from walked)`,
  };
}
