// Turns text as people type or paste it into text that can be stored and compared.

const CONTROLS = /[^\P{Cc}\t\n]/gu;
// Zero-width spaces, and direction overrides that would reorder the text around them.
const INVISIBLES = /[\u200B\uFEFF\u202A-\u202E\u2066-\u2069]/g;
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;
const DIGIT = /\p{Nd}/u;

/** Keeps line breaks. */
export const cleanText = (text: string) =>
  text
    .replace(/\r\n?/g, '\n')
    .replace(LONE_SURROGATES, '\uFFFD')
    .replace(CONTROLS, '')
    .replace(INVISIBLES, '')
    .normalize('NFC')
    .trim();

export const cleanLine = (text: string) => cleanText(text).replace(/\s+/g, ' ');

/** Counts as PostgreSQL does, so an emoji is not two characters. */
export const characterCount = (text: string) => [...text].length;

/** Unicode lays out each script's digits as an unbroken run from zero to nine. */
function digitValue(digit: string) {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return String((codePoint - runStart) % 10);
}

export const toAsciiDigits = (text: string) =>
  text.normalize('NFKC').replace(/\p{Nd}/gu, digitValue);

export const digitsOnly = (text: string) => toAsciiDigits(text).replace(/\D/g, '');

/** Latin letters that carry no separable accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};

/** Lower-case words without accents or punctuation, separated by single spaces. */
export const foldForSearch = (text: string) =>
  toAsciiDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036F\u0591-\u05C7\u064B-\u065F]/g, '')
    .normalize('NFC')
    .replace(/[ßæœøłđðþħıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .trim();

// Hebrew, Arabic and their neighbours, with their presentation forms.
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** For a name or title that opens a sentence: a right-to-left one would turn all of it round. */
export const isolated = (text: string) =>
  RIGHT_TO_LEFT.test(text) ? `\u200E\u2068${text}\u2069` : text;

/** On one line and at most `max` characters, cut between words where there are any. */
export function beginningOf(text: string, max: number) {
  const characters = [...cleanLine(text)];
  if (characters.length <= max) return characters.join('');
  const lastSpace = characters.lastIndexOf(' ', max - 1);
  return `${characters.slice(0, lastSpace > max / 2 ? lastSpace : max - 1).join('')}…`;
}

/** "a", "a or b", "a, b or c". */
export function listInWords(items: readonly string[], conjunction: 'and' | 'or') {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

/** "1 review", "2 reviews". */
export const countOf = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;
