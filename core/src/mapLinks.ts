// Finds the point in a pasted Google, Apple, OpenStreetMap or geo: link. It is never fetched.
import { readCoordinates, type PointReading } from './coordinates';
import type { Point } from './distance';

export type PastedPoint = { point: Point; viewOnly?: boolean } | { problem: string };

const LINK =
  /(?:https?:\/\/|geo:|\b(?:www\.|maps\.|goo\.gl\/|osm\.org\/|(?:google|openstreetmap)\.[a-z.]{2,6}\/))\S+/i;
const SHORT_LINK = /goo\.gl\/|\bg\.co\/|share\.google\/|maps\.apple(?:\.com)?\/p\/|\.org\/go\//i;
const LONGEST = 4000;

const DEGREES = String.raw`-?\d+(?:\.\d+)?`;
const LAT = `(?<lat>${DEGREES})`;
const LON = `(?<lon>${DEGREES})`;
const parameter = (name: string) => `[?&]${name}=(?:loc:)?(?<pair>[^&#(@]+)`;
const patterns = (sources: string[]) => sources.map((source) => new RegExp(source, 'i'));

/** Where a link names its marked point, the surest first. */
const PINS = patterns([
  // Google lists places that were looked at earlier before the chosen one.
  `^.*!3d${LAT}!4d${LON}`,
  `^(?=.*[?&]mlat=${LAT})(?=.*[?&]mlon=${LON})`,
  ...['coordinate', 'destination', 'daddr', 'query', 'q'].map(parameter),
  `apple.*${parameter('ll')}`,
  '/maps/(?:place|search)/(?<pair>[^/?]+)',
  '/maps/dir/(?:[^/@]*/)+(?<pair>[^/@?=]+)(?:/@|/data=|/?$|/?\\?)',
  `/maps/dir/.*!1d${LON}!2d${LAT}`,
  // "geo:0,0" stands for no point.
  `^geo:(?!0(?:\\.0+)?,0(?:\\.0+)?(?:[?;]|$))${LAT},${LON}`,
]);

/** Where it names the middle of the map, which can be streets away from the place. */
const VIEWS = patterns([
  `@${LAT},${LON}`,
  `map=[\\d.]+/${LAT}/${LON}`,
  `^(?=.*[?&]lat=${LAT})(?=.*[?&]lon=${LON})`,
  ...['ll', 'center', 'sll'].map(parameter),
]);

// Run by run, so that one stray % does not spoil the rest.
const decode = (link: string) =>
  link.replace(/\+/g, ' ').replace(/(?:%[0-7][0-9a-f]|%C2%B0)+/gi, decodeURIComponent);

function firstReading(link: string, places: RegExp[]): PointReading | null {
  for (const place of places) {
    const { pair, lat, lon } = place.exec(link)?.groups ?? {};
    const reading = readCoordinates(pair ?? `${lat}, ${lon}`);
    if (reading) return reading;
  }
  return null;
}

function readMapLink(link: string): PastedPoint {
  const pin = firstReading(link, PINS);
  if (pin) return pin;
  const view = firstReading(link, VIEWS);
  if (view) return 'point' in view ? { ...view, viewOnly: true } : view;

  const why = SHORT_LINK.test(link)
    ? 'A short link holds no coordinates, and Nearby does not open links.'
    : 'That link holds no coordinates.';
  return { problem: `${why} In your maps app, hold the spot and copy its coordinates.` };
}

/** Coordinates, or a link with any text around it. Null for words that should be searched. */
export function readPastedPoint(text: string): PastedPoint | null {
  const link = LINK.exec(text.slice(0, LONGEST))?.[0];
  return link ? readMapLink(decode(link)) : readCoordinates(text);
}
