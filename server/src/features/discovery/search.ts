// One search, and its values as SQL sees them: a single row named `q`.
import { unitChord, type Category, type Point, type Traits } from '@nearby/core';
import { sql } from 'kysely';
import { namedParameters } from '../../platform/db/namedParameters';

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

const parameters = namedParameters<Search & Area>({
  viewer: ['uuid', (s) => s.viewerId],
  age_group: ['text', (s) => s.joinableBy?.ageGroup],
  gender: ['text', (s) => s.joinableBy?.gender],
  languages: ['text[]', (s) => s.joinableBy?.languages],
  categories: ['text[]', (s) => (s.categories?.length ? s.categories : null)],
  after_start: ['timestamptz', (s) => new Date(s.after.startMs).toISOString()],
  after_id: ['uuid', (s) => s.after.id],
  before: ['timestamptz', (s) => s.before?.toISOString() ?? 'infinity'],
  lat: ['float8', (s) => s.centre?.lat],
  lon: ['float8', (s) => s.centre?.lon],
  max_chord: ['float8', (s) => (s.radiusKm ? unitChord(s.radiusKm) : LONGER_THAN_ANY_CHORD)],
  beyond_chord: ['float8', (s) => s.beyond?.chord ?? -1],
  beyond_id: ['uuid', (s) => s.beyond?.id ?? LOWEST_ID],
  size: ['bigint', (s) => s.size],
  cells: ['text[]', (s) => s.cells],
  boxes: ['text[]', (s) => s.boxes],
  chords: ['float8[]', (s) => s.chords],
});

/**
 * `offset 0` hides the values from the planner. It then sees no gain in planning each search
 * afresh, which would take longer than running it.
 */
export const searchRow = sql`(
  select *, unit_vector(lat, lon) as centre, null::bigint as no_limit
  from ${parameters.row} given offset 0) q`;

export const searchValues = parameters.valuesOf;
