// Which photos are served. An address needs no token, so it ends when nothing shows its photo.
import path from 'node:path';
import { fullPhotoUrl, idSchema, smallPhotoUrl } from '@nearby/core';
import { sql } from 'kysely';
import { readPrepared } from '../../platform/db/readPrepared';
import type { Context } from '../context';

/** For `media m`. One that has never been used is a form's preview. */
const isServed = sql`(not m.was_used
  or exists (select from users where id = m.owner_id and photo_url = m.url and status = 'active')
  or exists (select from activities
    where host_id = m.owner_id and photo_url = m.url and status <> 'hidden'))`;

/** The address in `column`, or null if it no longer leads to a photo. */
export const whileServed = (column: string) =>
  sql<string | null>`(select m.url from media m where m.url = ${sql.ref(column)} and ${isServed})`;

/** A report's copy of a photo is served under the report's id, which only moderators learn. */
export const evidenceUrl = (reportId: string) => `/media/${reportId}.jpg`;

function storedUnder(url: string) {
  const { data: reportId } = idSchema.safeParse(path.basename(url, '.jpg'));
  return reportId
    ? sql<{ url: string | null }>`select seen_photo_url as url from reports where id = ${reportId}`
    : sql<{ url: string | null }>`select url from media m where url = ${url} and ${isServed}`;
}

export async function readPhoto({ database, media }: Context, url: string) {
  const fullUrl = fullPhotoUrl(url);
  const [photo] = await readPrepared(database, storedUnder(fullUrl));
  if (!photo?.url) return undefined;
  return media.read(url === fullUrl ? photo.url : smallPhotoUrl(photo.url));
}
