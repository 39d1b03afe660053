// Splits "Rua Augusta 100, 1100-053 Lisboa" into the town at one end and the rest.
import { haversineKm, type Point } from '@nearby/core';
import { at } from '../packed';
import { hasDigit, isStreetWord, type QueryWord, queryWords, saysSomething } from '../words';
import { findTowns, type TownMatch } from './findTowns';
import { NOTABLE_POPULATION, pointOf, type TownIndex } from './townIndex';

export interface Split {
  /** The town and its namesakes, likeliest first. */
  towns: TownMatch[];
  /** As it was typed. */
  rest: string;
}

const NAMESAKES = 5;
const NEAR_KM = 100;
const MOST_TOWN_WORDS = 8;
const BONUS = { eachWord: 1.5, atTheEnd: 1.5, atAComma: 2 };

/** "Oxford Street" is not a street in Oxford, but "Oxford 12" is something there. */
const isOnlyAStreetName = (rest: QueryWord[]) => !saysSomething(rest) && rest.some(isStreetWord);

const tidied = (text: string) => text.replace(/^[\s,;-]+|[\s,;-]+$/g, '');

function* cutsOf(text: string) {
  for (const { index, 0: gap } of text.matchAll(/[\s,;、，]+/g)) {
    const [head, tail] = [text.slice(0, index), text.slice(index + gap.length)];
    const atAComma = gap.trim() !== '';
    const bonus = atAComma ? BONUS.atAComma : 0;
    yield { town: tail, rest: head, atAComma, bonus: bonus + BONUS.atTheEnd };
    yield { town: head, rest: tail, atAComma, bonus };
  }
}

export function townInQuery(
  index: TownIndex,
  text: string,
  options: { near?: Point; allowTypo?: boolean },
): Split | undefined {
  const isNear = (town: number) =>
    options.near && haversineKm(options.near, pointOf(index, town)) < NEAR_KM;
  let best: Split | undefined;
  let bestScore = -Infinity;
  for (const cut of cutsOf(text)) {
    const typed = queryWords(cut.town);
    // Numbers beside a town are its postcode.
    const words = typed.filter((word) => !hasDigit(word));
    const rest = queryWords(cut.rest);
    if (words.length > MOST_TOWN_WORDS || !saysSomething(words)) continue;
    if (rest.length === 0 || (!cut.atAComma && isOnlyAStreetName(rest))) continue;
    // Nearly any word is some village's name, so "Eiffel Tower" must not end in one.
    const isAddress = cut.atAComma || rest.some((word) => isStreetWord(word) || hasDigit(word));
    if (options.allowTypo && !isAddress) continue;
    const towns = findTowns(index, words, {
      ...options,
      count: NAMESAKES,
      wholeNames: true,
    }).filter(
      ({ id }) => isAddress || at(index.population, id) >= NOTABLE_POPULATION || isNear(id),
    );
    const postcodes = typed.filter((word) => isPostcode(word)).length;
    const houseNumbers = typed.length - words.length - postcodes;
    const wordBonus = words.length * BONUS.eachWord + (postcodes - houseNumbers) * 0.1;
    const score = (towns[0]?.score ?? -Infinity) + cut.bonus + wordBonus;
    if (score > bestScore) [best, bestScore] = [{ towns, rest: tidied(cut.rest) }, score];
  }
  return best;
}

/** Four digits or more, or the first half of a British one. */
const isPostcode = ({ text }: QueryWord) => /^(\d{4,}|[a-z]{1,2}\d\w*)$/.test(text);
