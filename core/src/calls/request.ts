// What a client hands to a call and gets back, and the HTTP request that this makes.
import type * as z from 'zod';
import type { Method } from './call';
import type { CallName, Calls } from './index';

/** A query is given as the values that the server reads, and may leave out what has a default. */
type QueryValues<Schema> = {
  [Key in keyof z.input<Schema>]: z.output<Schema>[Key & keyof z.output<Schema>];
};

type Part<Name extends string, Value> = object extends Value
  ? { [Key in Name]?: Value }
  : { [Key in Name]: Value };

type InputOf<Call> = (Call extends { params: infer Schema }
  ? { params: z.input<Schema> }
  : { params?: never }) &
  (Call extends { query: infer Schema } ? Part<'query', QueryValues<Schema>> : { query?: never }) &
  (Call extends { headers: infer Schema } ? { headers?: z.input<Schema> } : { headers?: never }) &
  (Call extends { body: infer Schema } ? { body: z.input<Schema> } : { body?: never });

export type CallInput<Name extends CallName> = InputOf<Calls[Name]>;
export type CallQuery<Name extends CallName> = NonNullable<CallInput<Name>['query']>;
export type CallBody<Name extends CallName> = CallInput<Name>['body'];
export type CallAnswer<Name extends CallName> = Calls[Name] extends { answer: infer Schema }
  ? z.output<Schema>
  : unknown;

/** The arguments after a call's name: its input can be left out when all of it is optional. */
export type CallArguments<Name extends CallName, Options = unknown> =
  object extends CallInput<Name>
    ? [input?: CallInput<Name> & Options]
    : [input: CallInput<Name> & Options];

export function methodAndPath(name: CallName) {
  const [method, path] = name.split(' ') as [Method, string];
  return { method, path };
}

export interface AnyInput {
  params?: Record<string, string>;
  query?: object;
  headers?: object;
  body?: unknown;
}

/** A list in a query is written with commas. */
export function requestLine(name: CallName, { params = {}, query = {} }: AnyInput) {
  const { method, path } = methodAndPath(name);
  const filled = path.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(params[key] ?? ''));
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`)
    .join('&');
  return { method, url: search ? `${filled}?${search}` : filled };
}
