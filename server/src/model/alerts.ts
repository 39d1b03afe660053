// Alerts as other features meet them: publishing feeds them, and deleting an account ends them.
import type { Alert } from '@nearby/core';
import type { Generated } from 'kysely';
import type { Db } from '../platform/db/database';

declare module '../platform/db/tables' {
  interface Tables {
    alerts: Omit<Alert, 'host' | 'createdAt'> & {
      userId: string;
      /** The centre's cell of precision 3. Empty for a global search, and null for a host. */
      cell: string | null;
      /** What an activity's `words` must be like. */
      patterns: string[];
      createdAt: Date;
    };
    unmatchedActivities: {
      activityId: string;
      sequence: Generated<number>;
      /** People are told in id order, and this is how far that has come. */
      lastUserId: string | null;
    };
  }
}

/** In the transaction that publishes, so that the matching happens even after a crash. */
export async function queueForAlerts(db: Db, activityId: string) {
  await db.insertInto('unmatchedActivities').values({ activityId }).execute();
}

/** Their own, and those that follow them. */
export async function eraseAlerts(db: Db, userId: string) {
  await db
    .deleteFrom('alerts')
    .where((alert) => alert.or({ userId, hostId: userId }))
    .execute();
}
