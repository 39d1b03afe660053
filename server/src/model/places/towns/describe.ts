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

/** A town has the same id in every copy of the index, and its zone and city are slow to find. */
function remembered<Value extends object | number>(find: (of: TownIndex, town: number) => Value) {
  const cache = new LRUCache<number, Value, TownIndex>({
    max: 20_000,
    memoMethod: (town, _stale, { context }) => find(context, town),
  });
  return (index: TownIndex, town: number) => cache.memo(town, { context: index });
}

const knownCityOf = remembered(cityOf);

export const townPlace = remembered((index, id): Place => {
  const [point, city] = [pointOf(index, id), index.isQuarter[id] ? knownCityOf(index, id) : id];
  const [placeName, town] = [textAt(index.names, id), textAt(index.names, city)];
  const address = addressOf(index, id, city);
  return { placeName, address, ...point, timezone: timezoneAt(point), kind: 'town', town };
});

/** Null far from every town. In a big city, the address has the borough too. */
export function surroundingsOf(index: TownIndex, point: Point, timezone = timezoneAt(point)) {
  const locality = localityAt(index, point, timezone);
  if (locality === undefined) return null;
  const city = knownCityOf(index, locality);
  return {
    /** Tells namesakes apart, and outlasts a rebuild of the index. */
    key: textAt(index.divisions, city) + textAt(index.names, city),
    city: townPlace(index, city),
    address: addressOf(index, locality, city),
  };
}
