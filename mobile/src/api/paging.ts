// Reading the server's lists, which come a page at a time.
import type { Page } from '@nearby/core';
import type { InfiniteData, QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query';
import { queryClient } from './queryClient';

/** Spread into an infinite query's options. */
export const byCursor = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

export const itemsOf = <Item>({ pages }: InfiniteData<Page<Item>>) =>
  pages.flatMap((page) => page.items);

export const withItems = <Answer extends Page<unknown>>(
  list: InfiniteData<Answer>,
  change: (items: Answer['items'], pageIndex: number) => Answer['items'],
) => ({
  ...list,
  pages: list.pages.map((page, index) => ({ ...page, items: change(page.items, index) })),
});

export async function loadNextPage(list: UseInfiniteQueryResult) {
  if (!list.hasNextPage) return;
  // While the list is being refreshed, the first call only waits for that.
  if (list.isRefetching) await list.fetchNextPage({ cancelRefetch: false });
  await list.fetchNextPage({ cancelRefetch: false });
}

/** Every page that was ever scrolled to would otherwise be read again at each refresh. */
export function forgetOlderPages({ queryKey }: { queryKey: QueryKey }) {
  queryClient.setQueryData<InfiniteData<unknown>>(queryKey, (list) =>
    list && list.pages.length > 1
      ? { pages: list.pages.slice(0, 1), pageParams: [null] }
      : undefined,
  );
}

export async function everyPage<Item>(readPage: (cursor?: string) => Promise<Page<Item>>) {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await readPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
