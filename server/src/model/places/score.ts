// The one scorer: a place's standing, less what its name, kind and address leave unexplained.
import { haversineKm, type Place, type PlaceKind, type Point } from '@nearby/core';
import { type Query, setOf } from './query';
import { distancePenalty, KIND_STANDING, otherTownNameCost } from './ranking';
import { readName } from './readName';
import { postcodesBeside, townBeside } from './townBeside';
import { POPULATION } from './towns/townIndex';
import { FIT, hasDigit, isJoiningWord } from './words';

export interface Candidate extends Point {
  kind: PlaceKind;
  /** A name without words lets the place be found by its kind, or a town by its country. */
  names: { words: string[]; isMain: boolean }[];
  kindWords: string[];
  /** Street, number, postcode, town, region and country, as far as they are known. */
  addressWords: string[];
  prominence: number;
  /** Zero for all but towns. */
  radiusKm: number;
  describe(): Place;
}

export interface Match {
  candidate: Candidate;
  score: number;
  explained: number;
  unexplained: number;
  /** Near the person, or a town that they named. */
  isNear: boolean;
  /** Far from the person and from any town or region that they named, and no famous city. */
  isElsewhere: boolean;
  /** For a town beside other words: what it costs a place to be somewhere else. */
  claim?: { cost: number; isAfterComma: boolean };
}

export interface Search {
  query: Query;
  near?: Point;
  /** The towns that the query names beside other words, likeliest first. */
  towns: Match[];
}

const COST = { otherName: 0.3, onlyCountry: 1.5, looseTown: 1, inTown: 0.2, inOutskirts: 1.2 };
const UNEXPLAINED = { any: 2, word: 1, letters: 0.5 };
const OUTSKIRTS = { radii: 1.5, km: 8 };
/** A town that is only where the rest should be must not outrank the house that was meant. */
const TOWN_BESIDE_SHARE = 0.4;
const [NOTABLE, WELL_KNOWN] = [Math.log10(POPULATION.notable), Math.log10(POPULATION.wellKnown)];
const [NEAR_KM, BY_STREET_KM] = [100, 0.5];
const SHORTEST_ABBREVIATION = 5;

function judge(search: Search, candidate: Candidate, { words, isMain }: Candidate['names'][0]) {
  const { query, near, towns } = search;
  const [isTown, { prominence }] = [candidate.kind === 'town', candidate];
  const name = readName(query, words, candidate);
  if (name.cost === Infinity) return undefined;
  let { taken: explained, cost } = name;
  if (!isMain) cost += isTown ? otherTownNameCost(query, name.isWhole) : COST.otherName;

  function explainBy(known: string[]) {
    for (const word of explained === setOf(query.words) ? [] : known) {
      const match = query.fitsOf(word).findLast(({ typed: { bit, isLast, text }, fit }) => {
        const mayBeShort = isLast || (!isTown && text.length >= SHORTEST_ABBREVIATION);
        return !(explained & bit) && (fit === FIT.whole || (fit === FIT.start && mayBeShort));
      });
      explained |= match?.typed.bit ?? 0;
      if (match) cost += match.fit === FIT.whole || known.includes(match.typed.text) ? 0.1 : 0.9;
    }
  }
  explainBy(candidate.kindWords);
  if (!explained && !isTown) return undefined;
  explainBy(candidate.addressWords);

  // Central Park, New York, is not the old name of a village in that state.
  const isLoose = !name.isWhole || (!isMain && prominence < WELL_KNOWN);
  if (isTown && isLoose && explained !== name.taken) {
    const city = towns.find((town) => town.explained === (explained & ~name.taken));
    cost += COST.looseTown + (city?.claim?.cost ?? 0);
  }

  let km = near ? haversineKm(near, candidate) : 0;
  for (const town of towns) {
    const [away, { radiusKm }] = [haversineKm(town.candidate, candidate), town.candidate];
    if (town.explained & name.taken || away > radiusKm * OUTSKIRTS.radii + OUTSKIRTS.km) continue;
    if (town.explained & ~explained) cost += away < radiusKm * 2 ? COST.inTown : COST.inOutskirts;
    explained |= town.explained;
    km = Math.min(km, away + radiusKm);
  }

  const telling = setOf(query.words.filter((word) => !isJoiningWord(word)));
  explained |= postcodesBeside(query, explained, isTown ? 0 : name.taken);
  if (isTown && words.length === 0) cost += COST.onlyCountry;
  const standing = isTown || words.length > 0 ? prominence : KIND_STANDING;
  let score = standing - distancePenalty(km) - cost;
  const isNear = near ? km < NEAR_KM : !isTown;
  let claim: Match['claim'];
  if (telling & ~explained) {
    if (!name.isTelling) return undefined;
    if (isTown) {
      const beside = townBeside(query, name, explained, isNear || prominence >= NOTABLE);
      if (!beside) return undefined;
      explained = beside.explained;
      claim = { cost: Math.max(0, score), isAfterComma: beside.isAfterComma };
      score = (score - beside.cost) * TOWN_BESIDE_SHARE;
    } else if (towns[0]?.claim?.isAfterComma && !(towns[0].explained & explained)) {
      score -= towns[0].claim.cost;
    }
    score -= UNEXPLAINED.any;
  }
  for (const word of query.wordsIn(~explained)) {
    score -= word.text.length > 2 || hasDigit(word) ? UNEXPLAINED.word : UNEXPLAINED.letters;
  }
  const unexplained = telling & ~explained;
  // "Hotel Berlin" may be anywhere, but "Berlin" and "Unter den Linden 5 Berlin" are not.
  const isFamous = isTown && name.isWhole && prominence >= WELL_KNOWN;
  const isNamed = unexplained
    ? claim?.isAfterComma || (isFamous && query.wordsIn(unexplained).some(hasDigit))
    : isFamous || (isTown && name.isWhole && explained !== name.taken);
  const isElsewhere = !isNear && !isNamed;
  return { candidate, score, explained, unexplained, claim, isNear, isElsewhere };
}

const bestFirst = (a: Match, b: Match) => b.score - a.score;

/** Each candidate is judged by the name that suits the query best. */
export function scoreAll(search: Search, candidates: Candidate[]): Match[] {
  const matches = candidates.flatMap((candidate) => {
    const readings = candidate.names.flatMap((name) => judge(search, candidate, name) ?? []);
    return readings.sort(bestFirst).slice(0, 1);
  });
  // Most venues are mapped without an address, but lying by the typed street explains it too.
  const streets = matches.filter(({ candidate: { kind } }) => kind !== 'venue' && kind !== 'town');
  for (const venue of matches.filter(({ candidate }) => candidate.kind === 'venue')) {
    const others = streets.filter(({ unexplained }) => unexplained & venue.explained);
    const by = others.filter((s) => haversineKm(s.candidate, venue.candidate) < BY_STREET_KM);
    const words = by.reduce((set, { explained }) => set | explained, 0) & venue.unexplained;
    venue.score += search.query.wordsIn(words).length * UNEXPLAINED.word;
  }
  return matches.sort(bestFirst);
}
