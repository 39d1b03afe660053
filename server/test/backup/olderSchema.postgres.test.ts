import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { backUp } from '../../src/app/backup/backUp';
import { appliedMigrations } from '../../src/platform/db/migrate';
import { restore } from '../../src/app/backup/restore';
import { withSource, withTarget } from '../../src/app/backup/storage';
import { applyMigrations } from '../../src/platform/db/migrate';
import { migrations } from '../../src/platform/db/migrations';
import { freshStorage } from '../support';
import { jobOn, newFile } from './support';

// New embedded databases are slow to make, and the steps are the same on both.
test('an older backup is loaded at its version, then migrated', async () => {
  const old = jobOn(await freshStorage({ migrated: false }));
  await withTarget(old, async (db) => {
    await applyMigrations(db, Object.keys(migrations).slice(0, 3));
    await sql`
      insert into users (id, phone, display_name, birth_date, gender, languages, created_at)
      select gen_random_uuid(), '+1201555010' || n, 'Person ' || n, '1990-01-01', 'man', '{en}',
        '2026-01-01' from generate_series(1, 2) n;
      insert into blocks select min(id::text)::uuid, max(id::text)::uuid, '2026-01-01' from users;
      create table "MyNotes" as select 1 as note`.execute(db);
  });
  const file = await newFile();
  await backUp(old, file);
  expect(await withSource(old, appliedMigrations)).toHaveLength(3);

  const alreadyNewer = restore(jobOn(await freshStorage()), file);
  await expect(alreadyNewer).rejects.toThrow('set up by a later release');

  const target = jobOn(await freshStorage({ migrated: false }));
  expect(await restore(target, file)).toMatchObject({ unknownTables: ['MyNotes'] });
  expect(await withSource(target, appliedMigrations)).toEqual(Object.keys(migrations));
  // A later migration fills this column in, for the blocks that it finds.
  expect(
    await withSource(target, (db) => db.selectFrom('blocks').select('seenName').execute()),
  ).toEqual([{ seenName: expect.stringMatching(/^Person \d$/) }]);
});
