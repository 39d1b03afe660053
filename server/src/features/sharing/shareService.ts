// What anyone with the link may know of an activity: no exact place, and no people.
import {
  CATEGORY_LABELS,
  formatFixedStart,
  idSchema,
  statusAt,
  type ActivityPreview,
  type ActivityStatus,
} from '@nearby/core';
import type { Context } from '../../model/context';
import { townAt } from '../../model/places/townAt';
import type { SharedActivity } from './sharePage';

const NOTICES: Partial<Record<ActivityStatus, string>> = {
  cancelled: 'Cancelled',
  completed: 'Ended',
};

export async function findPreview(
  context: Context,
  id: string,
): Promise<ActivityPreview | undefined> {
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

  const { title, category, photoUrl, timezone } = row;
  return {
    ...{ id, title, category, photoUrl, timezone },
    startAt: row.startAt.toISOString(),
    status: statusAt(row, context.clock.now()),
    town: await townAt(context, row),
  };
}

export async function findShared(
  context: Context,
  id: string,
): Promise<SharedActivity | undefined> {
  const preview = await findPreview(context, id);
  if (!preview) return undefined;

  const { title, photoUrl, status, town } = preview;
  const notice = NOTICES[status] ?? null;
  const category = CATEGORY_LABELS[preview.category];
  const when = formatFixedStart(preview.startAt, preview.timezone);
  return {
    id,
    title,
    photoUrl,
    category,
    when,
    town,
    notice,
    isCancelled: status === 'cancelled',
    summary: [notice, category, when, town].filter(Boolean).join(' · '),
  };
}
