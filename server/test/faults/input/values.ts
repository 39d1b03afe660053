// Values for a field: plausible ones, and ones that are wrong or at the very edge of right.
import fc from 'fast-check';
import { firstShape, type Schema } from './operations';

/** Real values by field name. `id` serves every field that holds an id. */
export type Examples = Record<string, unknown[]>;

/** JSON that no JavaScript value is written as. */
export class Verbatim {
  constructor(readonly json: string) {}
}

const oneOf = <Value>(values: readonly Value[]) => fc.constantFrom(...values);
const isId = ({ pattern = '' }: Schema) => pattern.includes('[0-9a-f]{8}');

export function plausible(given: Schema, examples: Examples, name = ''): fc.Arbitrary<unknown> {
  const schema = firstShape(given);
  const known = schema.enum ?? examples[name] ?? (isId(schema) ? examples.id : undefined);
  if (known) return oneOf(known);
  const { type, properties = {}, required = [], minimum: min = 0, maximum: max = 100 } = schema;
  if (type === 'object') {
    const fields = Object.entries(properties).map(([key, field]) => [
      key,
      plausible(field, examples, key),
    ]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: required });
  }
  if (schema.items) return fc.array(plausible(schema.items, examples), { maxLength: 1 });
  if (type === 'integer' || type === 'number') return fc.integer({ min, max });
  if (type === 'boolean') return fc.boolean();
  if (schema.format === 'date-time') return oneOf(examples.startAt!);
  if (schema.pattern) return fc.stringMatching(new RegExp(schema.pattern));
  return oneOf(['true', 'Berlin']);
}

const NUMBERS = [0, -1, 0.5, 5e-324, -5e-324, 1e-310, 1e-160, 1e-12, 32_768, 2 ** 31, 2 ** 53 - 1];
const HUGE_NUMBERS = [-(2 ** 53) + 1, 2 ** 63, 1e21, Number.MAX_VALUE, -Number.MAX_VALUE];
const UNWRITABLE_NUMBERS = ['-0', '1e999', '-1e999', '9'.repeat(400), 'NaN', '0x10'];

const DAYS = ['0000-01-01', '0001-01-01', '0099-12-31', '1582-10-10', '1900-02-29', '1970-01-01'];
const FAR_DAYS = ['2028-02-29', '8999-12-31', '9999-12-31', '+275760-09-13', '-000001-01-01'];
const TIMES = ['00:00:00', '23:59:60', '24:00:00', '12:00', `23:59:59.${'9'.repeat(200)}`];
const OFFSETS = ['Z', '+23:59', '-23:59', '+16:00', '-00:00', ''];

/** Each has broken some text path: storage, JSON, LIKE, arrays, search, Unicode forms or lengths. */
const CHARACTERS = [
  ...['\0', '\ud800', '\udfff', '\uffff', '\u{10ffff}', '\r\n', '\t', '\x7f', '\x85', '\u202e'],
  ...['\u200b', '\u0301', '\ufdfa', '\u0344', '\u{1d160}', 'İ', 'ß', '👩‍👩‍👧‍👦', '٣', '東', ' '],
  ...["'", '"', '\\', '\\u0000', '%', '_', '{', '}', ',', '&', '|', ':*', '(', '$1', '<', '../'],
];
const WORDS = ['', 'NULL', '__proto__', 'constructor', 'toString', 'infinity', '%00', '.', '..'];

const nested = (open: string, close: string) =>
  new Verbatim(`${open.repeat(9000)}1${close.repeat(9000)}`);

const OTHER_TYPES = [
  ...[undefined, null, true, 7, 'text', [], [null], [[]], ['a', 'b'], {}, { length: 1e9 }],
  ...[{ toString: 1 }, nested('[', ']'), nested('{"a":', '}'), 'x'.repeat(70_000)],
  new Verbatim('{"__proto__":{"id":1}}'),
];

