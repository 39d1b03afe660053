// SQL for a busy path: built once, and planned once for each connection.
import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Db } from './database';

const names = new Map<string, string>();

export function prepare(text: string): string {
  const name = names.get(text) ?? `statement_${names.size}`;
  names.set(text, name);
  return name;
}

export const preparedName = (text: string) => names.get(text);

class Slot {
  constructor(readonly key: PropertyKey) {}
}

/** What stands in the SQL for each value that a run is given. */
export type Slots<Given> = { [Key in keyof Given]-?: RawBuilder<Given[Key]> };

const slots = new Proxy({}, { get: (_, key) => sql.val(new Slot(key)) });

export function statement<Given, Row = never>(build: (given: Slots<Given>) => RawBuilder<unknown>) {
  let query: CompiledQuery | undefined;
  return async (db: Db, given: Given) => {
    query ??= build(slots as Slots<Given>).compile(db);
    prepare(query.sql);
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? given[value.key as keyof Given] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/** Hides how many ids there are. Knowing that, the planner would plan each run afresh. */
export const idList = (ids: RawBuilder<readonly string[]>) => sql`(select ${ids}::uuid[])::uuid[]`;
