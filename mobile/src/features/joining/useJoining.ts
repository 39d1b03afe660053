// Joining, leaving and the waitlist, for one activity.
import {
  isWaitlistOpen,
  unmetRestriction,
  type Activity,
  type ActivityDetail,
  type Traits,
} from '@nearby/core';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { api } from '@/api/client';
import { useOnline } from '@/api/connection';
import { isRetryable } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import { confirm, toast } from '@/components';
import { useJoiner } from '@/data/standing';
import { haptics } from '@/device/haptics';
import { refreshActivity, storeActivity } from '@/features/activity/activityCache';
import { announceJoin } from './announceJoin';

const REQUESTS = {
  join: (id: string) => api.post<ActivityDetail>(`/activities/${id}/join`),
  leave: (id: string) => api.post<ActivityDetail>(`/activities/${id}/leave`),
  wait: (id: string) => api.post<ActivityDetail>(`/activities/${id}/waitlist`),
  stopWaiting: (id: string) => api.delete<ActivityDetail>(`/activities/${id}/waitlist`),
};

type Move = keyof typeof REQUESTS;

function announce(move: Move, activity: ActivityDetail) {
  const { state, waitlistPosition } = activity.viewer;
  if (state === 'joined') {
    // Also for someone who got a spot just before they could leave the waitlist.
    haptics.success();
    void announceJoin(activity);
  } else if (state === 'waiting') {
    toast.success(`You are number ${waitlistPosition} on the waitlist.`);
  } else {
    toast.info(move === 'leave' ? `You left “${activity.title}”.` : 'You left the waitlist.');
  }
}

function leavingCosts(activity: Activity, me: Traits | null) {
  if (me && unmetRestriction(activity, me)) {
    return 'You no longer meet its restrictions, so you could not join again.';
  }
  const mayBeTaken = activity.joinedCount >= activity.spots && isWaitlistOpen(activity, Date.now());
  return mayBeTaken
    ? 'If someone is on the waitlist, your spot goes to them at once.'
    : 'You can join again for as long as there is a free spot.';
}

export function useJoining(activity: Activity) {
  const { id } = activity;
  const me = useJoiner();
  // Keyed by activity: a recycled card shows no other's spinner, and two screens share one request.
  const mutationKey = ['joining', id];
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: (move: Move) => REQUESTS[move](id),
    onSuccess(detail, move) {
      storeActivity(detail);
      announce(move, detail);
    },
    onError(error) {
      // A refusal means that the screen was out of date.
      if (!isRetryable(error)) void refreshActivity(id);
    },
  });
  const pending = useMutationState({
    filters: { mutationKey: ['joining'], status: 'pending' },
    select: ({ options, state }) => ({ id: options.mutationKey?.[1], move: state.variables }),
  });

  function make(move: Move) {
    if (!queryClient.isMutating({ mutationKey })) mutate(move);
  }

  async function makeIfConfirmed(move: Move, question: Parameters<typeof confirm>[0]) {
    if (await confirm({ cancelLabel: 'Stay', destructive: true, ...question })) make(move);
  }

  const disabled = !useOnline();
  const buttonFor = (move: Move, onPress = () => make(move)) => ({
    disabled,
    busy: pending.some((request) => request.id === id && request.move === move),
    onPress,
  });

  // Each is spread into a Button.
  return {
    join: buttonFor('join'),
    wait: buttonFor('wait'),
    leave: buttonFor(
      'leave',
      () =>
        void makeIfConfirmed('leave', {
          title: 'Leave this activity?',
          message: leavingCosts(activity, me),
          confirmLabel: 'Leave activity',
        }),
    ),
    stopWaiting: buttonFor(
      'stopWaiting',
      () =>
        void makeIfConfirmed('stopWaiting', {
          title: 'Leave the waitlist?',
          message: 'You lose your place in line.',
          confirmLabel: 'Give up my place',
        }),
    ),
  };
}
