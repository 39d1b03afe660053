// Which town a point is in, and which towns a map should label.
import { type Bounds, EARTH_RADIUS_KM, type Point, toRadians, type TownLabel } from '@nearby/core';
import { at, firstPassing, textAt } from '../packed';
import { Leaders } from '../ranking';
import { timezoneAt } from '../timezone';
import { chordsFrom, pointOf, radiusKm, type TownIndex } from './townIndex';

/** Farther than this from every town, a point is in none. */
const REACH_KM = 50;
const KM_PER_DEGREE = toRadians(EARTH_RADIUS_KM);
const BORDER_CANDIDATES = 12;
const CITY = { population: 250_000, timesItsBorough: 3 };

const firstNorthOf = ({ lat, count }: TownIndex, degrees: number) =>
  firstPassing(0, count, (town) => at(lat, town) >= degrees);

/** Every town within `km` of the point has an id from the first of these up to the second. */
export function bandAround(index: TownIndex, { lat }: Point, km: number) {
  const degrees = km / KM_PER_DEGREE;
  return [firstNorthOf(index, lat - degrees), firstNorthOf(index, lat + degrees)] as const;
}

/** The best few towns within reach. A score of -Infinity leaves a town out. */
function bestAround(
  index: TownIndex,
  point: Point,
  { count = 1, reachKm = REACH_KM },
  scoreOf: (town: number, km: number) => number,
) {
  const kmTo = chordsFrom(index, point);
  const leaders = new Leaders(count);
  const [start, end] = bandAround(index, point, reachKm);
  for (let id = start; id < end; id++) {
    const km = kmTo(id);
    if (km <= reachKm) leaders.offer({ id, score: scoreOf(id, km) });
  }
  return leaders.ids();
}

/** The city that a quarter or borough belongs to, or else the town itself. */
export function cityOf(index: TownIndex, town: number): number {
  const divisions = textAt(index.divisions, town);
  const isQuarter = index.isQuarter[town] === 1;
  const people = at(index.population, town);
  const least = isQuarter ? people + 1 : Math.max(CITY.population, people * CITY.timesItsBorough);
  const [city] = bestAround(index, pointOf(index, town), {}, (other, km) => {
    if (at(index.population, other) < least || index.isQuarter[other]) return -Infinity;
    const around = textAt(index.divisions, other);
    const depth = km / radiusKm(index, other);
    const shares = divisions.startsWith(around);
    if (isQuarter) {
      const sameArea = index.areaOf[other] === index.areaOf[town];
      return sameArea && depth < 3 ? -depth - (shares ? 0 : 1) : -Infinity;
    }
    // Sharing a county says more than sharing only a region.
    const deepest = around.split('.').length > 3 ? 1.4 : 1;
    return shares && depth < deepest ? at(index.population, other) : -Infinity;
  });
  return city === undefined ? town : isQuarter ? cityOf(index, city) : city;
}

/** The town or quarter whose disc the point is deepest in, on its own side of any zone border. */
export function localityAt(index: TownIndex, point: Point, timezone: string): number | undefined {
  const candidates = bestAround(index, point, { count: BORDER_CANDIDATES }, (town, km) => {
    // Outside the disc, plain distance takes over, or a city would claim all its countryside.
    const radius = radiusKm(index, town);
    return -Math.min(1, km / radius) - Math.max(0, km - radius);
  });
  return candidates.find((town) => timezoneAt(pointOf(index, town)) === timezone) ?? candidates[0];
}

export function nearestTown(index: TownIndex, point: Point, reachKm = Infinity): number {
  return bestAround(index, point, { reachKm }, (_, km) => -km)[0] ?? 0;
}

/** West above east is a box across the 180th meridian. */
export function largestTowns(index: TownIndex, bounds: Bounds, count: number): TownLabel[] {
  const { south, west, north, east } = bounds;
  const leaders = new Leaders(count);
  for (let id = firstNorthOf(index, south); id < index.count && at(index.lat, id) <= north; id++) {
    const lon = at(index.lon, id);
    const inside = west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
    if (inside) leaders.offer({ id, score: at(index.prominence, id) });
  }
  const labelOf = (id: number) => ({ name: textAt(index.names, id), ...pointOf(index, id) });
  return leaders.ids().map(labelOf);
}
