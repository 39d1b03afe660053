// The shape of the towns index. A town's id is its position, from south to north.
import { EARTH_RADIUS_KM, type Point, toRadians } from '@nearby/core';
import { at, type PackedLists, type PackedTexts } from '../packed';

/** Raise this when the shape or the words of the index change, so that old files are rebuilt. */
export const INDEX_VERSION = 6;

/** Towns that are not notable are offered only to someone who names them or is near them. */
export const POPULATION = { notable: 10_000, wellKnown: 100_000 };

export interface Area {
  region: string | null;
  country: string;
  /** Folded names and codes of both, as someone might type them after a town. */
  words: string[];
  /** Their folded names, whole. */
  names: string[];
}

export interface TownIndex {
  count: number;
  names: PackedTexts;
  lat: Float64Array;
  lon: Float64Array;
  /** Three numbers a town: its point on the unit sphere. */
  vectors: Float32Array;
  population: Uint32Array;
  prominence: Float32Array;
  /** 1 where GeoNames lists it as a part of a town. */
  isQuarter: Uint8Array;
  /** Codes from the country down, such as "US.NY.047.". */
  divisions: PackedTexts;
  areaOf: Uint16Array;
  areas: Area[];
  /** Every word of every area, sorted. */
  areaVocabulary: PackedTexts;
  areasOfWord: PackedLists;
  /** By the folded name of a country or region. */
  largestTownsOf: Map<string, number[]>;
  /** Every word of every name, sorted. A word's id is its position. */
  vocabulary: PackedTexts;
  /** Names below this are ways to type a town's main name. Large towns come first. */
  mainNameCount: number;
  townOfName: Uint32Array;
  wordsOfName: PackedLists;
  namesOfWord: PackedLists;
}

export function unitVector({ lat, lon }: Point): [number, number, number] {
  const [north, east] = [toRadians(lat), toRadians(lon)];
  return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
}

/** Measures straight through the earth: quick, in the right order, and exact for near towns. */
export function chordsFrom({ vectors }: TownIndex, point: Point): (town: number) => number {
  const [x, y, z] = unitVector(point);
  return (town) => {
    const dx = (vectors[town * 3] ?? 0) - x;
    const dy = (vectors[town * 3 + 1] ?? 0) - y;
    const dz = (vectors[town * 3 + 2] ?? 0) - z;
    return EARTH_RADIUS_KM * Math.sqrt(dx * dx + dy * dy + dz * dz);
  };
}

export const pointOf = (index: TownIndex, town: number): Point => ({
  lat: at(index.lat, town),
  lon: at(index.lon, town),
});

const PEOPLE_PER_SQUARE_KM = 5000;
const SMALLEST_RADIUS_KM = 0.7;

/** GeoNames has no boundaries, so a town counts as a disc that would hold its people. */
export function radiusKm(index: TownIndex, town: number) {
  const squareKm = at(index.population, town) / PEOPLE_PER_SQUARE_KM;
  return Math.max(SMALLEST_RADIUS_KM, Math.sqrt(squareKm / Math.PI));
}
