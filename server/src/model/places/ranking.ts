// One scale for towns, venues and streets: a point is worth ten times the population.
import { FIT } from './words';

const PENALTY = {
  unfinishedLastWord: 1,
  unfinishedEarlierWord: 1.3,
  typo: 2.5,
  firstWordLeftOut: 1.2,
  anyWordLeftOut: 0.6,
  eachWordLeftOut: 0.1,
  otherOrder: 0.05,
};
const MOST_NAME_WORDS = 30;

export const NEARNESS = { weight: 1.1, withinKm: 5 };

export const distancePenalty = (km: number) =>
  NEARNESS.weight * Math.log10(1 + km / NEARNESS.withinKm);

/** The least that a name can cost when one of its words fits like this. */
export const leastPenalty = (fit: number) => (fit === FIT.whole ? 0 : PENALTY.unfinishedLastWord);

/** Every word of the name was typed, and nothing else. */
export const isWholeName = (penalty: number) => penalty < PENALTY.anyWordLeftOut;

/**
 * How far a name is from what was typed, in any order: 0 for the very name, Infinity for no match.
 * Each typed word takes one word of the name, and at most one of them may be mistyped.
 */
export function namePenalty(
  typedCount: number,
  nameCount: number,
  fitOf: (typedAt: number, nameAt: number) => number,
): number {
  if (typedCount > nameCount) return Infinity;
  let penalty = 0;
  let taken = 0;
  let previous = -1;
  let typos = 0;
  for (let typedAt = 0; typedAt < typedCount; typedAt++) {
    let best: number = FIT.none;
    let bestAt = 0;
    for (let nameAt = 0; nameAt < Math.min(nameCount, MOST_NAME_WORDS); nameAt++) {
      const fit = taken & (1 << nameAt) ? FIT.none : fitOf(typedAt, nameAt);
      if (fit <= best) continue;
      best = fit;
      bestAt = nameAt;
    }
    if (best <= FIT.mistyped) typos += 1;
    if (best === FIT.none || typos > 1) return Infinity;
    if (best === FIT.start || best === FIT.mistypedStart) {
      const isLast = typedAt === typedCount - 1;
      penalty += isLast ? PENALTY.unfinishedLastWord : PENALTY.unfinishedEarlierWord;
    }
    if (bestAt < previous) penalty += PENALTY.otherOrder;
    previous = bestAt;
    taken |= 1 << bestAt;
  }
  const leftOut = nameCount - typedCount;
  if (leftOut > 0) penalty += PENALTY.anyWordLeftOut + leftOut * PENALTY.eachWordLeftOut;
  if (!(taken & 1)) penalty += PENALTY.firstWordLeftOut;
  return penalty + typos * PENALTY.typo;
}

/** The highest-scoring few of many offers, keeping only the best offer for each id. */
export class Leaders<Entry extends { id: number; score: number }> {
  readonly entries: Entry[] = [];
  /** An offer has to beat this. */
  threshold = -Infinity;

  constructor(private readonly size: number) {}

  offer(entry: Entry): void {
    if (entry.score <= this.threshold) return;
    const earlier = this.entries.find(({ id }) => id === entry.id);
    if (earlier && earlier.score >= entry.score) return;
    if (earlier) this.entries.splice(this.entries.indexOf(earlier), 1);
    this.entries.splice(
      this.entries.findLastIndex(({ score }) => score >= entry.score) + 1,
      0,
      entry,
    );
    if (this.entries.length > this.size) this.entries.pop();
    this.threshold = this.entries[this.size - 1]?.score ?? -Infinity;
  }
}
