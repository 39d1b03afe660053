// Which typed words make up a name, in any order, and how far they are from the name itself.
import type { Query, TypedWord } from './query';
import { FIT_COST, NAME_COST } from './ranking';
import type { Candidate } from './score';
import { FIT, hasDigit, isJoiningWord, saysSomething } from './words';

export type NameReading = ReturnType<typeof readName>;

export function readName(query: Query, name: string[], place: Candidate) {
  const { kind, kindWords, addressWords } = place;
  // Of a word that was typed twice, a town takes the last and a venue the first.
  const from = kind === 'town' ? query.words.length : 0;
  let [taken, cost, leftOut, typos] = [0, 0, 0, 0];
  let isFinished = true;
  const telling: string[] = [];
  let previous: TypedWord | undefined;
  for (const word of name) {
    const next = previous ? previous.at + 1 : from;
    let best: { typed: TypedWord; fit: number } | undefined;
    for (const match of query.fitsOf(word)) {
      const { typed, fit } = match;
      if (taken & typed.bit || (fit < FIT.whole && name.includes(typed.text))) continue;
      const isNearer =
        best?.fit === fit && Math.abs(typed.at - next) < Math.abs(best.typed.at - next);
      if (!best || fit > best.fit || isNearer) best = match;
    }
    if (!best) {
      leftOut += 1;
      if (kind === 'address' && hasDigit({ text: word })) cost = Infinity;
      if (word === name[0] && !kindWords.includes(word)) cost += NAME_COST.firstWordLeftOut;
      continue;
    }
    const { typed, fit } = best;
    cost += FIT_COST[fit] ?? 0;
    if (previous && typed.at < previous.at) cost += NAME_COST.otherOrder;
    if (previous && typed.part !== previous.part) cost += NAME_COST.acrossAComma;
    if (fit <= FIT.mistyped) typos += 1;
    if (fit === FIT.start || fit === FIT.mistypedStart) isFinished = false;
    const isMostOfIt = fit !== FIT.mistypedStart && typed.text.length * 2 > word.length;
    const isKind = [word, ...typed.synonyms, typed.text].some((w) => kindWords.includes(w));
    if (isMostOfIt && !isKind && saysSomething([typed])) telling.push(word);
    taken |= typed.bit;
    previous = typed;
  }
  if (leftOut > 0) cost += NAME_COST.anyWordLeftOut + leftOut * NAME_COST.eachWordLeftOut;
  // The 2 of "Städtle 13, 2. Stock" is no house number.
  for (const word of query.words) {
    const isInside = !(taken & word.bit) && taken & (word.bit - 1) && taken > word.bit;
    if (isInside && !isJoiningWord(word)) cost += NAME_COST.eachWordInBetween;
  }
  const isWhole = isFinished && leftOut === 0;
  return {
    taken,
    cost: typos > 1 || (name.length > 0 && !taken) ? Infinity : cost,
    isWhole,
    isMistyped: typos > 0,
    /** More was typed of it than "Rua", "Café", its town or a first letter. */
    isTelling: isWhole
      ? name.length > 1 || telling.length > 0
      : typos === 0 && telling.some((word) => !addressWords.includes(word)),
  };
}
