// Which OpenStreetMap elements are places where people could meet, and what they are called.
import { foldForSearch, streetLine } from '@nearby/core';
import type { NewPlace } from '../imported/addPlaces';
import type { Tags } from './pbfFile';

type Described = Omit<NewPlace, 'id' | 'at'>;

const listOf = (values: string) => values.split(/\s+/);

const STREETS = listOf(`trunk primary secondary tertiary unclassified residential living_street
  pedestrian service road footway cycleway path steps track`);

const VENUE_KEYS = listOf('amenity tourism leisure historic shop sport club craft office building');

/** Keys of which only some values are somewhere to go. */
const VENUE_VALUES = Object.entries({
  natural: listOf('beach peak wood water spring cave_entrance cape bay'),
  landuse: listOf('recreation_ground village_green forest cemetery'),
  man_made: listOf('pier lighthouse tower bridge observatory'),
  place: listOf('square neighbourhood quarter islet'),
  railway: listOf('station halt'),
  public_transport: listOf('station'),
  aeroway: listOf('aerodrome terminal'),
  highway: listOf('trailhead'),
});

/** Usually named after a sight or street nearby, which should come first. */
const MINOR_VALUES = Object.entries({
  highway: listOf('bus_stop'),
  railway: listOf('tram_stop subway_entrance'),
  amenity: listOf('parking parking_entrance bicycle_rental charging_station atm taxi toilets'),
  tourism: listOf('information'),
});

const KIND_KEYS = [...VENUE_KEYS, 'cuisine', 'natural', 'railway'];

/** Even without a name. */
const WORTH_FINDING = listOf(`playground pitch park dog_park fitness_station sports_centre
  picnic_site viewpoint bbq marketplace cafe library`);

const OTHER_NAME_KEY = /^(name:[a-z]{2,3}(-\w+)?|(alt|short|official|loc|int)_name(:[a-z]{2,3})?)$/;
const FAME = { minor: -0.8, inWikipedia: 0.6, sight: 0.3, eachOtherName: 0.05, otherNames: 0.6 };

const hasOneOf = (tags: Tags, values: [string, string[]][]) =>
  values.some(([key, list]) => list.includes(tags[key] ?? ''));

function named(tags: Tags, isNode: boolean): Omit<Described, 'street'> | undefined {
  const { name } = tags;
  if (!name || !foldForSearch(name)) return undefined;
  const isStreet = !isNode && STREETS.includes(tags.highway ?? '') && tags.area !== 'yes';
  const isMinor = hasOneOf(tags, MINOR_VALUES);
  const isSquare = tags.highway === 'pedestrian';
  const isVenue = VENUE_KEYS.some((key) => key in tags) || hasOneOf(tags, VENUE_VALUES);
  if (!isStreet && !isMinor && !isSquare && !isVenue) return undefined;
  const otherNames = Object.entries(tags).flatMap(([key, value]) =>
    OTHER_NAME_KEY.test(key) ? value.split(';') : [],
  );
  const fame =
    (tags.wikidata || tags.wikipedia ? FAME.inWikipedia : 0) +
    (tags.tourism || tags.historic || tags.leisure ? FAME.sight : 0) +
    Math.min(FAME.otherNames, otherNames.length * FAME.eachOtherName);
  const kind = isStreet ? 'street' : 'venue';
  return { kind, name, otherNames, fame: isMinor ? FAME.minor : fame };
}

function unnamed(tags: Tags): Described | undefined {
  const kind = VENUE_KEYS.map((key) => tags[key]).find((value) =>
    WORTH_FINDING.includes(value ?? ''),
  );
  if (!kind || tags.access === 'private' || tags.access === 'no') return undefined;
  const sport = kind === 'pitch' ? (tags.sport?.split(';')[0] ?? 'sports') : '';
  const ground = /tennis|basketball|volleyball|padel/.test(sport) ? 'court' : kind;
  const words = `${sport.replace('soccer', 'football')} ${ground}`.replaceAll('_', ' ').trim();
  return { kind: 'venue', name: words.charAt(0).toUpperCase() + words.slice(1), isUnnamed: true };
}

/** A venue with a house number is two places: people search for either. */
export function placesIn(tags: Tags | undefined, isNode = false): Described[] {
  if (!tags) return [];
  const street = tags['addr:street'] ?? tags['addr:place'];
  const houseNumber = tags['addr:housenumber'];
  const line = street && houseNumber ? streetLine(street, houseNumber) : street;
  const post = { postcode: tags['addr:postcode'], postTown: tags['addr:city'] };
  const place = named(tags, isNode) ?? unnamed(tags);
  const kinds = KIND_KEYS.flatMap((key) => tags[key]?.replace(/^(yes$|place_of_)/, '') ?? []);
  const venue = place?.kind === 'venue' && { street: line, kinds, ...post };
  const places: Described[] = place ? [{ ...place, ...venue }] : [];
  if (line && houseNumber && /\d/.test(houseNumber)) {
    // Both orders are its name, and "12 b" is "12b".
    const otherNames = [`${street} ${houseNumber}`, `${houseNumber} ${street}`].flatMap((name) => [
      name,
      name.replace(/(\d) (?=\p{L}\b)/u, '$1'),
      name.replace(/(\d)(?=\p{L})/u, '$1 '),
    ]);
    places.push({ kind: 'address', name: line, houseNumber, otherNames, ...post });
  }
  return places;
}
