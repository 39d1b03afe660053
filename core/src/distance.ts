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

/** "350 m", "3.1 km", "5 km", "1,240 km". */
export function formatDistance(km: number) {
  const metres = Math.max(50, Math.round(km * 20) * 50);
  if (metres < 1000) return `${metres} m`;
  return `${km < 10 ? Number(km.toFixed(1)) : Math.round(km).toLocaleString('en-US')} km`;
}

/** A distance over the surface as the straight line through a sphere of radius 1. */
export const unitChord = (km: number) => 2 * Math.sin(km / EARTH_RADIUS_KM / 2);
