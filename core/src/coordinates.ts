// Reads coordinates as people type or paste them: decimal, or in degrees, minutes and seconds.
import { latSchema, lonSchema } from './contract/common';
import type { Point } from './distance';
import { toAsciiDigits } from './text';

export type PointReading = { point: Point } | { problem: string };

const LONGEST = 100;
const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = new RegExp(
  String.raw`^(?<before>[NSEW]|LAT|LON)? ?(?<sign>[+-])?(?<degrees>${NUMBER})` +
    String.raw`(?:°|[° ](?<minutes>${NUMBER})(?:'|[' ](?<seconds>${NUMBER})"?)?)? ?(?<after>[NSEW])?$`,
);

// The marks come first, since folding the digits would turn º into a letter.
const tidy = (text: string) =>
  toAsciiDigits(
    text
      .replace(/[º˚]/g, '°')
      .replace(/[′’‘´]/g, "'")
      .replace(/''|[″“”]/g, '"'),
  )
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/٫/g, '.')
    .replace(/[،、]/g, ',')
    .replace(/LATITUDE/g, 'LAT')
    .replace(/LONGITUDE|LONG|LNG/g, 'LON')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s()[\]:=]+/g, ' ')
    .replace(/ ?([°'"]) ?(?=\d)/g, '$1')
    .replace(/ (?=[°'"])/g, '')
    .trim();

const toNumber = (text = '0') => Number(text.replace(',', '.'));

function readAngle(text: string) {
  const { before, sign, degrees, minutes, seconds, after } = ANGLE.exec(text)?.groups ?? {};
  if (!degrees || (before?.length === 1 && after)) return null;
  const side = after ?? before ?? '';
  // Only the last part can have a fraction, and bare numbers are not degrees and minutes.
  if (minutes && (/\D/.test(degrees) || !(side || text.includes('°')))) return null;
  if (seconds && /\D/.test(minutes ?? '')) return null;
  if (sign === '-' && (side === 'N' || side === 'E')) return null;

  const size = toNumber(degrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600;
  return {
    value: sign === '-' || side === 'S' || side === 'W' ? -size : size,
    axis: side && (['N', 'S', 'LAT'].includes(side) ? 'lat' : 'lon'),
    whole: !minutes && !/[.,°]/.test(text),
    overflows: Math.max(toNumber(minutes), toNumber(seconds)) >= 60,
  };
}

/** To about 10 cm, which is finer than any map or phone. */
const rounded = (degrees: number) => Number(degrees.toFixed(6)) || 0;

export const roundPoint = ({ lat, lon }: Point): Point => ({
  lat: rounded(lat),
  lon: rounded(lon),
});

function readPair(left: string, right: string): PointReading | null {
  const gap = /(?: ?[,;/] ?| )$/.exec(left)?.[0] ?? '';
  const [first, second] = [readAngle(left.slice(0, left.length - gap.length)), readAngle(right)];
  if (!first || !second || right.startsWith(' ')) return null;
  const named = Boolean(first.axis && second.axis);
  if (named ? first.axis === second.axis : first.axis || second.axis) return null;
  if (!gap && !named && !/[°'"]$/.test(left)) return null;
  // "114 55" is a postcode, "100 N 200 W" an address, and "38,72" may be one number.
  if (first.whole && second.whole && !/[,;] /.test(gap) && second.value >= 0) return null;
  if (first.whole && second.whole && gap === ' ' && !right.startsWith('LO')) return null;
  if (first.overflows || second.overflows)
    return { problem: 'Minutes and seconds must be below 60.' };

  const [lat, lon] =
    first.axis === 'lon' ? [second.value, first.value] : [first.value, second.value];
  const problem = (latSchema.safeParse(lat).error ?? lonSchema.safeParse(lon).error)?.issues[0];
  return problem ? { problem: problem.message } : { point: roundPoint({ lat, lon }) };
}

/** Null for text that is not coordinates. Every cut in two is tried, so a guess is never made. */
export function readCoordinates(typed: string): PointReading | null {
  const text = tidy(typed);
  if (text.length > LONGEST) return null;
  const readings = [...text].flatMap(
    (_, cut) => readPair(text.slice(0, cut), text.slice(cut)) ?? [],
  );
  if (new Set(readings.map((reading) => JSON.stringify(reading))).size > 1) {
    return { problem: 'Those numbers can be read in two ways. Write them like 38.7223, -9.1393.' };
  }
  return readings[0] ?? null;
}

const MARKED_ANGLE =
  String.raw`(?:\b(?:[Ll](?:at|on|ng)[a-z]*[:= ]+|[NSEW] ?))?[-−+]?\b\d{1,3}` +
  String.raw`(?:[.,]\d{3,} ?°?|[°º](?: ?[\d.,]{1,9} ?['"′″’”]{1,2}){1,2})(?: ?[NSEW]\b)?`;

/** Among words, only three decimals or degree signs tell coordinates from prices and times. */
export const COORDINATES_IN_TEXT = new RegExp(`${MARKED_ANGLE}[,;/\\s]{1,3}${MARKED_ANGLE}`);
