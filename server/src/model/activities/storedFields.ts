// An activity's `as_json`, which a trigger keeps up to date: its fields as an array, without names.
import type { Activity } from '@nearby/core';

export type ActivityFields = Omit<Activity, 'host' | 'distanceKm' | 'viewer'>;

/** The order is that of the trigger's function, `activities_as_json`. */
export const unpackFields = (stored: readonly unknown[]) =>
  ({
    id: stored[0],
    hostId: stored[1],
    category: stored[2],
    title: stored[3],
    description: stored[4],
    photoUrl: stored[5],
    startAt: stored[6],
    durationMin: stored[7],
    timezone: stored[8],
    placeName: stored[9],
    address: stored[10],
    lat: stored[11],
    lon: stored[12],
    geohash5: stored[13],
    spots: stored[14],
    joinedCount: stored[15],
    ageGroups: stored[16],
    genders: stored[17],
    languages: stored[18],
    status: stored[19],
    updatedAt: stored[20],
  }) satisfies Record<keyof ActivityFields, unknown> as ActivityFields;

/** A row with `fields`, as the database gives it. */
export type Packed<Row> = Omit<Row, 'fields'> & { fields: unknown[] };

export const unpackCard = <Row extends { fields: unknown[] }>(
  row: Row,
): Omit<Row, 'fields'> & { fields: ActivityFields } => ({
  ...row,
  fields: unpackFields(row.fields),
});
