// Makes and drops databases on the PostgreSQL server that TEST_DATABASE_URL names.
import pg from 'pg';

export async function administer(statement: string) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

export function urlOfDatabase(name: string) {
  const url = new URL(process.env.TEST_DATABASE_URL!);
  url.pathname = `/${name}`;
  return url.href;
}
