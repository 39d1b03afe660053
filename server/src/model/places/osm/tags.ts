// Which OpenStreetMap elements are places where people could meet, and what they are called.
import { foldForSearch } from '@nearby/core';
import type { NewPlace } from '../imported/addPlaces';
import type { Tags } from './pbfFile';

type Described = Omit<NewPlace, 'id' | 'at'>;

const setOf = (values: string) => new Set(values.split(/\s+/));

const STREETS = setOf(`trunk primary secondary tertiary unclassified residential living_street
  pedestrian service road footway cycleway path steps track`);

const VENUE_KEYS = [
  ...setOf('amenity tourism leisure historic shop sport club craft office building'),
];

/** Keys of which only some values are somewhere to go. */
const VENUE_VALUES = Object.entries({
  natural: setOf('beach peak wood water spring cave_entrance cape bay'),
  landuse: setOf('recreation_ground village_green forest cemetery'),
  man_made: setOf('pier lighthouse tower bridge observatory'),
  place: setOf('square neighbourhood quarter islet'),
  railway: setOf('station halt'),
  public_transport: setOf('station'),
  aeroway: setOf('aerodrome terminal'),
  highway: setOf('trailhead'),
});

/** Usually named after a sight or street nearby, which should come first. */
const MINOR_VALUES = Object.entries({
  highway: setOf('bus_stop'),
  railway: setOf('tram_stop subway_entrance'),
  amenity: setOf('parking parking_entrance bicycle_rental charging_station atm taxi toilets'),
  tourism: setOf('information'),
});

const OTHER_NAME_KEY = /^(name:[a-z]{2,3}(-\w+)?|(alt|short|official|loc|int)_name(:[a-z]{2,3})?)$/;
const FAME = { minor: -0.8, inWikipedia: 0.6, sight: 0.3, eachOtherName: 0.05, otherNames: 0.6 };

const hasOneOf = (tags: Tags, values: [string, Set<string>][]) =>
  values.some(([key, set]) => set.has(tags[key] ?? ''));

function named(tags: Tags, isNode: boolean): Omit<Described, 'street'> | undefined {
  const { name } = tags;
  if (!name || !foldForSearch(name)) return undefined;
  const isStreet = !isNode && STREETS.has(tags.highway ?? '') && tags.area !== 'yes';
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
  return {
    kind: isStreet ? 'street' : 'venue',
    name,
    otherNames,
    fame: isMinor ? FAME.minor : fame,
  };
}

const NUMBER_FIRST =
  /^(rue|avenue|boulevard|quai|place|all[ée]e|chemin|impasse|route) |\s(street|road|avenue|lane|drive|way|place|square|boulevard|court|terrace|close)( \w+)?$/i;

/** English and French put the number first; most other languages put it last. */
const streetLine = (street: string, number: string) =>
  NUMBER_FIRST.test(street) ? `${number} ${street}` : `${street} ${number}`;

/** A venue with a house number is two places: people search for either. */
export function placesIn(tags: Tags | undefined, isNode = false): Described[] {
  if (!tags) return [];
  const street = tags['addr:street'] ?? tags['addr:place'];
  const houseNumber = tags['addr:housenumber'];
  const line = street && houseNumber ? streetLine(street, houseNumber) : street;
  const place = named(tags, isNode);
  const places: Described[] = place ? [{ ...place, street: line }] : [];
  if (line && houseNumber && /\d/.test(houseNumber)) {
    // Both orders are its name, and "12 b" is "12b".
    const otherNames = [`${street} ${houseNumber}`, `${houseNumber} ${street}`].flatMap((name) => [
      name,
      name.replace(/(\d) (?=\p{L}\b)/u, '$1'),
      name.replace(/(\d)(?=\p{L})/u, '$1 '),
    ]);
    places.push({ kind: 'address', name: line, houseNumber, otherNames });
  }
  return places;
}
