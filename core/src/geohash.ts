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

export function geohash({ lat, lon }: Point, precision: number) {
  const { columns, rows } = geohashGrid(precision);
  const column = Math.min(columns - 1, Math.floor(((lon + 180) / 360) * columns));
  const row = Math.min(rows - 1, Math.floor(((lat + 90) / 180) * rows));
  return geohashOfCell(column, row, precision);
}
