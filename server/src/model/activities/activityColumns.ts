// From what a host sent to the columns that hold it, and back. The place columns are always public:
// an address for guests only is in `guestPlace` alone, so no index, cursor or notice can hold it.
import {
  activityFieldsSchema,
  geohash,
  searchColumns,
  standInPoint,
  type ActivityFields,
  type Point,
} from '@nearby/core';
import type { Selectable } from 'kysely';
import type { ActivitiesTable } from '../../platform/db/tables';
import type { Context } from '../context';
import { timezoneAt } from '../places/timezone';
import { areaAt } from '../places/townAt';

/** The same for every door in one cell, its zone included: a border may run through the cell. */
export async function standInFor(context: Pick<Context, 'settings'>, door: Point) {
  const centre = standInPoint(door);
  return { ...centre, ...(await areaAt(context, centre)), timezone: timezoneAt(centre) };
}

export async function activityColumns(context: Pick<Context, 'settings'>, fields: ActivityFields) {
  const { placeName, address, lat, lon } = fields;
  const door = { placeName, address, lat, lon, timezone: timezoneAt(fields) };
  const isPrivate = fields.placeVisibility === 'guests';
  const shown = { ...fields, ...(isPrivate ? await standInFor(context, door) : door) };
  return {
    ...shown,
    ...searchColumns(shown),
    startAt: new Date(fields.startAt),
    geohash5: geohash(shown, 5),
    guestPlace: isPrivate ? door : null,
  };
}

/** What the host sent, with the door. */
export function fieldsOf(row: Selectable<ActivitiesTable>): ActivityFields {
  const whole = { ...row, ...row.guestPlace, startAt: row.startAt.toISOString() };
  const sent = activityFieldsSchema.keyof().options.map((field) => [field, whole[field]]);
  return Object.fromEntries(sent) as ActivityFields;
}
