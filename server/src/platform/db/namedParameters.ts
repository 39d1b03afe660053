// A prepared statement's parameters as one row, so that its SQL reads them by name.
import { sql } from 'kysely';

type Parameter<Source> = [sqlType: string, valueIn: (source: Source) => unknown];

export function namedParameters<Source>(parameters: Record<string, Parameter<Source>>) {
  const entries = Object.entries(parameters);
  const columns = entries.map(([name, [type]], index) => `$${index + 1}::${type} as ${name}`);
  return {
    row: sql.raw(`(select ${columns.join(', ')})`),
    valuesOf: (source: Source) => entries.map(([, [, valueIn]]) => valueIn(source)),
  };
}
