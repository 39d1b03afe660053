// The one copy of the time zone rules. An engine's own can be years old, so no two would agree.
// Only moment-timezone's data is used: its code would add 23 kB to the app and read every zone at
// launch, and its shorter tables end within a few years.
import database from 'moment-timezone/data/packed/latest.json' with { type: 'json' };
import { MINUTE_MS } from './limits';

interface Period {
  until: number;
  minutesEast: number;
}

const DIGITS = '0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWX';

function fromBase60(text: string) {
  const [whole = '', fraction = ''] = text.replace('-', '').split('.');
  const digits = [...whole, ...fraction].reduce(
    (sum, digit) => sum * 60 + DIGITS.indexOf(digit),
    0,
  );
  return (text.startsWith('-') ? -digits : digits) / 60 ** fraction.length;
}

/** From "name|abbreviations|offsets west|each period's offset|each period's minutes". */
function unpack(packed: string): Period[] {
  const [, , offsetList = '', choices = '', lengthList = ''] = packed.split('|');
  const offsets = offsetList.split(' ').map(fromBase60);
  const lengths = lengthList.split(' ').filter(Boolean).map(fromBase60);
  let until = 0;
  return [...choices].map((choice, index) => {
    until += Math.round((lengths[index] ?? Infinity) * MINUTE_MS);
    return { until, minutesEast: 0 - Math.round(offsets[fromBase60(choice)] ?? 0) };
  });
}

function lookUp(timeZone: string) {
  const link = database.links.find((pair) => pair.endsWith(`|${timeZone}`));
  const name = link?.split('|')[0] ?? timeZone;
  const packed = database.zones.find((zone) => zone.startsWith(`${name}|`));
  return packed ? unpack(packed) : [];
}

const unpacked = new Map<string, Period[]>();

/** A zone's offsets in whole minutes, oldest first. None for a name that the rules lack. */
export function periodsOf(timeZone: string) {
  const periods = unpacked.get(timeZone) ?? lookUp(timeZone);
  unpacked.set(timeZone, periods);
  return periods;
}
