// What the database says of itself, so that a new table or column is carried without being listed.
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';

const NOT_DATA = ['schema_migrations', 'socket_io_attachments'];

export interface Table {
  name: string;
  /** Those that are not computed from others. */
  columns: { name: string; type: string }[];
}

export async function listTables(db: Db): Promise<Table[]> {
  const { rows } = await sql<Table>`
    select relname::text as name,
      json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod))
        order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relkind = 'r' and relnamespace = current_schema()::regnamespace
      and relname <> all(${NOT_DATA})
      and attnum > 0 and not attisdropped and attgenerated = ''
      and not exists (select from pg_depend
        where classid = 'pg_class'::regclass and objid = pg_class.oid and deptype = 'e')
    group by relname order by relname`.execute(db);
  return rows;
}

/** The last value that each sequence has given out. */
export async function listSequences(db: Db) {
  const { rows } = await sql<{ name: string; value: string }>`
    select sequencename::text as name, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null order by 1`.execute(db);
  return rows;
}

/** For this transaction: no time limits, and values as text that reads back exactly anywhere. */
export async function prepareTransaction(db: Db): Promise<void> {
  const settings = {
    statement_timeout: '0',
    idle_in_transaction_session_timeout: '0',
    datestyle: 'ISO',
    intervalstyle: 'postgres',
    timezone: 'UTC',
    extra_float_digits: '1',
  };
  await sql`select set_config(key, value, true)
    from json_each_text(${JSON.stringify(settings)}::json)`.execute(db);
}
