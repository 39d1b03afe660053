// What a report is about, in the one shape that a profile and an activity share.
import type { ReportedContent } from '@nearby/core';
import type { Selectable } from 'kysely';
import type { ActivitiesTable, UsersTable } from '../platform/db/tables';
import { DELETED_NAME } from './accounts/publicUser';

export type ReportedPerson = Pick<Selectable<UsersTable>, 'displayName' | 'photoUrl' | 'status'>;

type ReportedActivity = Pick<
  Selectable<ActivitiesTable>,
  'title' | 'description' | 'placeName' | 'address' | 'photoUrl'
>;

/** A report can follow a number to an account that has no profile yet. */
export const nameOf = ({ displayName, status }: Omit<ReportedPerson, 'photoUrl'>) =>
  displayName ?? (status === 'deleted' ? DELETED_NAME : 'New account');

export const profileContent = (person: ReportedPerson): ReportedContent => ({
  name: nameOf(person),
  description: '',
  place: '',
  photoUrl: person.photoUrl,
});

export const activityContent = (activity: ReportedActivity): ReportedContent => ({
  name: activity.title,
  description: activity.description,
  place: [activity.placeName, activity.address].filter(Boolean).join(', '),
  photoUrl: activity.photoUrl,
});
