// Some of a row's columns as one JSON value, under the names that answers use.
import { sql } from 'kysely';

function valueOf(alias: string, field: string) {
  const column = `${alias}.${field.replace(/[A-Z]/g, '_$&').toLowerCase()}`;
  return field.endsWith('At')
    ? `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : column;
}

/** A field whose name ends in "At" is an instant, and is written as `toISOString` would. */
export function rowJson<Row>(alias: string, fields: readonly (keyof Row & string)[]) {
  const columns = fields.map((field) => `${valueOf(alias, field)} as "${field}"`);
  return sql.raw<Row>(`(select row_to_json(picked) from (select ${columns.join(', ')}) picked)`);
}
