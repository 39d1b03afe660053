// Reads the API document into operations, each with every field that a request can carry.
export interface Schema {
  type?: string;
  format?: string;
  pattern?: string;
  enum?: unknown[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  minimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
  maxItems?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
}

/** A request's own parts, as one value, so that a path of keys names any field in it. */
export interface Parts {
  path: Record<string, unknown>;
  query: Record<string, unknown>;
  header: Record<string, unknown>;
  body?: unknown;
}

export interface Operation {
  name: string;
  method: string;
  template: string;
  isUpload: boolean;
  /** Describes `Parts`. */
  schema: Schema;
}

export interface Field {
  keys: (string | number)[];
  schema: Schema;
}

interface Documented {
  parameters?: { in: string; name: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

export type Paths = Record<string, Record<string, Documented>>;

function schemaOf({ parameters = [], requestBody }: Documented): Schema {
  const properties: Record<string, Schema> = {};
  for (const place of ['path', 'query', 'header']) {
    const here = parameters.filter((parameter) => parameter.in === place);
    properties[place] = {
      type: 'object',
      properties: Object.fromEntries(here.map(({ name, schema }) => [name, schema])),
      required: here.filter(({ required }) => required).map(({ name }) => name),
    };
  }
  const [content] = Object.values(requestBody?.content ?? {});
  if (content) properties.body = content.schema;
  return { type: 'object', properties, required: Object.keys(properties) };
}

export const operationsOf = (paths: Paths): Operation[] =>
  Object.entries(paths).flatMap(([template, methods]) =>
    Object.entries(methods).map(([method, documented]) => ({
      name: `${method.toUpperCase()} ${template}`,
      method: method.toUpperCase(),
      template,
      isUpload: 'multipart/form-data' in (documented.requestBody?.content ?? {}),
      schema: schemaOf(documented),
    })),
  );

/** Of a schema that allows several shapes, the first. */
export const firstShape = (schema: Schema): Schema => (schema.anyOf ?? schema.oneOf)?.[0] ?? schema;

function fieldsUnder(given: Schema, keys: Field['keys']): Field[] {
  const schema = firstShape(given);
  const children = schema.items ? [[0, schema.items] as const] : [];
  return [...children, ...Object.entries(schema.properties ?? {})].flatMap(([key, child]) => [
    { keys: [...keys, key], schema: firstShape(child) },
    ...fieldsUnder(child, [...keys, key]),
  ]);
}

export const fieldsOf = ({ schema }: Operation) =>
  fieldsUnder(schema, []).filter(({ keys }) => keys.length > 1 || keys[0] === 'body');

/** A copy of `value` in which the field at `keys` is replaced. */
export function withField<Value>(value: Value, keys: Field['keys'], replacement: unknown): Value {
  const [key, ...rest] = keys;
  if (key === undefined) return replacement as Value;
  const copy = Object.assign(typeof key === 'number' ? [] : {}, value);
  const inner = (copy as Record<string, unknown>)[key];
  return Object.assign(copy, { [key]: withField(inner, rest, replacement) }) as Value;
}
