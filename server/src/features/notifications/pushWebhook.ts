// Reaches closed apps: queues each entry with its cause, and posts it to PUSH_WEBHOOK_URL.
import { DAY_MS, MINUTE_MS } from '@nearby/core';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../model/context';
import { readNotifications, type PendingEntry } from '../../model/inbox/notificationQueries';
import type { PushGateway } from '../../model/inbox/pushGateway';
import { after, latestBelievable } from '../../platform/clock';
import { statement } from '../../platform/db/statement';
import { webhookAt } from '../../platform/webhook';
import { devicesFor, forgetDevices } from './devices';

declare module '../../platform/db/tables' {
  interface Tables {
    pushes: { notificationId: string; attempts: number; dueAt: Date };
  }
}

const TIMEOUT_MS = 5000;
/** After this, a push that a killed server had taken is taken again. */
const CLAIM_MS = 2 * TIMEOUT_MS;
const LONGEST_PAUSE_MS = 10 * MINUTE_MS;
const BATCH_SIZE = 50;

const answerSchema = z.object({ deadTokens: z.array(z.string()) }).catch({ deadTokens: [] });

const enqueue = statement<{ json: string }>(
  ({ json }) => sql`
    insert into pushes (notification_id, due_at)
    select id, "createdAt"
    from json_to_recordset(${json}) entry (id uuid, "userId" uuid, "createdAt" timestamptz)
    where (select true from devices where user_id = "userId" and topics <> '{}' limit 1)`,
);

export const webhookPushGateway = (local: PushGateway): PushGateway => ({
  async send(notifications, tx) {
    await local.send(notifications, tx);
    await enqueue(tx.db, { json: JSON.stringify(notifications, ['id', 'userId', 'createdAt']) });
  },
});

const claim = statement<{ now: Date; until: Date; latest: Date }, { id: string; attempts: number }>(
  ({ now, until, latest }) => sql`
    update pushes set due_at = ${until}, attempts = attempts + 1
    where notification_id = any(array(
      select notification_id from pushes where due_at <= ${now} or due_at > ${latest}
      order by attempts, due_at limit ${sql.lit(BATCH_SIZE)} for update skip locked))
    returning notification_id as id, attempts`,
);

async function post(context: Context, address: string, entry: PendingEntry) {
  const { id, type, activityId, activityTitle: title, message: body, createdAt } = entry;
  if (Date.parse(createdAt) + DAY_MS < context.clock.now().getTime()) return;
  const devices = await devicesFor(context, entry);
  if (devices.length === 0) return;

  const send = webhookAt(address, TIMEOUT_MS);
  const response = await send({ id, type, activityId, title, body, createdAt, devices });
  const { deadTokens } = answerSchema.parse(await response.json().catch(() => null));
  await forgetDevices(context, entry.userId, deadTokens);
  if (!response.ok) throw new Error(`The push webhook answered ${response.status}`);
}

async function deliver(context: Context, address: string, entry: PendingEntry, attempts = 1) {
  const { database, clock, log } = context;
  try {
    await post(context, address, entry);
    await database.db.deleteFrom('pushes').where('notificationId', '=', entry.id).execute();
  } catch (err) {
    log.warn({ err }, 'A push will be tried again');
    const dueAt = after(clock.now(), Math.min(1000 * 2 ** attempts, LONGEST_PAUSE_MS));
    await database.db
      .updateTable('pushes')
      .set({ dueAt })
      .where('notificationId', '=', entry.id)
      .execute();
  }
}

/** The wording is read now, so that a retry quotes nothing that was hidden or deleted since. */
export async function deliverPushes(context: Context): Promise<void> {
  const { database, clock, settings } = context;
  const address = settings.pushWebhookUrl;
  while (address) {
    const now = clock.now();
    const latest = latestBelievable(after(now, LONGEST_PAUSE_MS));
    const claimed = await claim(database.db, { now, until: after(now, CLAIM_MS), latest });
    if (claimed.length === 0) return;
    const attempts = new Map(claimed.map((push) => [push.id, push.attempts]));
    const entries = await readNotifications(database.db, [...attempts.keys()]);
    await Promise.all(
      entries.map((entry) => deliver(context, address, entry, attempts.get(entry.id))),
    );
    // A webhook that hangs must not hold up the server's stop.
    if (claimed.length < BATCH_SIZE || clock.now() >= after(now, TIMEOUT_MS)) return;
  }
}