function oddNumber({ minimum: min = 0, maximum: max = 1 }: Schema) {
  const edges = [min, max, min - 1, max + 1, min + 1e-13, max - 1e-13];
  return fc.oneof(
    oneOf([...edges, ...NUMBERS]),
    oneOf([...HUGE_NUMBERS, ...UNWRITABLE_NUMBERS.map((text) => new Verbatim(text))]),
    fc.double({ min, max }),
  );
}

const oddDay = oneOf([...DAYS, ...FAR_DAYS]);
const oddInstant = fc
  .tuple(oddDay, oneOf(TIMES), oneOf(OFFSETS))
  .map(([day, time, offset]) => `${day}T${time}${offset}`);

function oddText({ minLength = 1, maxLength = 200 }: Schema, valid: unknown) {
  const text = typeof valid === 'string' ? valid : 'Berlin';
  const character = oneOf(CHARACTERS);
  const lengths = [minLength, maxLength, maxLength + 1].map((length) => Math.max(length, 1));
  return fc.oneof(
    oneOf([...WORDS, text.toUpperCase()]),
    fc
      .tuple(character, fc.nat(text.length))
      .map(([odd, at]) => text.slice(0, at) + odd + text.slice(at)),
    fc.tuple(character, oneOf(lengths)).map(([odd, length]) => `a${odd.repeat(length - 1)}`),
    fc.string({ unit: fc.oneof(character, fc.string({ unit: 'binary', maxLength: 2 })) }),
  );
}

function oddOfItsType(schema: Schema, examples: Examples, valid: unknown): fc.Arbitrary<unknown> {
  const { type, format, items, maxItems = 1000 } = schema;
  if (type === 'integer' || type === 'number') return oddNumber(schema);
  if (format === 'date') return oddDay;
  if (format === 'date-time') return oddInstant;
  if (schema.enum) return fc.oneof(oneOf(schema.enum), oddText(schema, valid));
  if (isId(schema)) return fc.oneof(oneOf(examples.id!), fc.uuid(), oddText(schema, valid));
  if (!items) return oddText(schema, valid);
  return fc
    .tuple(plausible(items, examples), oneOf([0, 2, maxItems, maxItems + 1]))
    .map(([item, length]) => Array.from({ length }, () => item));
}

/** `valid` is what the field held in a request that succeeded. */
export const odd = (schema: Schema, examples: Examples, valid: unknown) =>
  fc.oneof(
    { weight: 3, arbitrary: oddOfItsType(schema, examples, valid) },
    { weight: 1, arbitrary: oneOf<unknown>(OTHER_TYPES) },
  );

/** The likeliest culprits, which every field meets whatever the seed. */
export function usualSuspects({ type, format }: Schema): unknown[] {
  if (type === 'number' || type === 'integer') return [5e-324, 2 ** 31];
  if (format === 'date') return ['0000-01-01'];
  if (format === 'date-time') return ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'];
  return type === 'string' ? ['Ber\0lin', 'Ber\ud800lin'] : [];
}

/** Written as JSON, with each `Verbatim` as it stands. */
export function jsonOf(value: unknown): string {
  if (value instanceof Verbatim) return value.json;
  if (Array.isArray(value)) return `[${value.map(jsonOf)}]`;
  if (typeof value !== 'object' || !value) return JSON.stringify(value ?? null);
  const fields = Object.entries(value).filter(([, field]) => field !== undefined);
  return `{${fields.map(([name, field]) => `${JSON.stringify(name)}:${jsonOf(field)}`)}}`;
}

/** A cursor that the server gave out, cut short or with one part of its key replaced. */
export function damaged(cursor: string, examples: Examples) {
  const key: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  const parts = [key].flat();
  const oddPart = fc.oneof(oddNumber({}), oddInstant, odd({}, examples, parts[0]));
  return fc.oneof(
    { weight: 1, arbitrary: fc.nat(cursor.length).map((length) => cursor.slice(0, length)) },
    {
      weight: 4,
      arbitrary: fc.tuple(fc.nat(parts.length - 1), oddPart).map(([at, part]) => {
        const changed = Array.isArray(key) ? key.with(at, part) : part;
        return Buffer.from(jsonOf(changed)).toString('base64url');
      }),
    },
  );
}
