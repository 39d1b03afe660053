// One prepared statement a page: candidates in order, read and checked until the page is full.
import { sql } from 'kysely';
import { cardColumns, activityJoins, type CardRow } from '../activities/activityView';
import type { Database } from '../db/database';
import { cardVisible } from '../safety/visibility';
import type { Candidates } from './candidates';
import { searchRow, searchValues, type Search } from './search';

export interface FoundRow extends CardRow {
  /** In distance order only. */
  chord?: number;
}

const viewer = sql`q.viewer`;

/** Core's `joinRefusal` for a published future activity. A property test keeps the two equal. */
const joinableIfAsked = sql`(q.gender is null or mine.state = 'joined' or (
  mine.state is distinct from 'removed' and a.joined_count < a.spots
  and (a.age_groups = '{}' or q.age_group = any (a.age_groups))
  and (a.genders = '{}' or q.gender = any (a.genders))
  and (a.languages = '{}' or a.languages && q.languages)))`;

function page({ orderedBy, rows }: Candidates) {
  // `offset 0` keeps the candidates in the lead, even while a young table has no statistics.
  const shown = sql`
    from (${rows()}) c
    cross join lateral (select * from activities where id = c.id offset 0) a ${activityJoins(viewer)}
    where ${cardVisible(viewer)} and ${joinableIfAsked}`;
  if (!orderedBy) {
    return sql`select ${cardColumns} ${shown} order by c.start_at, c.id limit q.size`;
  }
  // The index knows no order among equal distances, so all of the last one's ties are read.
  const key = sql.ref(orderedBy);
  return sql`
    select * from (
      select ${cardColumns}, c.id, c.${key} ${shown}
      order by c.${key} fetch first (q.size) rows with ties) nearest
    order by ${key}, id limit q.size`;
}

const statements = new Map<string, string>();

export function findActivities(database: Database, candidates: Candidates, search: Search) {
  const text =
    statements.get(candidates.name) ??
    sql`select page.* from ${searchRow}, lateral (${page(candidates)}) page`.compile(database.db)
      .sql;
  statements.set(candidates.name, text);
  return database.prepared<FoundRow>(text, searchValues(search));
}
