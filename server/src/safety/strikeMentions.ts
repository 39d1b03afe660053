// Strikes a person's name and number from the texts that outlive their account.
import { LIMITS } from '@nearby/core';
import { sql } from 'kysely';
import type { Db } from '../db/database';

interface Mentioned {
  id: string;
  phone: string;
  displayName: string | null;
}

/** As long as the shortest title. */
const STRUCK = '•••';
const NUMBER_GAP = '[ ()./-]*';
/** The end of a number is the same however its country and area are written. */
const TELLING_DIGITS = 7;

/** A PostgreSQL pattern for the number however it is spaced, and the name as a word of its own. */
function mentionPattern({ phone, displayName }: Mentioned) {
  const ending = [...phone.slice(-TELLING_DIGITS)].join(NUMBER_GAP);
  const number = `[+(]*(?:[0-9]${NUMBER_GAP}){0,10}${ending}`;
  if (!displayName) return number;
  const name = displayName.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return `${number}|(?<![a-z0-9])${name}(?![a-z0-9])`;
}

/** In what they hosted, the inbox entries about it, and the reports by or about them. */
export async function strikeMentions(db: Db, person: Mentioned): Promise<void> {
  const pattern = mentionPattern(person);
  const struck = (column: string) =>
    sql<string>`regexp_replace(${sql.ref(column)}, ${pattern}, ${STRUCK}, 'gi')`;
  const struckWithin = (column: string, { max }: { max: number }) =>
    sql<string>`left(${struck(column)}, ${sql.lit(max)})`;

  await db
    .updateTable('activities')
    .set({
      title: struckWithin('title', LIMITS.title),
      description: struckWithin('description', LIMITS.description),
      placeName: struckWithin('placeName', LIMITS.placeName),
      address: struckWithin('address', LIMITS.address),
    })
    .where('hostId', '=', person.id)
    .execute();

  await sql`
    update notifications n set detail = ${struck('n.detail')}
    from activities a where a.host_id = ${person.id} and n.activity_id = a.id and n.detail <> ''
  `.execute(db);

  await db
    .updateTable('reports')
    .set({
      note: struckWithin('note', LIMITS.reportNote),
      seenName: struck('seenName'),
      seenDescription: struck('seenDescription'),
      seenPlace: struck('seenPlace'),
    })
    .where((report) =>
      report.or([report('subjectId', '=', person.id), report('reporterId', '=', person.id)]),
    )
    .execute();
}
