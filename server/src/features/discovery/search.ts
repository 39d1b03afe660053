// One search, and its values as SQL sees them: a single row named `q`.
import {
  likePatterns,
  unitChord,
  type Category,
  type Point,
  type TimeOfDay,
  type Traits,
} from '@nearby/core';
import { sql } from 'kysely';
import { namedParameters } from '../../platform/db/namedParameters';

export interface Search {
  viewerId: string;
  /** Set to keep only what a person with these traits can join. */
  joinableBy?: Traits;
  categories?: readonly Category[];
  dates?: readonly string[];
  timesOfDay?: readonly TimeOfDay[];
  /** What an activity's `words` must contain. */
  phrases: readonly string[];
  hostId?: string;
  /** Results start after this time and id, and before `before`. */
  after: { startMs: number; id: string };
  before?: Date;
  centre?: Point;
  radiusKm?: number;
  byDistance: boolean;
  /** In distance order, results lie beyond this chord and id. */
  beyond?: { chord: number; id: string };
  size: number;
}

/** Where in the indexes to look: a `Cover` or `Rings`, and the word index's cells. */
export interface Area {
  cells?: readonly string[];
  boxes?: readonly string[];
  chords?: readonly number[];
  shelves?: readonly string[];
}

export const LOWEST_ID = '00000000-0000-0000-0000-000000000000';
export const HIGHEST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** Later than any start, and still a date that JavaScript and PostgreSQL write alike. */
export const LATEST_MS = Date.UTC(9999, 0);

const LONGER_THAN_ANY_CHORD = 3;

/** A `tsquery` for words that begin like these, once a shelf is put in place of each "@". */
const asTerm = (phrase: string) =>
  phrase
    .trim()
    .split(' ')
    .map((word) => `'@:${word}':*`)
    .join(' & ');

const parameters = namedParameters<Search & Area>({
  viewer: ['uuid', (s) => s.viewerId],
  age_group: ['text', (s) => s.joinableBy?.ageGroup],
  gender: ['text', (s) => s.joinableBy?.gender],
  languages: ['text[]', (s) => s.joinableBy?.languages],
  categories: ['text[]', (s) => (s.categories?.length ? s.categories : null)],
  dates: ['date[]', (s) => s.dates],
  times_of_day: ['text[]', (s) => (s.timesOfDay?.length ? s.timesOfDay : null)],
  patterns: ['text[]', (s) => likePatterns(s.phrases)],
  terms: ['text[]', (s) => s.phrases.map(asTerm)],
  host: ['uuid', (s) => s.hostId],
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
  shelves: ['text[]', (s) => s.shelves],
});

/**
 * `offset 0` hides the values from the planner. It then sees no gain in planning each search
 * afresh, which would take longer than running it.
 */
export const searchRow = sql`(
  select *, case when lat is not null then unit_vector(lat, lon) end as centre,
    null::bigint as no_limit
  from ${parameters.row} given offset 0) q`;

export const searchValues = parameters.valuesOf;
