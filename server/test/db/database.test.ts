import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import { migrate } from '../../src/platform/db/migrate';
import { serverWithOwnStorage } from '../support';

const { context, db } = await serverWithOwnStorage();
const { database } = context;
await sql`create table notes (id integer primary key, body text)`.execute(db);

const noteIds = async () =>
  (await database.prepared<{ id: number }>('select id from notes order by id', [])).map(
    (n) => n.id,
  );
const failWith = (code: string) =>
  sql.raw(`do $$ begin raise exception 'failed' using errcode = '${code}'; end $$`);

test('values make the round trip alike through the query builder and prepared statements', async () => {
  const row = {
    birthDate: '1990-05-01',
    bigCount: 2 ** 40,
    startAt: new Date('2027-06-12T23:00:00.123Z'),
    someWords: ['a "b"', 'c,d', '\\', 'NULL', '😀'],
    tagCounts: { snake_key: [1] },
    rawBytes: Buffer.from([0, 255]),
    isSet: false,
    nothing: null,
  };
  const { birthDate, bigCount, startAt, someWords, tagCounts, rawBytes, isSet, nothing } = row;
  const query = sql`select ${birthDate}::date birth_date, ${bigCount}::int8 big_count,
    ${startAt}::timestamptz start_at, ${someWords}::text[] some_words, ${tagCounts}::jsonb tag_counts,
    ${rawBytes}::bytea raw_bytes, ${isSet}::boolean is_set, ${nothing}::text as nothing`;
  const { sql: text, parameters } = query.compile(db);

  expect((await query.execute(db)).rows).toEqual([row]);
  expect(await database.prepared(text, parameters)).toEqual([row]);
  expect(await database.prepared(text, parameters)).toEqual([row]);
});

test('the connection outlives every kind of SQL error', async () => {
  for (let round = 0; round < 3; round++) {
    await expect(database.prepared('selec 1', [])).rejects.toMatchObject({ code: '42601' });
    const divide = (by: unknown) => database.prepared('select 6 / $1::int as result', [by]);
    await expect(divide(0)).rejects.toMatchObject({ code: '22012' });
    await expect(divide('x')).rejects.toMatchObject({ code: '22P02' });
    await expect(sql`select nope(${1})`.execute(db)).rejects.toMatchObject({ code: '42883' });
    expect(await divide(2)).toEqual([{ result: 3 }]);
  }
});

describe('transact', () => {
  test('runs effects after a commit, and keeps nothing of a rollback', async () => {
    const effect = vi.fn();
    const insert = (...ids: number[]) =>
      database.transact(async (tx) => {
        tx.afterCommit(effect);
        for (const id of ids) await sql`insert into notes values (${id})`.execute(tx.db);
        expect(effect).not.toHaveBeenCalled();
      });

    await expect(insert(1, 1)).rejects.toMatchObject({ code: '23505', constraint: 'notes_pkey' });
    expect(await noteIds()).toEqual([]);
    await insert(1, 2);
    expect(await noteIds()).toEqual([1, 2]);
    expect(effect).toHaveBeenCalledOnce();
  });

  test('tries again after a deadlock, with only the last try’s effects', async () => {
    const effect = vi.fn();
    let tries = 0;
    await database.transact(async (tx) => {
      tx.afterCommit(effect);
      if (++tries < 3) await failWith('40P01').execute(tx.db);
    });
    expect(tries).toBe(3);
    expect(effect).toHaveBeenCalledOnce();
  });

  test('gives up after five tries', async () => {
    const work = vi.fn((tx) => failWith('40001').execute(tx.db));
    await expect(database.transact(work)).rejects.toMatchObject({ code: '40001' });
    expect(work).toHaveBeenCalledTimes(5);
  });
});

test('a database from a newer release is refused', async () => {
  await sql`insert into schema_migrations values ('999-future')`.execute(db);
  await expect(migrate(database)).rejects.toThrow('newer release');
});
