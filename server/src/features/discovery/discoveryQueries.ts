// One prepared statement a page: candidates in order, read and checked until the page is full.
import { activityPinSchema, type ActivityPin } from '@nearby/core';
import { sql, type RawBuilder } from 'kysely';
import { cardColumns, activityJoins, type CardRow } from '../../model/activities/activityView';
import type { Database } from '../../platform/db/database';
import { cardVisible } from '../../model/visibility';
import { soonestInCells, type Candidates } from './candidates';
import { WHOLE_WORLD } from './cover';
import { searchRow, searchValues, type Area, type Search } from './search';
import { LONGEST_WALK } from './wordCandidates';

export interface FoundRow extends CardRow {
  /** In distance order only. */
  chord?: number;
}

const viewer = sql`q.viewer`;

/** Waiting, or no `joinRefusal` from core. A property test keeps the two equal. */
const joinableIfAsked = sql`(q.gender is null or mine.state in ('joined', 'waiting') or (
  mine.state is distinct from 'removed' and a.joined_count < a.spots
  and (a.age_groups = '{}' or q.age_group = any (a.age_groups))
  and (a.genders = '{}' or q.gender = any (a.genders))
  and (a.languages = '{}' or a.languages && q.languages)))`;

/**
 * Each candidate `c` that the viewer may see, with its `card`. Behind `offset 0`, the join can only
 * run candidate by candidate, which keeps their order and stops when the page is full.
 */
export const cardsOf = (candidates: RawBuilder<unknown>, columns = cardColumns) => sql`
  from (${candidates}) c cross join lateral (
    select ${columns} from activities a ${activityJoins(viewer)}
    where a.id = c.id and ${cardVisible(viewer)} and ${joinableIfAsked} offset 0) card`;

interface Statement {
  name: string;
  area: Area;
  select: () => RawBuilder<unknown>;
}

const texts = new Map<string, string>();

export function runSearch<Row>(database: Database, statement: Statement, search: Search) {
  const { name, area, select } = statement;
  const text =
    texts.get(name) ??
    sql`select found.* from ${searchRow}, lateral (${select()}) found`.compile(database.db).sql;
  texts.set(name, text);
  return database.prepared<Row>(text, searchValues({ ...search, ...area }));
}

export function findActivities(database: Database, candidates: Candidates, search: Search) {
  const { name, area, byDistance, rows } = candidates;
  const select = () =>
    sql`select card.* ${byDistance ? sql`, c.chord` : sql``} ${cardsOf(rows())} limit q.size`;
  return runSearch<FoundRow>(database, { name, area, select }, search);
}

const pinColumns = sql.join(
  activityPinSchema.keyof().options.map((field) => sql.ref(`a.${field}`)),
);

export function findPins(database: Database, { name, area, rows }: Candidates, search: Search) {
  const select = () => sql`select card.* ${cardsOf(rows(), pinColumns)} limit q.size`;
  return runSearch<ActivityPin>(database, { name: `pins, ${name}`, area, select }, search);
}

export async function countFound(database: Database, candidates: Candidates, search: Search) {
  const { name, area, rows } = candidates;
  const select = () =>
    sql`select count(*) from (select ${cardsOf(rows(), sql`a.id`)} limit q.size) counted`;
  const statement = { name: `count, ${name}`, area, select };
  const [found] = await runSearch<{ count: number }>(database, statement, search);
  return found?.count ?? 0;
}

/** Whether more activities match in time and category, anywhere, than a walk will ask for. */
export async function matchesAreCommon(database: Database, search: Search) {
  const { rows, area } = soonestInCells(WHOLE_WORLD);
  const select = () => sql`select c.id from (${rows()}) c offset ${sql.lit(LONGEST_WALK)} limit 1`;
  return (await runSearch(database, { name: 'common', area, select }, search)).length > 0;
}
