// What anyone with the link may know of an activity: no exact place, and no people.
import {
  CATEGORY_GRADIENTS,
  CATEGORY_LABELS,
  formatFixedStart,
  hasStarted,
  idSchema,
  restrictionLabels,
  spotsLeftInWords,
  statusAt,
} from '@nearby/core';
import type { Context } from '../../model/context';
import { townAt } from '../../model/places/townAt';
import type { SharedActivity } from './sharePage';

export async function findPublic(context: Context, id: string) {
  if (!idSchema.safeParse(id).success) return undefined;
  const row = await context.database.db
    .selectFrom('activities as a')
    .innerJoin('users as host', 'host.id', 'a.hostId')
    .selectAll('a')
    .where('a.id', '=', id)
    .where('a.status', '<>', 'hidden')
    .where('host.status', '=', 'active')
    .executeTakeFirst();
  if (!row) return undefined;

  const { title, category, photoUrl, timezone, spots, joinedCount } = row;
  const { ageGroups, genders, languages } = row;
  return {
    ...{ id, title, category, photoUrl, timezone, spots, joinedCount },
    ...{ ageGroups, genders, languages },
    startAt: row.startAt.toISOString(),
    status: statusAt(row, context.clock.now()),
    town: await townAt(context, row),
  };
}

type PublicActivity = NonNullable<Awaited<ReturnType<typeof findPublic>>>;

function noticeOf(activity: PublicActivity, now: Date) {
  if (activity.status === 'cancelled') return 'Cancelled';
  if (activity.status === 'completed') return 'Ended';
  if (hasStarted(activity, now)) return 'Started';
  return activity.joinedCount < activity.spots ? null : 'Full';
}

export function toShared(activity: PublicActivity, now: Date): SharedActivity {
  const { id, title, photoUrl, status, town } = activity;
  const notice = noticeOf(activity, now);
  const category = CATEGORY_LABELS[activity.category];
  const when = formatFixedStart(activity.startAt, activity.timezone);
  return {
    ...{ id, title, photoUrl, category, when, town, notice },
    gradient: CATEGORY_GRADIENTS[activity.category].join(),
    spotsLeft: notice ? null : spotsLeftInWords(activity),
    restrictions: restrictionLabels(activity).map(({ label }) => label),
    isCancelled: status === 'cancelled',
    summary: [notice, category, when, town].filter(Boolean).join(' · '),
  };
}
