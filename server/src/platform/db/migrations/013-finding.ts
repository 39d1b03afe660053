// Addresses for guests only, and search by word, date and time of day.
import { searchColumns, type Searchable } from '@nearby/core';
import { sql } from 'kysely';
import type { Db } from '../database';

const BATCH = 2000;

/** Core folds words and holds the zone rules, so SQL alone cannot fill these in. */
async function fillSearchColumns(db: Db) {
  await sql`declare unfilled cursor for
    select id, title, description, category, place_name, genders, start_at, timezone
    from activities`.execute(db);
  const next = sql<Searchable & { id: string }>`fetch ${sql.lit(BATCH)} from unfilled`;
  for (let { rows } = await next.execute(db); rows.length > 0; { rows } = await next.execute(db)) {
    const filled = rows.map((row) => ({ id: row.id, ...searchColumns(row) }));
    await sql`
      update activities a set words = f.words, start_date = f."startDate", time_of_day = f."timeOfDay"
      from json_to_recordset(${JSON.stringify(filled)})
        f (id uuid, words text, "startDate" date, "timeOfDay" text)
      where a.id = f.id`.execute(db);
  }
  await sql`close unfilled`.execute(db);
}

const SEARCH_INDEXES = {
  soonest_by_geohash3:
    '(geohash3, start_at, id) include (place, category, start_date, time_of_day)',
  soonest_by_geohash4:
    '(geohash4, start_at, id) include (place, category, start_date, time_of_day)',
  soonest_anywhere: '(geohash0, start_at, id) include (place, category, start_date, time_of_day)',
  nearest_anywhere: 'using gist (place) include (start_at, id, category, start_date, time_of_day)',
  nearest_by_box:
    'using spgist (lon_lat) include (place, start_at, id, category, start_date, time_of_day)',
};

export default [
  `drop index ${Object.keys(SEARCH_INDEXES).join(', ')}`,

  // With room on its page, a join rewrites the row without entering each of its words again.
  `alter table activities set (fillfactor = 85),
    add place_visibility text not null default 'public',
    add guest_place jsonb,
    add words text collate "C",
    add start_date date,
    add time_of_day text,
    add constraint known_place_visibility check (place_visibility in ('public', 'guests')),
    add constraint public_has_one_place check (place_visibility = 'guests' or guest_place is null),
    add constraint known_time_of_day check (time_of_day in ('morning', 'afternoon', 'evening'))`,
  fillSearchColumns,
  `alter table activities alter words set not null, alter start_date set not null,
    alter time_of_day set not null`,

  ...Object.entries(SEARCH_INDEXES).map(
    ([name, columns]) => `create index ${name} on activities ${columns} where status = 'published'`,
  ),

  `create function day_number(instant timestamptz) returns integer
    language sql immutable parallel safe
    return (instant at time zone 'UTC')::date - date '1970-01-01'`,

  // Each word twice, as "CELL:word" and "DAY:word", so that a look-up reads one area or one day
  // however common the word is elsewhere. The cost keeps the planner from computing it row by row.
  `create function shelved_words(words text, cell text, start_at timestamptz) returns tsvector
    language plpgsql immutable parallel safe cost 10000 set search_path from current as $$ begin
      return array_to_tsvector(string_to_array(ltrim(replace(words, ' ', ' ' || cell || ':')
        || replace(words, ' ', ' ' || day_number(start_at) || ':')), ' '));
    end $$`,
  `create index activities_by_word on activities using gin (shelved_words(words, geohash3, start_at))
    with (fastupdate = off) where status = 'published'`,
];
