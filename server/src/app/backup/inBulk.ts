// Building an index or checking a foreign key once is far quicker than doing so for each row.
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';

/**
 * Drops these tables' foreign keys and secondary indexes, so that rows can come in any order.
 * Returns the statements that put them back.
 */
export async function dropIndexesAndForeignKeys(db: Db, tables: string[]): Promise<string[]> {
  const { rows } = await sql<{ remove: string; restore: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname,
        pg_get_constraintdef(oid)) as restore
    from pg_constraint where conrelid = any(${tables}::text[]::regclass[]) and contype = 'f'
    union all
    select 'drop index ' || indexrelid::regclass, pg_get_indexdef(indexrelid)
    from pg_index where indrelid = any(${tables}::text[]::regclass[])
      and not exists (select from pg_constraint where conindid = indexrelid and contype <> 'f')
    order by remove`.execute(db);
  for (const { remove } of rows) await sql.raw(remove).execute(db);
  return rows.map(({ restore }) => restore).reverse();
}
