// Finds the point and the words in a map link. It is never fetched.
import { joinAddress } from './address';
import { readCoordinates, type PointReading } from './coordinates';

const DEGREES = String.raw`-?\d+(?:\.\d+)?`;
const LAT = `(?<lat>${DEGREES})`;
const LON = `(?<lon>${DEGREES})`;
const pairIn = (name: string) => `[?&]${name}=(?:loc:)?(?<pair>[^&#(@]+)`;
const valueOf = (name: string) => `[?&]${name}=([^&#]+)`;
const host = (name: string) => String.raw`^(?:https?://)?(?:[\w-]+\.)*${name}(?:[/?#]|$)`;
const inAnyCountry = (name: string) => host(String.raw`${name}(?:\.[a-z]{2,3}){1,2}`);

const NAMED_AXES = `^(?=.*[?&#]lat(?:itude)?=${LAT})(?=.*[?&#](?:lon|lng|longitude)=${LON})`;

interface LinkKind {
  is: string;
  /** Where it names its marked point, the surest first. */
  pins: string[];
  /** Where it names the middle of the map, which can be streets away from the place. */
  views?: string[];
  /** The name, then the address. */
  words?: string[];
}

// Maps differ in which of two numbers comes first, so a pair is read only where its kind is known.
const KINDS: LinkKind[] = [
  {
    is: inAnyCountry('google'),
    pins: [
      // Places that were looked at earlier come before the chosen one.
      `^.*!3d${LAT}!4d${LON}`,
      ...['destination', 'daddr', 'query', 'q'].map(pairIn),
      '/maps/(?:place|search)/(?<pair>[^/?]+)',
      '/maps/dir/(?:[^/@]*/)+(?<pair>[^/@?=]+)(?:/@|/data=|/?$|/?\\?)',
      `/maps/dir/.*!1d${LON}!2d${LAT}`,
    ],
    views: [`@${LAT},${LON}`, ...['ll', 'center', 'sll'].map(pairIn)],
    words: [
      '/maps/place/(?!data=)([^/?@]+)',
      // With a view, it is a search such as "coffee", and names no place.
      '/maps/search/([^/?@]+)/?(?:\\?|$)',
      valueOf('(?:q|query|destination|daddr)'),
    ],
  },
  {
    is: host(String.raw`maps\.apple(?:\.com)?`),
    pins: ['coordinate', 'destination', 'daddr', 'q', 'll'].map(pairIn),
    views: ['center', 'sll'].map(pairIn),
    words: ['(?:q|name)', '(?:address|daddr|destination)'].map(valueOf),
  },
  {
    is: inAnyCountry('(?:openstreetmap|osm)'),
    pins: [`^(?=.*[?&]mlat=${LAT})(?=.*[?&]mlon=${LON})`, pairIn('query')],
    views: [`map=[\\d.]+/${LAT}/${LON}`, NAMED_AXES],
    words: [valueOf('query')],
  },
  {
    is: '^geo:',
    // "geo:0,0" stands for no point.
    pins: [pairIn('q'), `^geo:(?!0(?:\\.0+)?,0(?:\\.0+)?(?:[?;]|$))${LAT},${LON}`],
    words: [valueOf('q')],
  },
  {
    is: inAnyCountry('yandex'),
    pins: [`[?&](?:pt|\\w+\\[point\\])=${LON},${LAT}`],
    views: [`[?&]ll=${LON},${LAT}`],
    words: [valueOf('text')],
  },
  {
    is: inAnyCountry('waze'),
    pins: [`[?&]to=ll\\.${LAT},${LON}`, pairIn('ll')],
    words: [valueOf('q')],
  },
  {
    is: inAnyCountry('bing'),
    pins: [`[?&]sp=point\\.${LAT}_${LON}`],
    views: [`[?&]cp=${LAT}~${LON}`],
    words: [valueOf('(?:q|where1)')],
  },
];

const UNKNOWN_KIND: LinkKind = { is: '', pins: [], views: [NAMED_AXES] };

function decodeRun(run: string) {
  try {
    return decodeURIComponent(run);
  } catch {
    return run;
  }
}

// Run by run, so that one stray % does not spoil the rest.
const decode = (text: string) => text.replace(/\+/g, ' ').replace(/(%[0-9a-f]{2})+/gi, decodeRun);

const find = (source: string, text: string) => new RegExp(source, 'i').exec(text);

function firstReading(link: string, sources: string[]): PointReading | null {
  for (const source of sources) {
    const { pair, lat, lon } = find(source, link)?.groups ?? {};
    const reading = readCoordinates(pair ?? `${lat}, ${lon}`);
    if (reading) return reading;
  }
  return null;
}

/** A value such as "38.7,-9.1(The park)" has only its label for words, and an id has none. */
function wordsIn(value: string) {
  const [, pair = '', label = ''] = /^(?:loc:)?([^(]*)(?:\((.*?)\)?$)?/.exec(value) ?? [];
  return readCoordinates(pair) || value.startsWith('place_id:') ? label : value.split('@')[0];
}

export function readMapLink(link: string) {
  const { pins, views = [], words = [] } = KINDS.find(({ is }) => find(is, link)) ?? UNKNOWN_KIND;
  // Words are cut out before they are decoded, since a name may hold an "&".
  const values = words.map((source) => wordsIn(decode(find(source, link)?.[1] ?? '')));
  return {
    pin: firstReading(decode(link), pins),
    view: firstReading(decode(link), views),
    words: joinAddress(...values),
  };
}
