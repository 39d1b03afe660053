// Reads what people paste from a maps app or a chat: links, coordinates, plus codes and words.
import { joinAddress } from './address';
import { COORDINATES_IN_TEXT, readCoordinates, type PointReading } from './coordinates';
import type { Point } from './distance';
import { readMapLink } from './mapLinks';
import { PLUS_CODE, pointOfPlusCode, SHORT_PLUS_CODE } from './plusCodes';
import { typedWords } from './placeWords';
import { cleanText } from './text';

export interface PastedPin {
  point: Point;
  viewOnly?: boolean;
  name?: string;
  /** The name and the address together, when there is more than a name. */
  words?: string;
}

export type PastedPoint =
  | PastedPin
  | { search: string }
  /** `town` completes the code. */
  | { shortCode: string; town: string; words: string }
  | { problem: string };

const LINKS =
  /(?:https?:\/\/|\bgeo:|\b(?:www\.|maps\.|goo\.gl\/|osm\.org\/|(?:google|openstreetmap|yandex|waze|bing)\.[a-z.]{2,6}\/))(?:\([^()\n]*\)|[^\s<>()])+(?<![.,;!?])/gi;
const SHORT_LINK =
  /goo\.gl\/|\bg\.co\/|share\.google\/|maps\.apple(?:\.com)?\/p\/|\.org\/go\/|\/maps\/-\/|\/ul\/h/i;
const WRAPPED = /^["“<]([^]*)["”>]$/;
const LONGEST = 4000;

/** What people and apps write before a place, and is no part of its name. */
const LEAD_IN =
  /^(?:(?:(?:let['’]?s |we )?meet(?: me| us)?|see you)(?: here| at|(?= ?:))|(?:i['’]?m|i am) here|it['’]?s at|check out|(?:my|current|marked) location|dropped pin)\b/i;
/** The same, but only on their own or before a colon: "Here East" is a name. */
const LABEL = /^(?:here(?: it is)?|location|pin|map|link|or(?: else)?|and) ?(?:[:,!]|$)/i;

const tidied = (text: string) =>
  joinAddress(text.trim().replace(LEAD_IN, '').replace(LABEL, '')).replace(
    /^[\s:.,!?)>–—-]+|[\s:,(<–—-]+$/g,
    '',
  );

function withWords(reading: PointReading, words = ''): PastedPoint {
  if (!words || 'problem' in reading) return reading;
  const name = typedWords(words).placeName;
  return { ...reading, name, ...(words !== name && { words }) };
}

/** The text on either side of the first match. */
function around(pattern: RegExp, text: string) {
  const match = pattern.exec(text);
  if (!match) return null;
  const [before, after] = [text.slice(0, match.index), text.slice(match.index + match[0].length)];
  return { found: match[0], before: tidied(before), after: tidied(after) };
}

function readWords(text: string): PastedPoint | null {
  const alone = readCoordinates(text);
  if (alone) return alone;
  const marked = around(PLUS_CODE, text) ?? around(COORDINATES_IN_TEXT, text);
  const point = marked && pointOfPlusCode(marked.found);
  const reading = point ? { point } : marked && readCoordinates(marked.found);
  if (reading) return withWords(reading, joinAddress(marked?.before, marked?.after));

  const short = around(SHORT_PLUS_CODE, text);
  if (!short) return null;
  const { found, before, after } = short;
  return { shortCode: found.toUpperCase(), town: after || before, words: after && before };
}

function wordsBeside(read: PastedPoint) {
  if ('point' in read) return read.words ?? read.name;
  return 'shortCode' in read ? read.words : '';
}

function withoutPoint(text: string): PastedPoint {
  const why = SHORT_LINK.test(text)
    ? 'A short link holds no coordinates, and Nearby does not open links.'
    : 'That link holds no coordinates that Nearby can be sure of.';
  return { problem: `${why} In your maps app, hold the spot and copy its coordinates.` };
}

/** Null for plain words, which are searched as they are. */
export function readPastedPoint(pasted: string): PastedPoint | null {
  const text = cleanText(pasted.slice(0, LONGEST))
    .replace(WRAPPED, '$1')
    .replace(/[^\S\n]/g, ' ');
  const links = text.match(LINKS) ?? [];
  if (links.length === 0) return readWords(text);

  const read = links.map(readMapLink);
  const between = text.split(LINKS).filter(tidied);
  const inLinks = read.find(({ words }) => words)?.words;
  const words = joinAddress(...between.map(tidied), inLinks);
  const inWords = readWords(between.join('\n')) ?? readWords(words);
  const spoken = inWords ? wordsBeside(inWords) : words;

  const code = pointOfPlusCode(PLUS_CODE.exec(links.join(' ').replace(/%2B/gi, '+'))?.[0] ?? '');
  const pin = read.find(({ pin }) => pin)?.pin ?? (code && { point: code });
  if (pin) return withWords(pin, spoken);
  if (inWords) return inWords;
  const view = read.find(({ view }) => view)?.view;
  if (view) return { ...withWords(view, words), ...('point' in view && { viewOnly: true }) };
  return words ? { search: words } : withoutPoint(text);
}
