// The indexes that find activities. Each holds all that a search tests before it reads a row.

export default [
  `create extension if not exists cube`,

  // On the unit sphere, the straight line between two places orders them as haversine does.
  `create function unit_vector(lat double precision, lon double precision) returns cube
    language sql immutable strict parallel safe
    return cube(array[
      cos(radians(lat)) * cos(radians(lon)), cos(radians(lat)) * sin(radians(lon)),
      sin(radians(lat))])`,

  // The cell of precision 0 is the whole world. An index on time alone would serve Global as well,
  // but where most activities are in one city the planner takes it for every cell too.
  `alter table activities
    add geohash0 text collate "C" not null generated always as (left(geohash5, 0)) stored,
    add geohash3 text collate "C" not null generated always as (left(geohash5, 3)) stored,
    add geohash4 text collate "C" not null generated always as (left(geohash5, 4)) stored,
    add place cube not null generated always as (unit_vector(lat, lon)) stored`,

  `create index soonest_by_geohash3 on activities (geohash3, start_at, id)
    include (place, category) where status = 'published'`,
  `create index soonest_by_geohash4 on activities (geohash4, start_at, id)
    include (place, category) where status = 'published'`,
  `create index soonest_anywhere on activities (geohash0, start_at, id)
    include (place, category) where status = 'published'`,
  `create index nearest_anywhere on activities using gist (place)
    include (start_at, id, category) where status = 'published'`,
];
