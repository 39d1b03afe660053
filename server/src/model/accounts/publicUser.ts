// The only shape in which one person is shown to another.
import {
  ageGroupOn,
  namedPersonSchema,
  publicUserSchema,
  STAND_IN_NAMES,
  utcDate,
  type NamedPerson,
  type PublicUser,
} from '@nearby/core';
import type { Selectable } from 'kysely';
import { rowJson } from '../../platform/db/rowJson';
import type { UsersTable } from '../../platform/db/tables';

/** Each is the column of its name. Those left out are worked out by `toPublicUser`. */
const SHOWN = publicUserSchema.keyof().exclude(['ageGroup', 'memberSince']).options;
const FIELDS = [...SHOWN, 'birthDate', 'createdAt'] as const;

/** Holds the birth date, so it must pass through `toPublicUser` before it leaves the server. */
export type PersonRow = Pick<
  Omit<Selectable<UsersTable>, 'createdAt'> & { createdAt: string },
  (typeof FIELDS)[number]
>;

export const namedPersonJson = (alias: string) =>
  rowJson<NamedPerson>(alias, namedPersonSchema.keyof().options);

/** For the `users` row named `alias`. */
export const personJson = (alias: string) => rowJson<PersonRow>(alias, FIELDS);

const NO_TAGS = { friendly: 0, punctual: 0, fun: 0, trustworthy: 0, helpful: 0, respectful: 0 };
const NO_STARS = { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 };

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
  reviewedActivityCount: row.reviewedActivityCount,
  positiveCount: row.positiveCount,
  negativeCount: row.negativeCount,
  tagCounts: { ...NO_TAGS, ...row.tagCounts },
  starCounts: { ...NO_STARS, ...row.starCounts },
  activitiesAttended: row.activitiesAttended,
  activitiesHosted: row.activitiesHosted,
  activitiesMissed: row.activitiesMissed,
  memberSince: row.createdAt.slice(0, 7),
});
