// What publishing and editing share: the checks that need the server.
import { startProblem, type ActivityFields } from '@nearby/core';
import type { Db } from '../../platform/db/database';
import { invalidField } from '../../platform/http/errors';
import { claimPhoto } from '../../model/media/photos';

/** For an edit, `fields` holds only what changes: an old start may stay, however near it is. */
export async function checkFields(
  db: Db,
  hostId: string,
  { startAt, photoUrl }: Partial<ActivityFields>,
  now: Date,
) {
  const problem = startAt && startProblem(startAt, now);
  if (problem) throw invalidField('startAt', problem);
  await claimPhoto(db, hostId, photoUrl);
}
