// Finds the web addresses in a person's text.

export interface TextPart {
  text: string;
  /** Always http or https. */
  url?: string;
}

// Brackets belong to an address only in pairs, and the punctuation after it belongs to the sentence.
const ADDRESS =
  /(\b(?:https?:\/\/|www\.)(?:[^\s<>"()“”。，、]|\([^\s()]*\))*(?:[\p{L}\p{N}/=#_-]|\([^\s()]*\)))/iu;

export const splitAtLinks = (whole: string): TextPart[] =>
  whole.split(ADDRESS).map((text, index) =>
    index % 2 === 0
      ? { text }
      : // Keyboards capitalise a first letter, and Android opens no "Https:".
        { text, url: text.replace(/^(?=www)/i, 'https://').replace(/^\w+/, toLowerCase) },
  );

const toLowerCase = (text: string) => text.toLowerCase();
