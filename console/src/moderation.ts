// The queue, the log, and the decisions that change both.
import type { Decision, ModerationAction, Page, ReportQueue } from '@nearby/core';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { get, post } from './api';
import { queryClient } from './queryClient';

const REFRESH_MS = 30_000;

const usePages = <Answer extends Page<unknown>>(name: string) =>
  useInfiniteQuery({
    queryKey: ['moderation', name],
    queryFn: ({ pageParam: cursor }) =>
      get<Answer>(`/moderation/${name}?${new URLSearchParams(cursor ? { cursor } : {})}`),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: REFRESH_MS,
  });

export const useQueue = () => usePages<ReportQueue>('reports');

export const useLog = () => usePages<Page<ModerationAction>>('actions');

type Request = { reportId: string; action: Decision } | { undo: string };

/** One action at a time. It stays pending until the lists show its effect. */
export const useActing = () =>
  useMutation({
    mutationFn: (request: Request) =>
      'undo' in request
        ? post<ModerationAction>(`/moderation/actions/${request.undo}/undo`)
        : post<ModerationAction>(`/moderation/reports/${request.reportId}`, {
            action: request.action,
          }),
    // A refusal usually means that another moderator was quicker.
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['moderation'] }),
  });

export type Acting = ReturnType<typeof useActing>;
