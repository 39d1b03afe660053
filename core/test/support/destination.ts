// Where a great circle leads, worked out with vectors so that it holds at the poles too.
import { EARTH_RADIUS_KM, toRadians, type Point } from '../../src';

export function destination(from: Point, km: number, bearingDegrees: number): Point {
  const [angle, bearing, lat] = [
    km / EARTH_RADIUS_KM,
    toRadians(bearingDegrees),
    toRadians(from.lat),
  ];
  const north = Math.sin(angle) * Math.cos(bearing);
  const x = Math.cos(angle) * Math.cos(lat) - north * Math.sin(lat);
  const y = Math.sin(angle) * Math.sin(bearing);
  const z = Math.cos(angle) * Math.sin(lat) + north * Math.cos(lat);
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / toRadians(1),
    lon: ((from.lon + Math.atan2(y, x) / toRadians(1) + 540) % 360) - 180,
  };
}
