// Seeded chance: the same seed makes the same choices.
import fc from 'fast-check';
import { SEED } from './effort';

export const samples = <Value>(values: fc.Arbitrary<Value>, seed: number) =>
  fc.sample(fc.infiniteStream(values, { noHistory: true }), {
    seed,
    numRuns: 1,
    unbiased: true,
  })[0]!;

/** Rolls whole numbers below `sides`. */
export function dice(seed: number) {
  const rolls = samples(fc.nat(), seed);
  return (sides: number): number => rolls.next().value % sides;
}

/** Each `topic` draws values of its own, so that alike fields together try many. */
export const check = <Values>(property: fc.IAsyncProperty<Values>, numRuns: number, topic = '') =>
  fc.assert(property, { seed: SEED + fc.hash(topic), numRuns, unbiased: true, endOnFailure: true });
