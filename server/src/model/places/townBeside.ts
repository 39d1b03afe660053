// Nearly any word is some village's name. These tell when one, among other words, means the town.
import { type Query, setOf } from './query';
import type { NameReading } from './readName';
import { hasDigit, isJoiningWord, isStreetWord, saysSomething } from './words';

const SHORTEST_POSTCODE = 4;
const COST = { beforeTheRest: 1.5, withoutComma: 2 };

/** The "1100-053" of "…, 1100-053 Lisboa". Numbers that share their part with `name` are none. */
export function postcodesBeside(query: Query, explained: number, name: number): number {
  let postcodes = 0;
  for (const part of new Set(query.wordsIn(~explained).map((word) => word.part))) {
    const inPart = setOf(query.words.filter((word) => word.part === part));
    if (inPart & name || !(inPart & explained)) continue;
    const rest = query.wordsIn(inPart & ~explained);
    const isCode = rest.every((word, at) => hasDigit(word) || (at > 0 && word.text.length === 2));
    const { length } = rest.map(({ text }) => text).join('');
    if (isCode && length >= SHORTEST_POSTCODE && !rest.some(isStreetWord)) postcodes |= setOf(rest);
  }
  return postcodes;
}

/** `isKnown`: the town is large, or near the person. */
export function townBeside(query: Query, name: NameReading, explained: number, isKnown: boolean) {
  const own = query.wordsIn(name.taken);
  const [first, last] = [own[0], own.at(-1)];
  if (!name.isWhole || !first || last?.at !== first.at + own.length - 1) return undefined;
  // Its region and country follow it. The Portugal of "Avenida de Portugal, Lisboa" is neither.
  const end = query.wordsIn(~explained).find(({ at }) => at > last.at)?.at ?? Infinity;
  let town = setOf(query.words.slice(first.at, end));
  const open = new Set(query.wordsIn(~explained).map(({ part }) => part));
  town |= setOf(query.words.filter(({ part }) => !open.has(part)));

  const rest = query.wordsIn(~town);
  const neighbours = rest.filter((word) => word.part === first.part && !hasDigit(word));
  const isAddress = rest.some((w) => w.part !== first.part || isStreetWord(w) || hasDigit(w));
  if (!isAddress && (name.isMistyped || !isKnown)) return undefined;
  if (neighbours.length > 0) {
    // Not "Oxford Street", "Café de Paris" or "Café Aurora, Rua Nova".
    const before = query.words[first.at - 1];
    const belongsToThem = before && isJoiningWord(before) && before.text !== 'in';
    const isAtAnEnd = (first.at === 0 && isKnown) || end === Infinity;
    if (!saysSomething(neighbours) || belongsToThem || !isAtAnEnd) return undefined;
  }
  return {
    explained: town,
    isAfterComma: neighbours.length === 0 && first.part > 0,
    cost: (first.at ? 0 : COST.beforeTheRest) + (neighbours.length ? COST.withoutComma : 0),
  };
}
