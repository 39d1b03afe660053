// Word search: an activity becomes one text, and each typed word a phrase that the text must contain.
import { LIMITS } from './limits';
import { foldForSearch } from './text';
import { CATEGORY_LABELS, type Category } from './vocabulary';

export interface Worded {
  title: string;
  description: string;
  category: Category;
  placeName: string;
}

// Thai, Lao, Tibetan, Burmese, Khmer, kana and Han.
const WITHOUT_SPACES =
  /([\u0E00-\u109F\u1780-\u17FF\u3005-\u30FF\u3400-\u9FFF\uF900-\uFAFF\u{20000}-\u{3FFFF}]+)/u;
const APOSTROPHES = /['’‘`´ʻʼ]/g;
const HYPHENS = /[-\u00AD\u2010\u2011]/g;
const EMOJI = /\p{So}/gu;

/** "東京都" is "東京 京都 都": a word begins at every letter, so a phrase of them matches anywhere. */
const inPairs = (run: string) =>
  [...run].map((letter, at, letters) => letter + (letters[at + 1] ?? '')).join(' ');

/** No more can be typed, and an index has no room for a word of any length. */
const shortened = (word: string) => [...word].slice(0, LIMITS.searchWords.max).join('');

const wordsIn = (text: string) =>
  foldForSearch(text)
    .split(WITHOUT_SPACES)
    .flatMap((part, index) => (index % 2 === 1 ? inPairs(part) : part.split(' ').map(shortened)))
    .filter(Boolean);

const emojiIn = (text: string) => text.match(EMOJI) ?? [];

/** The space in front of each is what ties it to the start of a word. */
const asPhrases = (words: string[]) => [...new Set(words)].map((word) => ` ${word}`);

/** "Women’s e-bike ride" is also found by "womens" and "ebike". */
export function searchText({ title, description, category, placeName }: Worded) {
  const text = [title, description, CATEGORY_LABELS[category], placeName].join(' ');
  const closedUp = text.replace(APOSTROPHES, '');
  const spellings = [...new Set([text, closedUp, closedUp.replace(HYPHENS, '')])];
  return asPhrases([...spellings.flatMap(wordsIn), ...emojiIn(text)]).join('');
}

/** Keyboards offer an emoji after a word, so emoji count only where there is no word. */
export function searchPhrases(typed = '') {
  const words = wordsIn(typed.replace(APOSTROPHES, ''));
  return asPhrases(words.length > 0 ? words : emojiIn(typed));
}

export function matchesWords(activity: Worded, typed?: string) {
  const phrases = searchPhrases(typed);
  const text = phrases.length > 0 ? searchText(activity) : '';
  return phrases.every((phrase) => text.includes(phrase));
}
