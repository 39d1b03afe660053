// One scale for towns, venues and streets: a point is worth ten times the population.
import type { Query } from './query';

/** By how a typed word fits, from `FIT.none` to `FIT.whole`. */
export const FIT_COST = [Infinity, 3.6, 2.5, 1, 0];

export const NAME_COST = {
  firstWordLeftOut: 1.2,
  anyWordLeftOut: 0.6,
  eachWordLeftOut: 0.1,
  otherOrder: 0.05,
  acrossAComma: 0.5,
  eachWordInBetween: 1,
};

/** The same for every place of a kind, so that the nearest is first. */
export const KIND_STANDING = 4.6;

export const NEARNESS = { weight: 1.1, withinKm: 5 };

export const distancePenalty = (km: number) =>
  NEARNESS.weight * Math.log10(1 + km / NEARNESS.withinKm);

/** Large cities have hundreds of other names, so a few letters would begin one of them all. */
export function otherTownNameCost({ words }: Query, isWhole: boolean) {
  const bytes = words.reduce((sum, { text }) => sum + Buffer.byteLength(text), 0);
  if (bytes <= 3) return isWhole ? 1.6 : Infinity;
  return isWhole ? 1 : bytes === 4 ? 2.2 : 1.3;
}

/** The highest-scoring few of many offers, keeping only the best offer for each id. */
export class Leaders<Entry extends { id: number; score: number }> {
  readonly entries: Entry[] = [];
  /** An offer has to beat this. */
  threshold = -Infinity;

  constructor(private readonly size: number) {}

  ids = () => this.entries.map(({ id }) => id);

  offer(entry: Entry): void {
    if (entry.score <= this.threshold) return;
    const earlier = this.entries.find(({ id }) => id === entry.id);
    if (earlier && earlier.score >= entry.score) return;
    if (earlier) this.entries.splice(this.entries.indexOf(earlier), 1);
    const lastBetter = this.entries.findLastIndex(({ score }) => score >= entry.score);
    this.entries.splice(lastBetter + 1, 0, entry);
    if (this.entries.length > this.size) this.entries.pop();
    this.threshold = this.entries[this.size - 1]?.score ?? -Infinity;
  }
}
