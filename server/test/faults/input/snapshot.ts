// Saves every table, so that each generated request meets the same data whatever came before it.
import { sql } from 'kysely';
import type { Db } from '../../../src/platform/db/database';

/** Resolves to the function that puts the data back. */
export async function snapshot(db: Db) {
  const { rows } = await sql<{ name: string; columns: string }>`
    select c.oid::regclass::text as name, string_agg(quote_ident(a.attname), ', ') as columns
    from pg_class c join pg_attribute a on a.attrelid = c.oid
    where c.relnamespace = 'public'::regnamespace and c.relkind = 'r'
      and a.attnum > 0 and not a.attisdropped and a.attgenerated = ''
    group by c.oid`.execute(db);

  const save = rows.map(({ name }) => `create table saved.${name} as table ${name}`);
  await sql.raw(['create schema saved', ...save].join(';')).execute(db);

  const restore = rows.map(
    ({ name, columns }) => `delete from ${name};
      insert into ${name} (${columns}) overriding system value select ${columns} from saved.${name}`,
  );
  // A replica runs no triggers and checks no foreign keys, so the tables' order does not matter.
  const script = ['set local session_replication_role = replica', ...restore].join(';');
  await sql`set synchronous_commit = off`.execute(db);
  return () => sql.raw(script).execute(db);
}
