// Keyset paging: a cursor holds the sort key of a page's last item.
import type { Page } from '@nearby/core';
import type { ZodType } from 'zod';
import { invalidField } from './errors';

export function readCursor<Key>(cursor: string | undefined, key: ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', 'That cursor is not valid. Start from the first page.');
  }
}

interface Paging<Row, Item> {
  limit: number;
  keyOf: (row: Row) => unknown;
  toItem: (row: Row) => Item;
}

/** `rows` is fetched with `limit + 1`: the extra row only tells that another page exists. */
export function toPage<Row, Item>(rows: Row[], paging: Paging<Row, Item>): Page<Item> {
  const { limit, keyOf, toItem } = paging;
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}
