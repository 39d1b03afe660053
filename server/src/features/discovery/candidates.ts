// Candidates: the ids of published activities that match in place, time and category, in page
// order with ties by id. They come from indexes alone, and only as fast as the page takes them.
import { sql, type RawBuilder } from 'kysely';
import {
  asNeeded,
  beyondCursor,
  chord,
  hasWords,
  inPageOrder,
  inTimeAndCategory,
  TESTED_COLUMNS,
} from './conditions';
import type { Cover } from './cover';
import type { Rings } from './rings';
import type { Area } from './search';

export interface Candidates {
  /** Tells prepared statements apart. */
  name: string;
  /** If so, each row has its `chord` too. */
  byDistance: boolean;
  area: Area;
  rows: () => RawBuilder<unknown>;
}

const MOST_MERGED_CELLS = 16;

const everyCell = sql`any (q.cells)`;

/** `cell` is one cell, or `any` of several. */
const matchesIn = ({ precision }: Cover, cell: RawBuilder<unknown>) => sql`
  from activities
  where status = 'published' and ${sql.raw(`geohash${precision}`)} = ${cell}
    and ${inTimeAndCategory} ${precision > 0 ? sql`and ${chord} <= q.max_chord` : sql``}`;

/** Each cell's index range is already in time order, so the ranges are merged, not sorted. */
export function soonestInCells(cover: Cover): Candidates {
  // Cells narrow towards the poles, where a circle can touch hundreds that hold next to nothing.
  const isMerged = cover.cells.length <= MOST_MERGED_CELLS;
  const inOrder = (cell: RawBuilder<unknown>) =>
    sql`(select id, start_at ${matchesIn(cover, cell)} order by start_at, id ${asNeeded})`;
  const ranges = () => cover.cells.map((_, index) => inOrder(sql`q.cells[${sql.lit(index + 1)}]`));
  return {
    name: `soonest in ${isMerged ? cover.cells.length : 'many'} of ${cover.precision}`,
    byDistance: false,
    area: cover,
    rows: () => sql`
      select * from (${isMerged ? sql.join(ranges(), sql` union all `) : inOrder(everyCell)}) ranges
      order by start_at, id ${asNeeded}`,
  };
}

/** Sorts every match, which is quickest where the time window leaves few. */
export const nearestInCells = (cover: Cover): Candidates => ({
  name: `nearest in ${cover.precision}`,
  byDistance: true,
  area: cover,
  rows: () => sql`
    select * from (select id, ${chord} as chord ${matchesIn(cover, everyCell)}) matches
    where ${beyondCursor} order by chord, id`,
});

const matchesInBox = (box: RawBuilder<unknown>) => sql`
  select id, ${chord} as chord from activities
  where status = 'published' and lon_lat <@ ${box} and ${inTimeAndCategory}`;

/** Sorts one ring at a time, so a crowded centre fills the page before the rest is read. */
export function nearestInRings(rings: Rings): Candidates {
  const boxed = () => {
    const box = sql`q.boxes[n]::box`;
    if (!rings.isAcrossMeridian) return matchesInBox(box);
    const farSide = sql`${box} - point(360 * sign(q.lon), 0)`;
    return sql`${matchesInBox(box)} union ${matchesInBox(farSide)}`;
  };
  return {
    name: `nearest in rings${rings.isAcrossMeridian ? ' across the meridian' : ''}`,
    byDistance: true,
    area: rings,
    rows: () => sql`
      select ring.* from generate_series(1, cardinality(q.boxes)) n, lateral (
        select * from (${boxed()}) boxed
        where chord > coalesce(q.chords[n - 1], -1) and chord <= coalesce(q.chords[n], q.max_chord)
          and ${beyondCursor}
        order by chord, id) ring
      offset 0`,
  };
}

/**
 * A walk outwards with no end, and no order among ties. It starts more slowly than rings do, but
 * meets the edge of a distant city without reading all of it.
 */
export const nearestAnywhere: Candidates = {
  name: 'nearest anywhere',
  byDistance: true,
  area: {},
  rows: () => sql`
    select id, chord from (
      select ${TESTED_COLUMNS}, ${chord} as chord from activities where status = 'published'
      order by chord ${asNeeded}) outwards
    where ${inTimeAndCategory}`,
};

const hosted = sql`(
  select ${TESTED_COLUMNS} from activities
  where host_id = q.host and start_at >= q.after_start and status = 'published' and ${hasWords}
  offset 0) hosted`;

/** A host has only a few to come. */
export const hostedBy = (byDistance: boolean): Candidates => ({
  name: `${byDistance ? 'nearest' : 'soonest'} of a host`,
  byDistance,
  area: {},
  rows: () => inPageOrder(hosted, byDistance),
});
