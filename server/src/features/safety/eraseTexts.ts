// Clears the texts that outlive an account of what could tell whose it was.
import { LIMITS } from '@nearby/core';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { striker } from './mentions';

interface Leaver {
  id: string;
  phone: string;
  displayName: string | null;
}

/** An entry about an edit quotes the place as it was then. */
const PLAIN_EDIT = 'The host changed this activity.';

/** The only record of earlier names is what blockers and reporters saw. */
async function namesSeen(db: Db, id: string) {
  const { rows } = await sql<{ seenName: string | null }>`
    select seen_name from blocks where blocked_id = ${id}
    union select seen_name from reports where subject_id = ${id} and target_type = 'user'
  `.execute(db);
  return rows.map((row) => row.seenName);
}

/** Guests keep what it was called and where it was. */
async function clearHosted(db: Db, { id, phone, displayName }: Leaver) {
  const strike = striker(phone, [displayName, ...(await namesSeen(db, id))]);
  const hosted = await db
    .selectFrom('activities')
    .select(['id', 'title', 'placeName', 'address'])
    .where('hostId', '=', id)
    .execute();
  const cleared = hosted.map((activity) => ({
    id: activity.id,
    title: strike(activity.title, LIMITS.title),
    place: strike(activity.placeName, LIMITS.placeName),
    address: strike(activity.address, LIMITS.address),
  }));
  await sql`
    update activities a
    set title = c.title, description = '', place_name = c.place, address = c.address
    from json_to_recordset(${JSON.stringify(cleared)})
      c (id uuid, title text, place text, address text)
    where a.id = c.id`.execute(db);
  await sql`
    update notifications n set detail = ${PLAIN_EDIT}
    from activities a where a.host_id = ${id} and n.activity_id = a.id and n.detail <> ''
  `.execute(db);
}

/** Moderators still need these, so only the name and the number go. */
async function clearReports(db: Db, { id, phone, displayName }: Leaver) {
  const reports = await db
    .selectFrom('reports')
    .select(['id', 'targetId', 'note', 'seenName', 'seenDescription', 'seenPlace'])
    .where((report) => report.or([report('subjectId', '=', id), report('reporterId', '=', id)]))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const cleared = reports.map((report) => {
    const isOfProfile = report.targetId === id;
    // Not every earlier name, or renaming again and again could blank the evidence.
    const strike = striker(phone, [displayName, isOfProfile ? report.seenName : null]);
    return {
      id: report.id,
      note: strike(report.note, LIMITS.reportNote),
      name: isOfProfile ? null : report.seenName && strike(report.seenName),
      description: strike(report.seenDescription),
      place: strike(report.seenPlace),
    };
  });
  await sql`
    update reports r
    set note = c.note, seen_name = c.name, seen_description = c.description, seen_place = c.place
    from json_to_recordset(${JSON.stringify(cleared)})
      c (id uuid, note text, name text, description text, place text)
    where r.id = c.id`.execute(db);
}

/** Call it while blocks and reports still hold the names that they saw. */
export async function eraseTexts(db: Db, person: Leaver): Promise<void> {
  await clearHosted(db, person);
  await clearReports(db, person);
}
