// The statements on imported places.
import type { PlaceKind, Point } from '@nearby/core';
import { sql } from 'kysely';
import type { Database, Db } from '../../../platform/db/database';

export interface StoredPlace extends Point {
  kind: Exclude<PlaceKind, 'town'>;
  name: string;
  address: string;
  town: string | null;
  timezone: string;
  prominence: number;
  /** Folded, the main name first, separated by "|". */
  nameForms: string;
  /** Folded: "pitch soccer". */
  kindWords: string;
}

interface PlaceRow extends StoredPlace {
  id: string;
  terms: string;
  importId: string;
  /** The length of the part, such as one way of a street, that gave the place its point. */
  partKm: number;
}

interface ShapeRow {
  id: string;
  placeId: string;
  shape: string;
  cells: string;
}

export interface PlacePart {
  place: PlaceRow;
  shape: ShapeRow;
}

declare module '../../../platform/db/tables' {
  interface Tables {
    places: PlaceRow;
    placeShapes: ShapeRow;
  }
}

export const COLUMNS =
  'kind, name, address, town, timezone, lat, lon, prominence, name_forms, kind_words';

const SHAPES_IN_CELLS = `
  select ${COLUMNS}, shape
  from place_shapes join places on places.id = place_id
  where cells @@ $1::tsquery
  order by place_shapes.id`;

export const selectShapes = (database: Database, cells: string) =>
  database.prepared<StoredPlace & { shape: string }>(SHAPES_IN_CELLS, [cells]);

const takeNew = (columns: string) =>
  sql.raw(columns.replace(/\w+/g, (column) => `${column} = excluded.${column}`));

/** The rows as one parameter, which is far quicker than a parameter for each value. */
function rowsOf(table: string, rows: object[]) {
  const snakeCase = (key: string) =>
    key.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
  const records = rows.map((row) =>
    Object.fromEntries(Object.entries(row).map(([key, value]) => [snakeCase(key), value])),
  );
  return sql`json_populate_recordset(null::${sql.raw(table)}, ${JSON.stringify(records)}::json)`;
}

/** A newer import replaces a place. Within one import, its longest part speaks for it. */
export async function upsertParts(db: Db, parts: PlacePart[]): Promise<void> {
  const [places, shapes] = [parts.map(({ place }) => place), parts.map(({ shape }) => shape)];
  await sql`
    insert into places
    select distinct on (id) * from ${rowsOf('places', places)} order by id, part_km desc
    on conflict (id) do update set ${takeNew(`${COLUMNS}, terms, import_id, part_km`)}
    where places.import_id <> excluded.import_id or places.part_km < excluded.part_km`.execute(db);
  await sql`
    insert into place_shapes as kept
    select distinct on (id) * from ${rowsOf('place_shapes', shapes)} order by id
    on conflict (id) do update set ${takeNew('place_id, shape, cells')}
    where (kept.place_id, kept.shape) <> (excluded.place_id, excluded.shape)`.execute(db);
}

export const refreshStatistics = (db: Db) => sql`analyze places, place_shapes`.execute(db);

/** Drops streets and houses whose every part now belongs to another name, and counts this import. */
export async function finishImport(db: Db, importId: string) {
  await refreshStatistics(db);
  await sql`
    delete from places
    where not exists (select from place_shapes where place_id = places.id)`.execute(db);
  const rows = await db
    .selectFrom('places')
    .select(({ fn }) => ['kind', fn.countAll<number>().as('count')])
    .where('importId', '=', importId)
    .groupBy('kind')
    .execute();
  const counts = { venue: 0, street: 0, address: 0 };
  for (const { kind, count } of rows) counts[kind] = count;
  return counts;
}
