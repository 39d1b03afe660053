// How an entry that is in the inbox reaches its person's devices.
import type { Notification } from '@nearby/core';
import type { Tx } from '../../platform/db/database';
import type { LiveEvents } from '../liveEvents';

export interface PushGateway {
  /** Takes effect only if `tx` commits. */
  send(notifications: readonly Notification[], tx: Tx): Promise<void>;
}

/** Reaches apps that are open. */
export const localPushGateway = (live: LiveEvents): PushGateway => ({
  send: async (notifications, tx) => tx.afterCommit(() => live.notificationsCreated(notifications)),
});
