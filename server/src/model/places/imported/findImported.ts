// The imported places worth scoring for a query, by a read of a bounded number of rows.
import { foldForSearch, type Place, type Point } from '@nearby/core';
import type { Database } from '../../../platform/db/database';
import type { Query } from '../query';
import { KIND_STANDING, NEARNESS } from '../ranking';
import type { Candidate } from '../score';
import { wordsOf } from '../words';
import { COLUMNS, type StoredPlace } from './placeQueries';
import { narrowed, openingProbe, probesFor, textQuery } from './probes';
import { isLong } from './terms';

const MOST = { probes: 4, read: 48, kept: 8 };
const KM_PER_DEGREE = 111;

// Parameters are read through subqueries, which hides their values and lets one plan serve all.
const degreesFrom = (lat: string, lon: string) =>
  `point(lat - (select ${lat}::float8), (lon - (select ${lon}::float8)) * (select cosd(${lat})))
  <-> point(0, 0)`;

// A house is a hit only when its number was typed, which is one more word explained.
const ROUGH_SCORE = `
  case when string_to_array(kind_words, ' ') && (select $2::text[]) then ${KIND_STANDING}::float8
  when kind = 'address' then prominence + 1
  else prominence - 0.03::float8 * octet_length(name) end
  - coalesce(${NEARNESS.weight}::float8 * log(1 + ${KM_PER_DEGREE / NEARNESS.withinKm}::float8 *
    least(${degreesFrom('$3', '$4')}, 0.1::float8 + (${degreesFrom('$5', '$6')}))), 0)`;

// Materialized, so that the limit never tempts the planner into scanning the table.
const CANDIDATES = `
  select turn::int - 1 as probe, cardinality(hits) = ${MOST.read} as is_crowded, best.*
  from (
    select * from unnest((select $1::tsquery[])) with ordinality as probes (probe, turn), lateral (
      select array(
        with hits as materialized (select ctid from places where terms @@ probe)
        select * from hits limit ${MOST.read}
      ) as hits offset 0
    ) as found
    where hits <> '{}' limit ${MOST.probes}
  ) as fruitful, lateral (
    select id, ${COLUMNS} from places where ctid = any (hits)
    order by ${ROUGH_SCORE} desc, ctid limit ${MOST.kept}
  ) as best`;

type Hit = StoredPlace & { id: string; probe: number; isCrowded: boolean };

export function toPlace({ name, address, lat, lon, timezone, kind, town }: StoredPlace): Place {
  return { placeName: name, address, lat, lon, timezone, kind, town };
}

/** Where a name is common, those around the `centres` are taken: a named town, and the person. */
export async function findImported(database: Database, { words }: Query, centres: Point[]) {
  const select = (queries: string[]) =>
    database.prepared<Hit>(CANDIDATES, [
      queries,
      words.flatMap(({ text, synonyms }) => [text, ...synonyms]),
      ...[centres[0], centres[1]].flatMap((centre) => [centre?.lat ?? null, centre?.lon ?? null]),
    ]);
  const probes = probesFor(words);
  const hits = probes.length > 0 ? await select(probes.map((probe) => textQuery(probe))) : [];
  const crowded = probes[hits.find(({ isCrowded }) => isCrowded)?.probe ?? -1] ?? [];
  if (crowded.length > 0 || probes.length === 0) {
    const opening = words.every(({ text }) => isLong(text)) ? [] : openingProbe(words);
    const wanted = [opening, crowded].filter(({ length }) => length > 0);
    hits.push(...(await select(wanted.flatMap((probe) => narrowed(probe, centres)))));
  }

  return [...new Map(hits.map((hit) => [hit.id, hit])).values()].map((row): Candidate => {
    const { kind, name, address, town, lat, lon, prominence } = row;
    const forms = new Set([...row.nameForms.split('|'), ...(row.kindWords ? [''] : [])]);
    // The address of a street or house begins with its name.
    const around = `${address.slice(kind === 'venue' ? 0 : name.length)} ${town ?? ''}`;
    return {
      ...{ kind, lat, lon, prominence, radiusKm: 0 },
      names: [...forms].map((form, at) => ({ words: wordsOf(form), isMain: at === 0 || !form })),
      kindWords: wordsOf(row.kindWords),
      addressWords: words.length > 1 ? wordsOf(foldForSearch(around)) : [],
      describe: () => toPlace(row),
    };
  });
}
