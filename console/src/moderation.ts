// The queue, the log, and the decisions that change both.
import type { Decision, Page } from '@nearby/core';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { call } from './api';
import { queryClient } from './queryClient';

const REFRESH_MS = 30_000;

const usePages = <Answer extends Page<unknown>>(
  name: string,
  readPage: (query: { cursor?: string }) => Promise<Answer>,
) =>
  useInfiniteQuery({
    queryKey: ['moderation', name],
    queryFn: ({ pageParam: cursor }) => readPage({ cursor: cursor || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: REFRESH_MS,
  });

export const useQueue = () =>
  usePages('reports', (query) => call('GET /moderation/reports', { query }));

export const useLog = () =>
  usePages('actions', (query) => call('GET /moderation/actions', { query }));

type Request = { reportId: string; action: Decision } | { undo: string };

/** One action at a time. It stays pending until the lists show its effect. */
export const useActing = () =>
  useMutation({
    mutationFn: (request: Request) =>
      'undo' in request
        ? call('POST /moderation/actions/:id/undo', { params: { id: request.undo } })
        : call('POST /moderation/reports/:id', {
            params: { id: request.reportId },
            body: { action: request.action },
          }),
    // A refusal usually means that another moderator was quicker.
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['moderation'] }),
  });

export type Acting = ReturnType<typeof useActing>;
