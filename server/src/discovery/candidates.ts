// Candidates: the ids of published activities that match in place, time and category, in page
// order. They come from indexes alone, and only as fast as the page takes them.
import { cellsTouching, type Point } from '@nearby/core';
import { sql, type RawBuilder } from 'kysely';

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

const MOST_FINE_CELLS = 6;
const MOST_MERGED_CELLS = 16;

export const inTimeWindow = sql`(start_at, id) > (q.after_start, q.after_id) and start_at < q.before`;
export const inCategories = sql`(q.categories is null or category = any (q.categories))`;
const chord = sql`(place <-> q.centre)`;
const inCircle = sql`${chord} <= q.max_chord`;

// A limit that the planner cannot read makes it choose the plan that yields its first rows soonest.
export const asNeeded = sql`limit (q.size + 2000000000)`;

const soonestWhere = (condition: RawBuilder<unknown>) => sql`
  select id, start_at from activities
  where status = 'published' and ${inTimeWindow} and ${inCategories} and ${condition}
  order by start_at, id ${asNeeded}`;

export const soonestAnywhere: Candidates = {
  name: 'anywhere',
  rows: () => soonestWhere(sql`true`),
};

/** Each cell's index range is already in time order, so the ranges are merged, not sorted. */
function soonestInCells(precision: number, count: number): Candidates {
  const cell = sql.raw(`geohash${precision}`);
  // Cells narrow towards the poles, where a circle can touch hundreds that hold next to nothing.
  if (count > MOST_MERGED_CELLS) {
    const rows = () => soonestWhere(sql`${cell} = any (q.cells) and ${inCircle}`);
    return { name: `many cells of ${precision}`, rows };
  }
  const range = (_: unknown, index: number) =>
    sql`(${soonestWhere(sql`${cell} = q.cells[${sql.lit(index + 1)}] and ${inCircle}`)})`;
  return {
    name: `${count} cells of ${precision}`,
    rows: () => sql`
      select * from (${sql.join(Array.from({ length: count }, range), sql` union all `)}) ranges
      order by start_at, id ${asNeeded}`,
  };
}

/** Fine cells hold less that lies outside the circle, but every cell costs an index descent. */
export function soonestAround(centre: Point, radiusKm: number) {
  const fine = cellsTouching(centre, radiusKm, 4);
  const precision = fine.length <= MOST_FINE_CELLS ? 4 : 3;
  const cells = precision === 4 ? fine : cellsTouching(centre, radiusKm, precision);
  return { cells, candidates: soonestInCells(precision, cells.length) };
}

/** Walks outwards from the centre, and stops at the box around the circle. */
export const nearestFirst: Candidates = {
  name: 'nearest',
  orderedBy: 'chord',
  rows: () => sql`
    select id, chord from (
      select id, start_at, category, ${chord} as chord from activities
      where status = 'published' and place <@ cube_enlarge(q.centre, q.max_chord, 3)
      order by chord ${asNeeded}) outwards
    where chord <= q.max_chord and (chord, id) > (q.beyond_chord, q.beyond_id)
      and ${inTimeWindow} and ${inCategories}`,
};

/** When few activities match at all, measuring each beats walking past all that do not. */
export const nearestOfFew: Candidates = {
  name: 'nearest of few',
  orderedBy: 'chord',
  rows: () => sql`
    select id, (select ${chord} from activities where id = few.id) as chord
    from (${soonestAnywhere.rows()}) few order by chord ${asNeeded}`,
};
