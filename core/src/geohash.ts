// Geohash cells as a grid of columns and rows.
import type { Point } from './distance';

const ALPHABET = '0123456789bcdefghjkmnpqrstuvwxyz';

/** A hash's bits alternate between longitude and latitude, longitude first. */
export function geohashGrid(precision: number) {
  const bits = precision * 5;
  return { columns: 2 ** Math.ceil(bits / 2), rows: 2 ** Math.floor(bits / 2) };
}

export function geohashOfCell(column: number, row: number, precision: number) {
  let { columns: columnBit, rows: rowBit } = geohashGrid(precision);
  let hash = '';
  let letter = 0;
  for (let bit = 0; bit < precision * 5; bit += 1) {
    const isSet = bit % 2 === 0 ? column & (columnBit >>= 1) : row & (rowBit >>= 1);
    letter = letter * 2 + (isSet ? 1 : 0);
    if (bit % 5 === 4) {
      hash += ALPHABET.charAt(letter);
      letter = 0;
    }
  }
  return hash;
}

function cellOf({ lat, lon }: Point, precision: number) {
  const { columns, rows } = geohashGrid(precision);
  const column = Math.min(columns - 1, Math.floor(((lon + 180) / 360) * columns));
  const row = Math.min(rows - 1, Math.floor(((lat + 90) / 180) * rows));
  return { column, row, columns, rows };
}

export function geohash(point: Point, precision: number) {
  const { column, row } = cellOf(point, precision);
  return geohashOfCell(column, row, precision);
}

export function cellCentre(point: Point, precision: number): Point {
  const { column, row, columns, rows } = cellOf(point, precision);
  return { lat: ((row + 0.5) / rows) * 180 - 90, lon: ((column + 0.5) / columns) * 360 - 180 };
}
