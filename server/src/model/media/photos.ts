// Who owns which photo: uploading, checking ownership, and erasing.
import { randomBytes } from 'node:crypto';
import { DAY_MS, LIMITS, smallPhotoUrl } from '@nearby/core';
import { sql } from 'kysely';
import { lockedOut, signInRequired } from '../accounts/sessions';
import { after } from '../../platform/clock';
import type { Context } from '../context';
import { assertUnderDailyLimit } from '../dailyLimit';
import { assertRoom } from '../../platform/dataFolder';
import type { Db } from '../../platform/db/database';
import { invalidField } from '../../platform/http/errors';
import type { MediaStore } from './mediaStore';

const CLEAN_UP_BATCH = 500;

/** For `media m`. */
const noReportHasIt = sql<boolean>`not exists (select from reports where seen_photo_url = m.url)`;

async function ownsPhoto(db: Db, ownerId: string, url: string): Promise<boolean> {
  const photo = db.selectFrom('media').select('url').where('url', '=', url);
  return Boolean(await photo.where('ownerId', '=', ownerId).executeTakeFirst());
}

async function removeFiles(media: MediaStore, photos: { url: string }[]): Promise<void> {
  const urls = photos.flatMap(({ url }) => [url, smallPhotoUrl(url)]);
  await Promise.all(urls.map((url) => media.remove(url)));
}

/** Calls `receive` only if the photo would be kept. */
export async function uploadPhoto(
  context: Context,
  ownerId: string,
  receive: () => Promise<{ full: Buffer; small: Buffer }>,
) {
  const { database, clock, media, settings } = context;
  assertRoom(settings.dataDir);
  const createdAt = clock.now();
  await assertUnderDailyLimit(database.db, 'photos', ownerId, createdAt);
  const { full, small } = await receive();
  const url = `/media/${randomBytes(16).toString('hex')}.jpg`;

  // The row comes before the files, so that no crash can leave a file that nobody owns.
  await database.transact(async ({ db }) => {
    const owner = db.selectFrom('users').select('status').where('id', '=', ownerId);
    const { status } = await owner.forNoKeyUpdate().executeTakeFirstOrThrow();
    if (status !== 'active') throw lockedOut(context, status);
    await assertUnderDailyLimit(db, 'photos', ownerId, createdAt);
    await db.insertInto('media').values({ url, ownerId, createdAt }).execute();
  });
  await Promise.all([media.save(url, full), media.save(smallPhotoUrl(url), small)]);
  if (await ownsPhoto(database.db, ownerId, url)) return { url };

  // The account was deleted while the files were being written.
  await removeFiles(media, [{ url }]);
  throw signInRequired();
}

/** Call it in the transaction that puts the photo on a profile or an activity. None is fine too. */
export async function claimPhoto(db: Db, ownerId: string, url: string | null | undefined) {
  if (!url) return;
  const claimed = await db
    .updateTable('media')
    .set({ wasUsed: true })
    .where('url', '=', url)
    .where('ownerId', '=', ownerId)
    .returning('url')
    .executeTakeFirst();
  if (claimed) return;
  const message = 'The photo must be one that you uploaded. Choose it again.';
  throw invalidField('photoUrl', message, 'unknown_photo');
}

/**
 * Takes a person's photos off their activities, and erases all that no report has. Call it as
 * the last step of a transaction: removed files do not roll back.
 */
export async function erasePhotos(db: Db, media: MediaStore, ownerId: string): Promise<void> {
  await db
    .updateTable('activities')
    .set({ photoUrl: null })
    .where('hostId', '=', ownerId)
    .where('photoUrl', 'is not', null)
    .execute();
  const photos = db.deleteFrom('media as m').where('ownerId', '=', ownerId).where(noReportHasIt);
  await removeFiles(media, await photos.returning('url').execute());
}

/** None goes in its first day, in which it counts towards the limit on uploads. */
export async function removeUnusedPhotos({ database, clock, media }: Context): Promise<void> {
  const unused = sql<{ url: string }>`
    delete from media where url in (
      select url from media m
      where created_at < ${after(clock.now(), -DAY_MS)}
        and (was_used or created_at < ${after(clock.now(), -LIMITS.photo.unusedDays * DAY_MS)})
        and not exists (select from users where id = m.owner_id and photo_url = m.url)
        and not exists (select from activities where host_id = m.owner_id and photo_url = m.url)
        and not exists (select from series
          where host_id = m.owner_id and template->>'photoUrl' = m.url)
        and ${noReportHasIt}
      limit ${CLEAN_UP_BATCH})
    returning url`;
  const removeBatch = () =>
    database.transact(async ({ db }) => {
      const { rows } = await unused.execute(db);
      await removeFiles(media, rows);
      return rows.length;
    });
  while ((await removeBatch()) === CLEAN_UP_BATCH);
}
