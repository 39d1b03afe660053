// Puts a town, or the surroundings of a point, into words.
import { foldForSearch, type Place, type Point } from '@nearby/core';
import { LRUCache } from 'lru-cache';
import { at, textAt } from '../packed';
import { timezoneAt } from '../timezone';
import { cityOf, localityAt } from './locate';
import { pointOf, type TownIndex } from './townIndex';

/** "Paris, Texas, United States". A region that only repeats the city's name is left out. */
function addressOf(index: TownIndex, town: number, city: number): string {
  const area = index.areas[at(index.areaOf, town)];
  const cityName = textAt(index.names, city);
  const [region, folded] = [foldForSearch(area?.region ?? ''), foldForSearch(cityName)];
  const repeats = region === folded || region.endsWith(` of ${folded}`);
  const parts = [textAt(index.names, town), cityName, repeats ? null : area?.region, area?.country];
  return [...new Set(parts)].filter(Boolean).join(', ');
}

// A town has the same id in every copy of the index, and its zone and city are slow to find.
const places = new LRUCache<number, Place>({ max: 20_000 });
const cities = new LRUCache<number, number>({ max: 20_000 });

function knownCityOf(index: TownIndex, town: number): number {
  const city = cities.get(town) ?? cityOf(index, town);
  cities.set(town, city);
  return city;
}

export function townPlace(index: TownIndex, town: number): Place {
  const known = places.get(town);
  if (known) return known;
  const point = pointOf(index, town);
  const city = index.isQuarter[town] ? knownCityOf(index, town) : town;
  const place: Place = {
    placeName: textAt(index.names, town),
    address: addressOf(index, town, city),
    ...point,
    timezone: timezoneAt(point),
    kind: 'town',
    town: textAt(index.names, city),
  };
  places.set(town, place);
  return place;
}

/** Null far from every town. In a big city, `town` is the city and the address has the borough. */
export function surroundingsOf(index: TownIndex, point: Point, timezone: string) {
  const locality = localityAt(index, point, timezone);
  if (locality === undefined) return null;
  const city = knownCityOf(index, locality);
  return {
    /** Tells namesakes apart, and outlasts a rebuild of the index. */
    key: textAt(index.divisions, city) + textAt(index.names, city),
    town: textAt(index.names, city),
    address: addressOf(index, locality, city),
    townAddress: addressOf(index, city, city),
  };
}
