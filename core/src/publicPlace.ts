// The coarser points that stand in for a private one: a home, or where someone searches from.
import type { Activity } from './contract/activities';
import { toRadians, type Point } from './distance';
import { cellCentre } from './geohash';

type Placed = Pick<Activity, 'placeVisibility' | 'lat' | 'lon'>;

/** From a stand-in to the farthest corner of its cell, so a circle this wide holds the door. */
export const STAND_IN_REACH_KM = 0.7;

export const standInPoint = (door: Point) => cellCentre(door, 6);

/** Where searches and distances take an activity to be, for its guests too. */
export const publicPoint = ({ placeVisibility, lat, lon }: Placed): Point =>
  placeVisibility === 'guests' ? standInPoint({ lat, lon }) : { lat, lon };

/** Whether this viewer was given the stand-in in place of the address. */
export const isPlaceHidden = (activity: Pick<Activity, 'placeVisibility' | 'viewer'>) =>
  activity.placeVisibility === 'guests' && activity.viewer.state !== 'joined';

export const becomesPrivate = (before: Placed, after: Placed) =>
  before.placeVisibility === 'public' && after.placeVisibility === 'guests';

const ALERT_GRID_DEGREES = 0.02;

const snapped = (degrees: number, step: number) =>
  Number((Math.round(degrees / step) * step).toFixed(3));

/** The nearest point of a grid that is about 2 km wide at any latitude. */
export function alertCentre(point: Point): Point {
  const lat = snapped(point.lat, ALERT_GRID_DEGREES);
  const stepsEast = Math.ceil((180 * Math.cos(toRadians(lat))) / ALERT_GRID_DEGREES);
  return { lat, lon: snapped(point.lon, 180 / stepsEast) };
}
