// Building blocks of the contract. Every message can be shown to a person.
import * as z from 'zod';
import { isLanguageCode } from '../languages';
import { LIMITS } from '../limits';
import { characterCount, cleanLine, cleanText } from '../text';

export const idSchema = z
  .string('That is not a valid id.')
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'That is not a valid id.');

export const idParamsSchema = z.object({ id: idSchema });

const KEY_MESSAGE = 'The Idempotency-Key must be 1 to 200 printable ASCII characters.';

/** Names one attempt to add something, so that sending it again adds no second one. */
export const idempotencyKeySchema = z
  .string(KEY_MESSAGE)
  .regex(/^[\x20-\x7E]{1,200}$/, KEY_MESSAGE);

export const idempotencyHeadersSchema = z.looseObject({
  'idempotency-key': idempotencyKeySchema.optional(),
});

interface Length {
  min?: number;
  max: number;
}

const VISIBLE = /[^\s\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;

function textSchema(label: string, { min = 0, max }: Length, clean: (text: string) => string) {
  const missing = `Enter the ${label}.`;
  return z
    .string(missing)
    .overwrite(clean)
    .refine((text) => min === 0 || VISIBLE.test(text), { error: missing, abort: true })
    .refine((text) => characterCount(text) >= min, `The ${label} needs at least ${min} characters.`)
    .refine(
      (text) => characterCount(text) <= max,
      `The ${label} can have at most ${max} characters.`,
    )
    .meta({ minLength: min, maxLength: max });
}

export const lineSchema = (label: string, length: Length) => textSchema(label, length, cleanLine);

export const paragraphSchema = (label: string, length: Length) =>
  textSchema(label, length, cleanText);

export const oneOf = <const Values extends readonly [string, ...string[]]>(
  label: string,
  values: Values,
) => z.enum(values, `The ${label} must be one of: ${values.join(', ')}.`);

/** A list in which a repeated value counts once. */
export const setOf = <Item extends z.ZodType>(label: string, item: Item) =>
  z.array(item, `Give the ${label} as a list.`).overwrite((items) => [...new Set(items)]);

export const between = (message: string, min: number, max: number) =>
  z.number(message).min(min, message).max(max, message);

export const wholeBetween = (message: string, min: number, max: number) =>
  between(message, min, max).int(message);

export const latSchema = between('The latitude must be between -90 and 90.', -90, 90);
export const lonSchema = between('The longitude must be between -180 and 180.', -180, 180);

const INSTANT_MESSAGE = 'Give the time in ISO 8601 with its offset, such as 2027-06-12T19:00:00Z.';

export const instantSchema = z.iso
  .datetime({ offset: true, error: INSTANT_MESSAGE })
  .refine((text) => text >= '1970' && text < '9000', 'That year is out of range.');

export const languagesSchema = setOf(
  'languages',
  z
    .string('Give each language as its two-letter ISO 639-1 code.')
    .trim()
    .toLowerCase()
    .refine(isLanguageCode, 'Give each language as its two-letter ISO 639-1 code.'),
).max(LIMITS.languages.max, `Choose at most ${LIMITS.languages.max} languages.`);

/** A number in a query string. An empty value is a mistake, not zero. */
export const queryNumber = (number: z.ZodNumber) =>
  z.preprocess((value) => (typeof value === 'string' && value.trim() ? +value : value), number);

export const queryFlag = (name: string) => z.stringbool(`${name} must be true or false.`);

export const pageQuerySchema = z.object({
  limit: queryNumber(
    wholeBetween(`A page holds 1 to ${LIMITS.page.max} items.`, 1, LIMITS.page.max),
  ).default(LIMITS.page.default),
  cursor: z.string().max(400, 'That cursor is not valid. Start from the first page.').optional(),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const errorSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    retryAfterSec: z.number().optional(),
  }),
});
export type ErrorBody = z.output<typeof errorSchema>;

/** The first message for each field, as forms and 400 answers show them. */
export function fieldMessages(issues: readonly { path: PropertyKey[]; message: string }[]) {
  const fields: Record<string, string> = {};
  for (const { path, message } of issues) fields[String(path[0] ?? 'body')] ??= message;
  return fields;
}

export const metaSchema = z.object({
  contactEmail: z.string().nullable(),
  /** Where share links point. */
  publicUrl: z.string(),
  /** Whether a device that registers a push token is reached through it. */
  sendsPushes: z.boolean().optional(),
  /** Only on a demo server: where its samples are, for devices that are somewhere else. */
  homeTown: z
    .object({ name: z.string(), lat: z.number(), lon: z.number(), timezone: z.string() })
    .optional(),
});
export type Meta = z.output<typeof metaSchema>;
