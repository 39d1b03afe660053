// Candidates: the ids of published activities that match in place, time and category, in page
// order. They come from indexes alone, and only as fast as the page takes them.
import { sql, type RawBuilder } from 'kysely';
import type { Cover } from './cover';

export interface Candidates {
  /** Tells prepared statements apart. */
  name: string;
  /**
   * Rows come in order of `start_at` and `id`, unless this names a column that orders them instead
   * and leaves its ties in no order.
   */
  orderedBy?: string;
  rows: () => RawBuilder<unknown>;
}

const MOST_MERGED_CELLS = 16;
const FEW = sql.lit(500);

export const inTimeAndCategory = sql`
  (start_at, id) > (q.after_start, q.after_id) and start_at < q.before
  and (q.categories is null or category = any (q.categories))`;

export const beyondCursor = sql`(chord, id) > (q.beyond_chord, q.beyond_id)`;

/** A limit that the planner cannot read makes it choose the plan whose first rows come soonest. */
export const asNeeded = sql`limit q.no_limit`;

const chord = sql`(place <-> q.centre)`;

/** `cell` is one cell, or `any` of several. */
const matchesIn = ({ precision }: Cover, cell: RawBuilder<unknown>) => sql`
  from activities
  where status = 'published' and ${sql.raw(`geohash${precision}`)} = ${cell}
    and ${inTimeAndCategory} ${precision > 0 ? sql`and ${chord} <= q.max_chord` : sql``}`;

const everyCell = sql`any (q.cells)`;

/** Each cell's index range is already in time order, so the ranges are merged, not sorted. */
export function soonestFirst(cover: Cover): Candidates {
  // Cells narrow towards the poles, where a circle can touch hundreds that hold next to nothing.
  const isMerged = cover.cells.length <= MOST_MERGED_CELLS;
  const inOrder = (cell: RawBuilder<unknown>) =>
    sql`(select id, start_at ${matchesIn(cover, cell)} order by start_at, id ${asNeeded})`;
  const ranges = () => cover.cells.map((_, index) => inOrder(sql`q.cells[${sql.lit(index + 1)}]`));
  return {
    name: `soonest in ${isMerged ? cover.cells.length : 'many'} of ${cover.precision}`,
    rows: () => sql`
      select * from (${isMerged ? sql.join(ranges(), sql` union all `) : inOrder(everyCell)}) ranges
      order by start_at, id ${asNeeded}`,
  };
}

/**
 * If the cells hold few matches, those are sorted. Otherwise matches are common enough to meet
 * soon on a walk outwards from the centre, which ends at the box around the circle.
 */
export const nearestFirst = (cover: Cover): Candidates => ({
  name: `nearest in ${cover.precision}`,
  orderedBy: 'chord',
  rows: () => sql`
    with few as (select id, ${chord} as chord ${matchesIn(cover, everyCell)} limit ${FEW})
    select * from (
      (select * from few where (select count(*) from few) < ${FEW} and ${beyondCursor}
        order by chord ${asNeeded})
      union all
      (select id, chord from (
        select id, start_at, category, ${chord} as chord from activities
        where status = 'published' and place <@ cube_enlarge(q.centre, q.max_chord, 3)
        order by chord ${asNeeded}) outwards
      where (select count(*) from few) = ${FEW} and ${beyondCursor}
        and chord <= q.max_chord and ${inTimeAndCategory}
      order by chord ${asNeeded})) either
    order by chord ${asNeeded}`,
});
