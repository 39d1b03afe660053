// One search, and its values as SQL sees them: a single row named `q`.
import { unitChord, type Category, type Point, type Traits } from '@nearby/core';
import { sql } from 'kysely';

export interface Search {
  viewerId: string;
  /** Set to keep only what a person with these traits can join. */
  joinableBy?: Traits;
  categories?: readonly Category[];
  /** Results start after this time and id, and before `before`. */
  after: { startMs: number; id: string };
  before?: Date;
  centre?: Point;
  radiusKm?: number;
  /** In distance order, results lie beyond this chord and id. */
  beyond?: { chord: number; id: string };
  size: number;
}

/** Where in the indexes to look: a `Cover`, or `Rings`. */
export interface Area {
  cells?: readonly string[];
  boxes?: readonly string[];
  chords?: readonly number[];
}

export const LOWEST_ID = '00000000-0000-0000-0000-000000000000';
export const HIGHEST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const LONGER_THAN_ANY_CHORD = 3;

/**
 * `offset 0` hides the values from the planner. It then sees no gain in planning each search
 * afresh, which would take longer than running it.
 */
export const searchRow = sql`(select
  $1::uuid as viewer, $2::text as age_group, $3::text as gender, $4::text[] as languages,
  $5::text[] as categories, $6::timestamptz as after_start, $7::uuid as after_id,
  $8::timestamptz as before, unit_vector($9, $10) as centre, $10 as lon, $11::float8 as max_chord,
  $12::float8 as beyond_chord, $13::uuid as beyond_id, $14::bigint as size, $15::text[] as cells,
  $16::text[] as boxes, $17::float8[] as chords, null::bigint as no_limit
  offset 0) q`;

export const searchValues = (search: Search, area: Area) => [
  search.viewerId,
  search.joinableBy?.ageGroup,
  search.joinableBy?.gender,
  search.joinableBy?.languages,
  search.categories?.length ? search.categories : null,
  new Date(search.after.startMs).toISOString(),
  search.after.id,
  search.before?.toISOString() ?? 'infinity',
  search.centre?.lat,
  search.centre?.lon,
  search.radiusKm === undefined ? LONGER_THAN_ANY_CHORD : unitChord(search.radiusKm),
  search.beyond?.chord ?? -1,
  search.beyond?.id ?? LOWEST_ID,
  search.size,
  area.cells,
  area.boxes,
  area.chords,
];
