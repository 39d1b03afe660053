// What covers a circle, across the 180th meridian and over the poles too: cells, or a box.
import { EARTH_RADIUS_KM, toRadians, type Point } from './distance';
import { geohashGrid, geohashOfCell } from './geohash';

/** About 6 m, so that rounding can only ever add a cell. */
const MARGIN_RADIANS = 1e-6;

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

/** How far east and west, in radians, the circle reaches between two latitudes. */
function reachBetween(south: number, north: number, centreLat: number, angle: number) {
  const widestLat = Math.asin(clamp(Math.sin(centreLat) / Math.cos(angle), -1, 1));
  const lat = clamp(widestLat, south, north);
  const cosine =
    (Math.cos(angle) - Math.sin(centreLat) * Math.sin(lat)) / (Math.cos(centreLat) * Math.cos(lat));
  return Math.acos(clamp(cosine, -1, 1));
}

export function cellsTouching(centre: Point, radiusKm: number, precision: number) {
  const { columns, rows } = geohashGrid(precision);
  const [width, height] = [(2 * Math.PI) / columns, Math.PI / rows];
  const angle = radiusKm / EARTH_RADIUS_KM + MARGIN_RADIANS;
  const [lat, lon] = [toRadians(centre.lat), toRadians(centre.lon)];
  const rowAt = (latitude: number) => clamp(Math.floor(latitude / height + rows / 2), 0, rows - 1);
  const columnAt = (longitude: number) => Math.floor(longitude / width + columns / 2);

  const cells: string[] = [];
  for (let row = rowAt(lat - angle); row <= rowAt(lat + angle); row += 1) {
    const south = (row - rows / 2) * height;
    const reach = reachBetween(south, south + height, lat, angle);
    const first = columnAt(lon - reach);
    const last = Math.min(columnAt(lon + reach), first + columns - 1);
    for (let column = first; column <= last; column += 1) {
      cells.push(geohashOfCell((column + columns) % columns, row, precision));
    }
  }
  return cells;
}

/** The degrees from a circle's centre to the sides of its box. Over a pole, that is all the way. */
export function boxReach(centre: Point, radiusKm: number): Point {
  const angle = radiusKm / EARTH_RADIUS_KM + MARGIN_RADIANS;
  const lat = toRadians(Math.abs(centre.lat));
  const across =
    lat + angle >= Math.PI / 2
      ? 2 * Math.PI
      : Math.asin(Math.min(1, Math.sin(angle) / Math.cos(lat)));
  return { lat: angle / toRadians(1), lon: across / toRadians(1) };
}
