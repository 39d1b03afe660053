// Erases, each field whole, what a person wrote into the activities that outlive their account.
import { CATEGORY_LABELS } from '@nearby/core';
import { sql } from 'kysely';
import { standInFor } from '../../model/activities/activityColumns';
import type { Context } from '../../model/context';
import type { Db } from '../../platform/db/database';

export async function eraseTexts(context: Context, db: Db, hostId: string): Promise<void> {
  const hosted = await db
    .selectFrom('activities')
    .select(['id', 'category', 'lat', 'lon'])
    .where('hostId', '=', hostId)
    .execute();
  const erased = await Promise.all(
    hosted.map(async ({ id, category, ...place }) => ({
      id,
      title: CATEGORY_LABELS[category],
      ...(await standInFor(context, place)),
    })),
  );
  await sql`
    update activities a set title = e.title, description = '', cancel_reason = '',
      words = '', guest_place = null,
      place_name = e."placeName", address = e.address, lat = e.lat, lon = e.lon
    from json_to_recordset(${JSON.stringify(erased)})
      e (id uuid, title text, "placeName" text, address text, lat float8, lon float8)
    where a.id = e.id`.execute(db);
  // An entry about an edit quotes the place and the description as they were then.
  await sql`
    update notifications n set detail = ''
    from activities a
    where a.host_id = ${hostId} and n.activity_id = a.id and n.actor_id = a.host_id
      and n.detail <> ''`.execute(db);
}
