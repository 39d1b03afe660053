// The surroundings of a point in words, for people and pages that must not learn the exact place.
import { joinAddress, type Point } from '@nearby/core';
import type { Context } from '../context';
import { textAt } from './packed';
import { surroundingsOf, townPlace } from './towns/describe';
import { loadTowns } from './towns/indexFile';
import { cityOf, nearestTown } from './towns/locate';

type Settings = Pick<Context, 'settings'>;

const QUARTER_REACH_KM = 2;

/** Null at sea and in the wild. */
export async function townAt({ settings }: Settings, point: Point): Promise<string | null> {
  return surroundingsOf(await loadTowns(settings), point)?.city.placeName ?? null;
}

/** "Near Graça, Lisbon". Give it the public point, since the words follow from the point. */
export async function areaAt({ settings }: Settings, point: Point) {
  const index = await loadTowns(settings);
  const around = surroundingsOf(index, point);
  const nearest = nearestTown(index, point, around ? QUARTER_REACH_KM : Infinity);
  const { placeName, address } = townPlace(index, nearest);
  if (!around) return { placeName: `Near ${placeName}`, address };
  const { city } = around;
  const isQuarter = textAt(index.names, cityOf(index, nearest)) === city.placeName;
  const area = joinAddress(isQuarter ? placeName : '', city.placeName);
  return { placeName: `Near ${area}`, address: city.address };
}
