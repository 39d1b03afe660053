// Writes a new activity, with its host as the first participant.
import { randomUUID } from 'node:crypto';
import type { ActivityFields } from '@nearby/core';
import { activityColumns } from '../../model/activities/activityColumns';
import type { HeldActivity } from '../../model/roster/heldActivity';
import type { ActivitiesTable } from '../../platform/db/tables';

type Origin = Pick<ActivitiesTable, 'hostId'> &
  Partial<Pick<ActivitiesTable, 'idempotencyKey' | 'seriesId' | 'seriesWeek'>>;

export type Transaction = Omit<HeldActivity, 'activity'>;

export async function addActivity(
  { context, tx, now }: Transaction,
  fields: ActivityFields,
  origin: Origin,
): Promise<HeldActivity> {
  const { hostId } = origin;
  const activity = await tx.db
    .insertInto('activities')
    .values({
      ...(await activityColumns(context, fields)),
      ...origin,
      id: randomUUID(),
      joinedCount: 1,
      createdAt: now,
      updatedAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await tx.db
    .insertInto('participations')
    .values({
      activityId: activity.id,
      userId: hostId,
      role: 'host',
      state: 'joined',
      turn: 0,
      joinedAt: now,
    })
    .execute();
  tx.afterCommit(() => context.live.activityUpdated(activity.id, [hostId]));
  return { context, tx, now, activity };
}
