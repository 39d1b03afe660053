// The only shape in which one person is shown to another.
import { ageGroupOn, utcDate, type PublicUser } from '@nearby/core';
import { sql, type Selectable } from 'kysely';
import type { UsersTable } from '../db/tables';

const COLUMNS = {
  id: 'id',
  displayName: 'display_name',
  photoUrl: 'photo_url',
  birthDate: 'birth_date',
  languages: 'languages',
  phoneVerified: 'phone_verified',
  trustScore: 'trust_score',
  ratingAvg: 'rating_avg',
  ratingCount: 'rating_count',
  reviewerCount: 'reviewer_count',
  positiveCount: 'positive_count',
  negativeCount: 'negative_count',
  tagCounts: 'tag_counts',
  activitiesAttended: 'activities_attended',
  activitiesHosted: 'activities_hosted',
} as const;

/** Holds the birth date, so it must pass through `toPublicUser` before it leaves the server. */
export type PersonRow = Pick<Selectable<UsersTable>, keyof typeof COLUMNS>;

/** The `users` row named `alias` as one JSON column. */
export function personJson(alias: string) {
  const pairs = Object.entries(COLUMNS).map(([key, column]) => `'${key}', ${alias}.${column}`);
  return sql<PersonRow>`json_build_object(${sql.raw(pairs.join(', '))})`;
}

export const DELETED_NAME = 'Deleted account';

const NO_TAGS = { friendly: 0, punctual: 0, fun: 0, trustworthy: 0, helpful: 0, respectful: 0 };

export const toPublicUser = (row: PersonRow, now: Date): PublicUser => ({
  id: row.id,
  displayName: row.displayName ?? DELETED_NAME,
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
