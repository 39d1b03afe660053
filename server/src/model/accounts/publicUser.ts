// The only shape in which one person is shown to another.
import {
  ageGroupOn,
  publicUserSchema,
  STAND_IN_NAMES,
  utcDate,
  type PublicUser,
} from '@nearby/core';
import type { Selectable } from 'kysely';
import { rowJson } from '../../platform/db/rowJson';
import type { UsersTable } from '../../platform/db/tables';

/** Each is the column of its name. Those left out are worked out by `toPublicUser`. */
const SHOWN = publicUserSchema.keyof().exclude(['ageGroup']).options;
const FIELDS = [...SHOWN, 'birthDate'] as const;

/** Holds the birth date, so it must pass through `toPublicUser` before it leaves the server. */
export type PersonRow = Pick<Selectable<UsersTable>, (typeof FIELDS)[number]>;

/** For the `users` row named `alias`. */
export const personJson = (alias: string) => rowJson<PersonRow>(alias, FIELDS);

const NO_TAGS = { friendly: 0, punctual: 0, fun: 0, trustworthy: 0, helpful: 0, respectful: 0 };

export const toPublicUser = (row: PersonRow, now: Date): PublicUser => ({
  id: row.id,
  displayName: row.displayName ?? STAND_IN_NAMES.deleted,
  photoUrl: row.photoUrl,
  ageGroup: row.birthDate === null ? null : ageGroupOn(row.birthDate, utcDate(now)),
  languages: row.languages,
  phoneVerified: row.phoneVerified,
  trustScore: row.trustScore,
  ratingAvg: row.ratingAvg,
  ratingCount: row.ratingCount,
  reviewerCount: row.reviewerCount,
  positiveCount: row.positiveCount,
  negativeCount: row.negativeCount,
  tagCounts: { ...NO_TAGS, ...row.tagCounts },
  activitiesAttended: row.activitiesAttended,
  activitiesHosted: row.activitiesHosted,
});
