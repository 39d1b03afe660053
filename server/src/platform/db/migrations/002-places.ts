// Imported venues, streets and house numbers. Towns are in a file of their own.
export default [
  `create table places (
    id text primary key,
    kind text not null constraint places_kind_known check (kind in ('venue', 'street', 'address')),
    name text not null,
    address text not null,
    town text,
    timezone text not null,
    lat double precision not null,
    lon double precision not null,
    prominence real not null,
    name_forms text not null,
    terms tsvector not null,
    import_id text not null,
    part_km real not null
  )`,
  // Without fastupdate, so that no search has to read through a list of pending entries.
  `create index places_by_term on places using gin (terms) with (fastupdate = off)`,

  // A street has a shape for each of its ways.
  `create table place_shapes (
    id text primary key,
    place_id text not null references places on delete cascade,
    shape text not null,
    cells tsvector not null
  )`,
  `create index place_shapes_by_place on place_shapes (place_id)`,
  `create index place_shapes_by_cell on place_shapes using gin (cells) with (fastupdate = off)`,
];
