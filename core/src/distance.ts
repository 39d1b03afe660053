// Distances over the earth's surface.

export interface Point {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_KM = 6371.0088;

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

export function haversineKm(from: Point, to: Point) {
  const halfChordSquared =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(halfChordSquared)));
}

export type DistanceUnit = 'km' | 'mi';

const KM_PER = { km: 1, mi: 1.609344 };

const inFigures = (length: number) =>
  length < 10 ? Number(length.toFixed(1)) : Math.round(length).toLocaleString('en-US');

/** "25 km", "16 mi". */
export const formatRadius = (km: number, unit: DistanceUnit) =>
  `${Math.round(km / KM_PER[unit])} ${unit}`;

/** "350 m", "3.1 km", "1,240 km", "0.2 mi". */
export function formatDistance(km: number, unit: DistanceUnit = 'km') {
  if (unit === 'mi') return `${inFigures(Math.max(0.1, km / KM_PER.mi))} mi`;
  const metres = Math.max(50, Math.round(km * 20) * 50);
  if (metres < 1000) return `${metres} m`;
  return `${inFigures(km)} km`;
}

/** "about 1 km", for a point that is known only to within its area. */
export const formatRoughDistance = (km: number, unit: DistanceUnit) =>
  `about ${inFigures(Math.max(1, Math.round(km / KM_PER[unit])))} ${unit}`;

/** A distance over the surface as the straight line through a sphere of radius 1. */
export const unitChord = (km: number) => 2 * Math.sin(km / EARTH_RADIUS_KM / 2);
