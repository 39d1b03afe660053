// Quicker searches: an index for distance order, and less to send for each card.

const isoInstant = (value: string) =>
  `to_char(${value} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

export default [
  `drop index participations_by_user`,

  // A strict function is not inlined, so every search planned this one afresh.
  `alter function unit_vector called on null input`,

  // The fields' names were two fifths of what a card sent.
  `create or replace function activities_as_json() returns trigger language plpgsql as $$ begin
    new.as_json := json_build_array(new.id, new.host_id, new.category, new.title, new.description,
      new.photo_url, ${isoInstant('new.start_at')}, new.duration_min, new.timezone, new.place_name,
      new.address, new.lat, new.lon, new.geohash5, new.spots, new.joined_count, new.age_groups,
      new.genders, new.languages, new.status, ${isoInstant('new.updated_at')});
    return new;
  end $$`,
  `update activities set as_json = null`,

  `alter table activities add lon_lat point not null generated always as (point(lon, lat)) stored`,

  `create index nearest_by_box on activities using spgist (lon_lat)
    include (place, start_at, id, category) where status = 'published'`,

  // With all that a card needs, a page reads its viewer's part of this index and nothing else.
  `create index participations_by_user on participations (user_id, activity_id)
    include (state, turn)`,
];
