// The imported places that some words may name, best first.
import { haversineKm, type Place } from '@nearby/core';
import type { Database } from '../../../platform/db/database';
import { distancePenalty, namePenalty } from '../ranking';
import { wordFit, wordsOf } from '../words';
import { selectCandidates, type StoredPlace } from './placeQueries';
import { termQueries, type TermSearch } from './terms';

export interface Match {
  place: Place;
  score: number;
}

const OTHER_NAME_PENALTY = 0.3;
/** A sight is often mapped twice, as a point and as its building; a stop, once for each side. */
const SAME_PLACE_KM = { venue: 0.2, address: 0.2, street: 1.5 };

export function toPlace({ name, address, lat, lon, timezone, kind, town }: StoredPlace): Place {
  return { placeName: name, address, lat, lon, timezone, kind, town };
}

function scoreOf(row: StoredPlace, { words, near, allowTypo }: TermSearch): number {
  const penalties = row.nameForms.split('|').map((form, index) => {
    const name = wordsOf(form);
    const penalty = namePenalty(words.length, name.length, (typedAt, nameAt) => {
      const typed = words[typedAt];
      return typed ? wordFit(typed, name[nameAt] ?? '', allowTypo) : 0;
    });
    return index === 0 ? penalty : penalty + OTHER_NAME_PENALTY;
  });
  const away = near ? distancePenalty(haversineKm(near, row)) : 0;
  return row.prominence - Math.min(...penalties) - away;
}

const isSamePlace = (a: StoredPlace, b: StoredPlace) =>
  a.kind === b.kind && a.name === b.name && haversineKm(a, b) < SAME_PLACE_KM[a.kind];

export async function findImported(database: Database, search: TermSearch): Promise<Match[]> {
  if (search.words.length === 0) return [];
  const rows = await selectCandidates(database, termQueries(search), search.near);
  return rows
    .map((row) => ({ row, score: scoreOf(row, search) }))
    .filter(({ score }) => score > -Infinity)
    .sort((a, b) => b.score - a.score)
    .filter(
      ({ row }, index, all) => all.findIndex((other) => isSamePlace(row, other.row)) === index,
    )
    .map(({ row, score }) => ({ place: toPlace(row), score }));
}
