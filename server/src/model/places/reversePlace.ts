// Names a point: the venue or house that it is at, else its street, else its town.
import { formatDistance, haversineKm, type Place, type Point } from '@nearby/core';
import type { Context } from '../context';
import { toPlace } from './imported/findImported';
import { selectShapes, type StoredPlace } from './imported/placeQueries';
import { cellsToReach, decodeShape, kmToShape, lengthKm } from './imported/shapes';
import { anyOf } from './imported/terms';
import { timezoneAt } from './timezone';
import { surroundingsOf, townPlace } from './towns/describe';
import { loadTowns } from './towns/indexFile';
import { nearestTown } from './towns/locate';
import type { TownIndex } from './towns/townIndex';

const AT_POINT_M = 15;
const AT_OUTLINE_M = 3;
const ON_STREET_M = 50;
/** Being inside a building or park counts like being this far from a point. */
const INSIDE_M = 8;
const HOUSE_AFTER_VENUE_M = 4;

/** Lower is better, and Infinity is not there at all. */
function remoteness(point: Point, row: StoredPlace & { shape: string }): number {
  const shape = decodeShape(row.shape);
  const metres = kmToShape(point, shape) * 1000;
  if (row.kind === 'street') return metres <= ON_STREET_M ? ON_STREET_M + metres : Infinity;
  if (metres > (shape.isArea ? AT_OUTLINE_M : AT_POINT_M)) return Infinity;
  // A café in a park says more than the park, so the smaller area comes first.
  const inside = metres + INSIDE_M + Math.min(lengthKm(shape) * 2, AT_POINT_M);
  const away = Math.min(haversineKm(point, row) * 1000, shape.isArea ? inside : metres);
  return away + (row.kind === 'address' ? HOUSE_AFTER_VENUE_M : 0);
}

function townOnly(index: TownIndex, point: Point): Place {
  const around = surroundingsOf(index, point);
  if (around) return { ...around.city, address: around.address };
  const nearest = townPlace(index, nearestTown(index, point));
  const away = `${formatDistance(haversineKm(point, nearest))} from`;
  const [placeName, address] = [`${away} ${nearest.placeName}`, `${away} ${nearest.address}`];
  return { ...nearest, placeName, address, town: null };
}

export async function reversePlace({ database, settings }: Context, point: Point): Promise<Place> {
  const rows = await selectShapes(database, anyOf(cellsToReach(point, ON_STREET_M / 1000)));
  const [best] = rows
    .map((row) => ({ row, remoteness: remoteness(point, row) }))
    .filter((candidate) => candidate.remoteness < Infinity)
    .sort((a, b) => a.remoteness - b.remoteness);
  const place = best ? toPlace(best.row) : townOnly(await loadTowns(settings), point);
  return { ...place, ...point, timezone: timezoneAt(point) };
}
