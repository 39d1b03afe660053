// Plus codes: whole, such as "8CCGPV57+2G", or short, which a point nearby completes.
import * as imported from 'pluscodes';
import type { Point } from './distance';

// Node gives this CommonJS package's functions only as its default export, and Metro only by name.
const library: typeof imported & { default?: typeof imported } = imported;
const { decode, expand } = library.default ?? library;

const DIGIT = '[2-9CFGHJMPQRVWX]';
/** The first two digits of a whole code keep it on the earth. */
export const PLUS_CODE = new RegExp(`\\b[2-9C][2-9CFGHJMPQRV]${DIGIT}{6}\\+${DIGIT}{2,7}\\b`, 'i');
export const SHORT_PLUS_CODE = new RegExp(`\\b(?:${DIGIT}{2}){2,3}\\+${DIGIT}{2,7}\\b`, 'i');

const BEFORE_THE_PLUS = 8;

export function pointOfPlusCode(code: string): Point | null {
  const found = decode(code.toUpperCase());
  return found && { lat: found.latitude, lon: found.longitude };
}

/** Of the points that share a short code, the one nearest to `near`. */
export function pointOfShortCode(short: string, near: Point): Point | null {
  const plus = short.indexOf('+');
  // The library miscounts a short code that has more than two digits after the plus.
  const usual = short.slice(0, plus + 3).toUpperCase();
  const whole = expand(usual, { latitude: near.lat, longitude: near.lon });
  return whole ? pointOfPlusCode(whole.slice(0, BEFORE_THE_PLUS - plus) + short) : null;
}
