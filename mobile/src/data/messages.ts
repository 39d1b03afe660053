// Each activity's thread, newest first. Its screen and the detail screen read this one copy.
import type { Message } from '@nearby/core';
import { infiniteQueryOptions } from '@tanstack/react-query';
import { useEffect } from 'react';
import { read } from '@/api/client';
import { hasCode } from '@/api/errors';
import { byCursor, itemsOf, withItems } from '@/api/paging';
import { cachedUnder, queryClient, type DataOf } from '@/api/queryClient';
import { defineWrite } from '@/api/write';

export const THREADS_KEY = ['messages'];

export const isShutOut = (error: unknown) => hasCode(error, 'not_participant', 'not_found');

export const threadQuery = (id: string) =>
  infiniteQueryOptions({
    queryKey: [...THREADS_KEY, id],
    staleTime: 0,
    ...byCursor,
    queryFn: ({ queryKey, pageParam, signal }) =>
      read('GET /activities/:id/messages', {
        params: { id },
        query: { cursor: pageParam ?? undefined },
        signal,
      }).catch((error: unknown) => {
        // Otherwise the saved copy could still be read offline.
        if (isShutOut(error)) queryClient.setQueryData(queryKey, { pages: [], pageParams: [] });
        throw error;
      }),
  });

type Thread = DataOf<typeof threadQuery>;

const changeThread = (id: string, change: (thread: Thread) => Thread) =>
  void queryClient.setQueryData(threadQuery(id).queryKey, (thread) => thread && change(thread));

/** Also while no screen shows it, so that the copy for offline reading is right. */
export async function reloadThread(id: string) {
  const query = threadQuery(id);
  await queryClient.cancelQueries(query);
  if (queryClient.getQueryState(query.queryKey)) await queryClient.prefetchInfiniteQuery(query);
}

/** For a control that leads to unread messages, so that they open without a wait. */
export function useThreadAhead(id: string | undefined) {
  useEffect(() => {
    if (id) void queryClient.prefetchInfiniteQuery(threadQuery(id));
  }, [id]);
}

/** Those that have closed are dropped instead, or the device would keep them for good. */
export function reloadThreads() {
  for (const { queryKey, data } of cachedUnder<Thread>(THREADS_KEY)) {
    const isOpen = data.pages.some(({ closesAt }) => Date.parse(closesAt) > Date.now());
    if (!isOpen) queryClient.removeQueries({ queryKey, type: 'inactive' });
  }
  for (const [[, id]] of queryClient.getQueriesData({ queryKey: THREADS_KEY })) {
    void reloadThread(String(id));
  }
}

const newestFirst = (a: Message, b: Message) => b.createdAt.localeCompare(a.createdAt);

/** Two servers may announce their messages in either order. */
function withMessage(thread: Thread, message: Message): Thread {
  const [first, ...older] = thread.pages;
  if (!first || itemsOf(thread).some(({ id }) => id === message.id)) return thread;
  const items = [message, ...first.items].sort(newestFirst);
  // A late retry's answer belongs on an older page.
  if (first.nextCursor && items.at(-1) === message) return thread;
  const pinned = items.find(({ isByHost }) => isByHost) ?? first.pinned;
  return { ...thread, pages: [{ ...first, items, pinned }, ...older] };
}

export function storeMessage(id: string, message: Message) {
  const query = threadQuery(id);
  const { data, fetchStatus } = queryClient.getQueryState(query.queryKey) ?? {};
  const add = () => changeThread(id, (thread) => withMessage(thread, message));
  add();
  // A read that is under way may have begun before the message, and lands on top of it.
  if (!data || fetchStatus === 'fetching') void queryClient.prefetchInfiniteQuery(query).then(add);
}

export interface Outgoing {
  activityId: string;
  text: string;
  /** The same at every try, so that they make one message. */
  key: string;
}

export const sendMessage = defineWrite<Outgoing, Message>({
  name: 'sendMessage',
  subject: ({ key }) => key,
  send: ({ activityId: id, text, key }, call) =>
    call('POST /activities/:id/messages', {
      params: { id },
      headers: { 'idempotency-key': key },
      body: { text },
    }),
  findOut: 'resend',
  store: (message, { activityId }) => storeMessage(activityId, message),
  reload: ({ activityId }) => reloadThread(activityId),
});

export const deleteMessage = defineWrite<{ id: string; messageId: string }, null>({
  name: 'deleteMessage',
  subject: ({ messageId }) => messageId,
  send: (params, call) => call('DELETE /activities/:id/messages/:messageId', { params }),
  findOut: 'resend',
  store(_, { id, messageId }) {
    void reloadThread(id);
    changeThread(id, (thread) =>
      withItems(thread, (messages) => messages.filter((message) => message.id !== messageId)),
    );
  },
  reload: ({ id }) => reloadThread(id),
});
