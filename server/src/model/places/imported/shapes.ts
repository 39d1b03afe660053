// The outline of a place: its middle, the cells that it touches, and how far a point is from it.
import {
  cellsTouching,
  EARTH_RADIUS_KM,
  geohash,
  haversineKm,
  type Point,
  toRadians,
} from '@nearby/core';

export interface Shape {
  /** A single point is a line of one. */
  lines: Point[][];
  /** The lines enclose the place, in any order and with any holes. */
  isArea: boolean;
}

const FINE = 7;
const COARSE = 5;
const STEP_KM = 0.05;
const LARGEST_FINE_AREA_KM = 0.4;
const LARGEST_AREA_KM = 15;
/** Nearer the poles, even a small circle touches thousands of cells. */
const HIGHEST_LATITUDE = 85;

export const cellsAround = (point: Point, km: number, precision: number) =>
  Math.abs(point.lat) > HIGHEST_LATITUDE
    ? [geohash(point, precision)]
    : cellsTouching(point, km, precision);

/** The short way round, also across the 180th meridian. */
const wrapped = (lon: number) => (Math.abs(lon) > 180 ? lon - 360 * Math.sign(lon) : lon);

const segmentsOf = ({ lines }: Shape) =>
  lines.flatMap((line) => line.map((to, index) => [line[index - 1] ?? to, to] as const));

export const lengthKm = (shape: Shape) =>
  segmentsOf(shape).reduce((sum, [from, to]) => sum + haversineKm(from, to), 0);

/** Zero inside an area. Measured on a flat map around the point, so only for short distances. */
export function kmToShape(point: Point, shape: Shape): number {
  const squeeze = Math.cos(toRadians(point.lat));
  const flat = ({ lat, lon }: Point) => ({
    x: wrapped(lon - point.lon) * squeeze,
    y: lat - point.lat,
  });
  let nearest = Infinity;
  let inside = false;
  for (const segment of segmentsOf(shape)) {
    const [from, to] = [flat(segment[0]), flat(segment[1])];
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    const along = Math.min(1, Math.max(0, -(from.x * dx + from.y * dy) / (dx * dx + dy * dy) || 0));
    nearest = Math.min(nearest, Math.hypot(from.x + along * dx, from.y + along * dy));
    if (from.y > 0 !== to.y > 0 && from.x - (from.y * dx) / dy > 0) inside = !inside;
  }
  return shape.isArea && inside ? 0 : toRadians(nearest) * EARTH_RADIUS_KM;
}

const rounded = (degrees: number) => Number(degrees.toFixed(7));

/** Always on the place: the mean of its corners, or else the corner nearest to that. */
export function middleOf(shape: Shape): Point {
  const points = shape.lines.flat();
  const firstLon = points[0]?.lon ?? 0;
  const mean = (of: (point: Point) => number) =>
    points.reduce((sum, point) => sum + of(point), 0) / points.length;
  const middle = {
    lat: rounded(mean(({ lat }) => lat)),
    lon: rounded(wrapped(firstLon + mean(({ lon }) => wrapped(lon - firstLon)))),
  };
  if (kmToShape(middle, shape) === 0) return middle;
  return points.reduce((best, point) =>
    haversineKm(point, middle) < haversineKm(best, middle) ? point : best,
  );
}

function cellsAlong(shape: Shape): string[] {
  return segmentsOf(shape).flatMap(([from, to]) => {
    const steps = Math.ceil(Math.min(haversineKm(from, to), LARGEST_AREA_KM) / STEP_KM) || 1;
    return Array.from({ length: steps }, (_, step) => {
      const share = (step + 1) / steps;
      const lon = wrapped(from.lon + share * wrapped(to.lon - from.lon));
      return geohash({ lat: from.lat + share * (to.lat - from.lat), lon }, FINE);
    });
  });
}

/** An area too large to say where to meet is found only around its middle. */
export function cellsOf(shape: Shape, middle: Point): string[] {
  if (!shape.isArea) return [...new Set(cellsAlong(shape))];
  const km = shape.lines.flat().reduce((most, to) => Math.max(most, haversineKm(middle, to)), 0);
  const precision = km > LARGEST_FINE_AREA_KM ? COARSE : FINE;
  return cellsAround(middle, Math.min(km, LARGEST_AREA_KM), precision);
}

/** Every shape within `km` of the point is in one of these cells. */
export const cellsToReach = (point: Point, km: number) => [
  ...cellsAround(point, km + STEP_KM / 2, FINE),
  ...cellsAround(point, km, COARSE),
];

export const encodeShape = ({ lines, isArea }: Shape) =>
  JSON.stringify([isArea, lines.map((line) => line.map(({ lat, lon }) => [lat, lon]))]);

export function decodeShape(text: string): Shape {
  const [isArea, lines] = JSON.parse(text) as [boolean, [number, number][][]];
  return { isArea, lines: lines.map((line) => line.map(([lat, lon]) => ({ lat, lon }))) };
}
