// What publishing and editing share: checks that need the server, and columns that it derives.
import { geohash, startProblem, type ActivityFields, type Point } from '@nearby/core';
import type { Db } from '../../platform/db/database';
import { invalidField } from '../../platform/http/errors';
import type { HeldActivity } from '../../model/roster/heldActivity';
import { claimPhoto } from '../../model/media/photos';
import { timezoneAt } from '../../model/places/timezone';

export const fieldsOf = (row: HeldActivity['activity']): ActivityFields => ({
  ...row,
  startAt: row.startAt.toISOString(),
});

export const placeColumns = (place: Point) => ({
  timezone: timezoneAt(place),
  geohash5: geohash(place, 5),
});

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
