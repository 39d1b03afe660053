// The messages screen's data and actions.
import { quickMessagesAt } from '@nearby/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOnline } from '@/api/connection';
import { forgetOlderPages, itemsOf, loadNextPage } from '@/api/paging';
import { useActivity } from '@/data/activities';
import { isShutOut, threadQuery } from '@/data/messages';
import { useReader } from '@/device/clock';
import { useReading } from './useReading';
import { useSending } from './useSending';

/** A server that dies between saving a message and announcing it leaves the others’ sockets deaf. */
const READ_AGAIN_MS = 20_000;

export function useThread(id: string) {
  const { data: activity } = useActivity(id);
  const thread = useInfiniteQuery({ ...threadQuery(id), refetchInterval: READ_AGAIN_MS });
  const { data, error, isFetching, refetch } = thread;
  const now = useReader((reader) => reader.now);
  const online = useOnline();
  const newest = data?.pages[0];
  const messages = data && newest && itemsOf(data);
  useReading(id, messages !== undefined);
  useEffect(() => () => forgetOlderPages(threadQuery(id)), [id]);

  return {
    id,
    activity,
    query: { data: messages, error, isFetching, refetch },
    /** Why the person may not read it. */
    shutOut: isShutOut(error) ? error?.message : undefined,
    pinned: newest?.pinned,
    isClosed: newest !== undefined && Date.parse(newest.closesAt) <= now,
    quickMessages: activity ? quickMessagesAt(activity, now) : [],
    sending: useSending(id, messages),
    refreshFailed: online && thread.isRefetchError && !isFetching,
    loadingOlder: thread.isFetchingNextPage,
    olderFailed: thread.isFetchNextPageError,
    loadOlder: () => void loadNextPage(thread),
  };
}

export type ThreadController = ReturnType<typeof useThread>;
