// Publishes an activity: once for each Idempotency-Key, and within the host's limit.
import { changedFields, LIMITS, type ActivityFields } from '@nearby/core';
import { holdCaller } from '../../model/activities/activityAccess';
import { assertRoomToHost } from '../../model/activities/hostingLimit';
import { fieldsOf } from '../../model/activities/activityColumns';
import { queueForAlerts } from '../../model/alerts';
import type { Context } from '../../model/context';
import { screenActivity } from '../../model/screening';
import type { Db } from '../../platform/db/database';
import { HttpError } from '../../platform/http/errors';
import { checkFields } from './activityFields';
import { addActivity } from './addActivity';
import { beginSeries } from './laterDates';
import { renewSeriesOf } from './renewing';

export const publishedUnder = (db: Db, hostId: string, key: string) =>
  db
    .selectFrom('activities')
    .selectAll()
    .where('hostId', '=', hostId)
    .where('idempotencyKey', '=', key)
    .executeTakeFirst();

const AT_LIMIT = `You can host at most ${LIMITS.upcomingHosted} upcoming activities. Cancel one, or wait until one has ended.`;

interface Publication {
  hostId: string;
  fields: ActivityFields;
  key?: string;
}

/** Answers the activity's id. */
export const publish = (context: Context, { hostId, fields, key }: Publication) =>
  context.database.transact(async (tx) => {
    // One publish at a time for each host, so that parallel ones see each other.
    await holdCaller(context, tx, hostId, 'sole');
    const now = context.clock.now();

    const earlier = key && (await publishedUnder(tx.db, hostId, key));
    if (earlier) {
      if (changedFields(fieldsOf(earlier), fields).length === 0) return earlier.id;
      throw new HttpError(
        409,
        'already_published',
        'This activity was already published, without your latest changes. Edit it to add them.',
      );
    }
    await checkFields(tx.db, hostId, fields, now);
    await assertRoomToHost(tx.db, hostId, now, AT_LIMIT);

    const held = await addActivity({ context, tx, now }, fields, { hostId, idempotencyKey: key });
    await queueForAlerts(tx.db, held.activity.id);
    await screenActivity(held);
    if (fields.repeat) {
      await beginSeries(held);
      await renewSeriesOf(held, hostId);
    }
    return held.activity.id;
  });
