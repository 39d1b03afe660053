// Finds a person's number and names in free text, and leaves the words round them alone.

/** As long as the shortest title. */
const STRUCK = '•••';

const NUMBER_GAP = '[ ()./-]*';
/** The end of a number is the same however its country and area are written. */
const TELLING_DIGITS = 7;

/** A name this short, in lower case, is more often a word: "may", "will", "grace". */
const SHORT_NAME = 5;

/** Scripts in which a name touches the words next to it. */
const UNSPACED = ['Han', 'Hiragana', 'Katakana', 'Hangul', 'Thai', 'Lao', 'Khmer', 'Myanmar']
  .map((script) => `\\p{scx=${script}}`)
  .join('');
const WORD_PART = `(?![${UNSPACED}])[\\p{L}\\p{M}\\p{N}]`;
const NOT_MID_WORD = `(?!(?<=${WORD_PART})${WORD_PART})`;

function strikeNumber(text: string, phone: string) {
  const ending = [...phone.slice(-TELLING_DIGITS)].join(NUMBER_GAP);
  return text.replace(new RegExp(`[+(]*(?:\\d${NUMBER_GAP}){0,10}${ending}(?!\\d)`, 'g'), STRUCK);
}

function strikeName(text: string, name: string) {
  const literal = name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  const isPlainWord = (found: string) =>
    name.length <= SHORT_NAME && found !== name && found === name.toLowerCase();
  const pattern = new RegExp(NOT_MID_WORD + literal + NOT_MID_WORD, 'giu');
  return text.replace(pattern, (found) => (isPlainWord(found) ? found : STRUCK));
}

/** Answers a function that strikes them from a text, which it then cuts to `max` characters. */
export function striker(phone: string, names: readonly (string | null)[]) {
  // The longest first, or "Zoë" would leave half of "Zoë Quill".
  const known = names
    .filter((name) => name !== null)
    .sort((one, other) => other.length - one.length);
  return (text: string, { max } = { max: Infinity }) =>
    [...known.reduce(strikeName, strikeNumber(text, phone))].slice(0, max).join('');
}
