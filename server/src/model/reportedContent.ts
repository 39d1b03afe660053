// What a report is about, in the one shape that a profile and an activity share.
import { DAY_MS, LIMITS, STAND_IN_NAMES, type ReportedContent } from '@nearby/core';
import type { Selectable } from 'kysely';
import { after } from '../platform/clock';
import type { Db } from '../platform/db/database';
import type { ActivitiesTable, UsersTable } from '../platform/db/tables';

export type ReportedPerson = Pick<Selectable<UsersTable>, 'displayName' | 'photoUrl' | 'status'>;

type ReportedActivity = Pick<
  Selectable<ActivitiesTable>,
  'title' | 'description' | 'placeName' | 'address' | 'photoUrl' | 'cancelReason'
>;

/** A report can follow a number to an account that has no profile yet. */
export const nameOf = ({ displayName, status }: Omit<ReportedPerson, 'photoUrl'>) =>
  displayName ?? (status === 'deleted' ? STAND_IN_NAMES.deleted : STAND_IN_NAMES.new);

export const profileContent = (person: ReportedPerson): ReportedContent => ({
  name: nameOf(person),
  description: '',
  place: '',
  photoUrl: person.photoUrl,
});

export const activityContent = (activity: ReportedActivity): ReportedContent => ({
  name: activity.title,
  description: [
    activity.description,
    activity.cancelReason && `Cancelled: ${activity.cancelReason}`,
  ]
    .filter(Boolean)
    .join('\n\n'),
  place: [activity.placeName, activity.address].filter(Boolean).join(', '),
  photoUrl: activity.photoUrl,
});

/** The columns in which a report keeps its copy of the content. */
export const copyOf = (content: ReportedContent | undefined) => ({
  seenName: content?.name ?? null,
  seenDescription: content?.description ?? '',
  seenPlace: content?.place ?? '',
  seenPhotoUrl: content?.photoUrl ?? null,
});

export async function forgetDecidedCopies(db: Db, now: Date): Promise<void> {
  await db
    .updateTable('reports')
    .set({ ...copyOf(undefined), seenThread: null })
    .where((has) => has('seenName', 'is not', null).or('seenThread', 'is not', null))
    .where('decidedAt', '<=', after(now, -LIMITS.reportCopyDays * DAY_MS))
    .execute();
}
