// A paged list, with its loading, empty and error states.
import type { Page } from '@nearby/core';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from './Button';

interface Props<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  empty: { title: string; message: string };
  children: (items: Item[]) => ReactNode;
}

export function Pages<Item>({ query, empty, children }: Props<Item>) {
  const { data, error, isFetching, hasNextPage, isFetchNextPageError } = query;
  const items = data?.pages.flatMap((page) => page.items);
  const loadMore = () => void query.fetchNextPage();
  const failure = error && (
    <div role="alert" className="notice danger">
      <p>{error.message}</p>
      <Button
        look="plain"
        disabled={isFetching}
        onClick={isFetchNextPageError ? loadMore : () => void query.refetch()}
      >
        Try again
      </Button>
    </div>
  );

  if (!items) return failure ?? <progress aria-label="Loading" />;
  return (
    <>
      {!isFetchNextPageError && failure}
      {items.length > 0 ? (
        children(items)
      ) : (
        <div className="empty stack">
          <h2>{empty.title}</h2>
          <p className="muted">{empty.message}</p>
        </div>
      )}
      {isFetchNextPageError
        ? failure
        : hasNextPage && (
            <Button disabled={query.isFetchingNextPage} onClick={loadMore}>
              Show more
            </Button>
          )}
    </>
  );
}
