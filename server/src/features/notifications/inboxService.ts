// A person's inbox.
import type { InboxPage, PageQuery } from '@nearby/core';
import { z } from 'zod';
import type { Context } from '../../model/context';
import { readCursor, toPage } from '../../platform/http/paging';
import {
  inboxRows,
  markRead,
  readUnread,
  toNotification,
} from '../../model/inbox/notificationQueries';

export async function readInbox(
  { database }: Context,
  userId: string,
  { limit, cursor }: PageQuery,
): Promise<InboxPage> {
  const before = readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
  const rows = await inboxRows(database.db, { userId, before, count: limit + 1 });
  return {
    ...toPage(rows, { limit, keyOf: (row) => row.sequence, toItem: toNotification }),
    ...(await readUnread(database, userId)),
  };
}

export async function markInboxRead({ database, live }: Context, userId: string, ids?: string[]) {
  await markRead(database.db, userId, ids);
  live.inboxChanged(userId);
  return readUnread(database, userId);
}
