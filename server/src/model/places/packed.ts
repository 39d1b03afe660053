// Long lists held as a few flat arrays, which load from a file without being parsed.

export interface PackedTexts {
  text: string;
  starts: Uint32Array;
}

export interface PackedLists {
  items: Uint32Array;
  starts: Uint32Array;
}

/** For an index that is known to be in range. */
export const at = (numbers: ArrayLike<number>, index: number) => numbers[index] ?? 0;

export function startsOf(lengths: ArrayLike<number>): Uint32Array {
  const starts = new Uint32Array(lengths.length + 1);
  for (let index = 0; index < lengths.length; index++) {
    starts[index + 1] = at(starts, index) + at(lengths, index);
  }
  return starts;
}

export const packTexts = (texts: string[]): PackedTexts => ({
  text: texts.join(''),
  starts: startsOf(texts.map(({ length }) => length)),
});

export const textAt = ({ text, starts }: PackedTexts, index: number) =>
  text.slice(at(starts, index), at(starts, index + 1));

/** The first index from `from` up to `to` that passes, where all later ones pass too. */
export function firstPassing(from: number, to: number, passes: (index: number) => boolean) {
  let low = from;
  let high = to;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (passes(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
