// Nobody knows which typed words are the name, so runs of them are tried, the most telling first.
import type { Point } from '@nearby/core';
import type { TypedWord } from '../query';
import { hasDigit, isJoiningWord, mayBeMistyped, saysSomething } from '../words';
import { cellsAround } from './shapes';
import { anyOf, cellMark, FAMOUS, houseMark, isLong, onStreet, startOf, typoKeys } from './terms';

/** A place must have one term of each list. */
type Probe = string[][];

const MOST = { words: 6, inARun: 3, numbers: 3 };
const RINGS = [
  { km: 0.5, precision: 6 },
  { km: 2, precision: 5 },
  { km: 15, precision: 4 },
];

const starts = ({ text, synonyms }: TypedWord) => [text, ...synonyms].map(startOf);
const nameThenStreet = (word: TypedWord, at: number) =>
  at > 0 ? [...starts(word), onStreet(word.text)] : starts(word);

const withoutJoining = (typed: TypedWord[]) =>
  typed.filter((word) => typed.length < 3 || !isJoiningWord(word));

/** The first few words, however short: "cafe m". */
export const openingProbe = (typed: TypedWord[]): Probe =>
  withoutJoining(typed).slice(0, MOST.inARun).map(nameThenStreet);

export function probesFor(typed: TypedWord[]): Probe[] {
  const all = withoutJoining(typed);
  const long = all.filter(({ text }) => isLong(text) && !/^\d+\D?$/.test(text));
  const words = long.slice(0, MOST.words);
  const telling = words.filter((word) => saysSomething([word]));
  const houses = typed.filter(hasDigit).flatMap(({ text, part, at }) => {
    const beside = long.filter((word) => word.part === part && word.at !== at);
    const named = (beside.length > 0 ? beside : long).filter((word) => saysSomething([word]));
    const streets = [named.findLast((w) => w.at < at), named.find((w) => w.at > at)];
    const terms = (named.length > 0 ? streets : [beside[0]]).flatMap((w) => (w ? starts(w) : []));
    return terms.length > 0 ? [[terms.map((start) => start + houseMark(text))]] : [];
  });
  const runs = [
    words.slice(0, MOST.inARun),
    ...words.slice(1).map((_, at) => words.slice(at, at + 2)),
    ...telling.map((word) => [word]),
  ];
  const loose = telling.filter(mayBeMistyped).map((w) => [...starts(w), ...typoKeys(w.text)]);
  const probes = [
    ...houses.slice(0, MOST.numbers),
    ...runs.map((run) => run.map(nameThenStreet)),
    loose.slice(0, 2),
    loose.slice(0, 1),
  ].filter(({ length }) => length > 0);
  return [...new Map(probes.map((probe) => [probe.join(' '), probe])).values()];
}

export const textQuery = (probe: Probe, areas = ['']) =>
  probe.map((terms) => anyOf(areas.flatMap((area) => terms.map((t) => t + area)))).join('&');

/** The same probe among famous places, and in ever wider surroundings. */
export const narrowed = (probe: Probe, centres: Point[]) => [
  textQuery(probe, [FAMOUS]),
  ...RINGS.flatMap(({ km, precision }) =>
    centres.map((centre) => textQuery(probe, cellsAround(centre, km, precision).map(cellMark))),
  ),
];
