// Web Mercator arithmetic, in which the world is 512 points wide at zoom 0.
import { EARTH_RADIUS_KM, haversineKm, toRadians, type Point } from '@nearby/core';
import { ZOOM, type Camera } from './surface';

export interface Area {
  center: Point;
  radiusKm: number;
}

const EQUATOR_KM = 2 * Math.PI * EARTH_RADIUS_KM;
const FURTHEST_LAT = 85;

export const clamp = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value));

export const clampZoom = (zoom: number) => clamp(zoom, ZOOM.min, ZOOM.max);

const clampLat = (lat: number) => clamp(lat, -FURTHEST_LAT, FURTHEST_LAT);

/** A map that is panned round the world reports longitudes beyond 180. */
export const wrapLon = (lon: number) => lon - 360 * Math.round(lon / 360);

export const toLonLat = ({ lat, lon }: Point): [number, number] => [lon, lat];

export const fromLonLat = ([lon = 0, lat = 0]: number[]): Point => ({ lat, lon: wrapLon(lon) });

const degreesPerPoint = (zoom: number) => 360 / (512 * 2 ** zoom);

const shrinkAt = (lat: number) => Math.cos(toRadians(clampLat(lat)));

export const kmPerPoint = ({ center, zoom }: Camera) =>
  (degreesPerPoint(zoom) / 360) * EQUATOR_KM * shrinkAt(center.lat);

/** The camera that shows the whole area across so many points. */
export const cameraOver = ({ center, radiusKm }: Area, across: number): Camera => ({
  center,
  zoom: clampZoom(Math.log2((kmPerPoint({ center, zoom: 0 }) * across) / (2 * radiusKm))),
});

/** The place that is drawn so many points east and north of the camera's centre. */
export function pointBeside({ center, zoom }: Camera, east: number, north: number): Point {
  const step = degreesPerPoint(zoom);
  const y = Math.asinh(Math.tan(toRadians(center.lat))) + toRadians(north * step);
  return { lat: (Math.atan(Math.sinh(y)) * 180) / Math.PI, lon: center.lon + east * step };
}

const middleOf = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;

/** An area that holds all the points with room to spare, or null when there are none. */
export function areaAround(points: readonly Point[]): Area | null {
  const [first] = points;
  if (!first) return null;
  // Measured from the first point, so that neighbours across the 180th meridian stay neighbours.
  const lon = wrapLon(first.lon + middleOf(points.map((point) => wrapLon(point.lon - first.lon))));
  const center = { lat: middleOf(points.map((point) => point.lat)), lon };
  const reachKm = Math.max(1, ...points.map((point) => haversineKm(center, point)));
  return { center, radiusKm: reachKm * 1.25 };
}
