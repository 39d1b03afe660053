// Joining, leaving and the waitlist, for one activity.
import {
  describeRestrictions,
  isLastCall,
  unmetRestriction,
  type Activity,
  type ActivityDetail,
  type Traits,
} from '@nearby/core';
import { useOnline } from '@/api/connection';
import { useWrite } from '@/api/useWrite';
import { makeMove, type Move } from '@/data/joining';
import { useJoiner } from '@/data/standing';
import { haptics } from '@/device/haptics';
import { toast } from '@/device/toast';
import { confirm } from '../confirm';
import { HOST_IS_OUTSIDE } from './activityWords';
import { announceJoin } from './announceJoin';

function announce(activity: ActivityDetail, { move }: { move: Move }) {
  const { state, waitlistPosition } = activity.viewer;
  if (state === 'joined') {
    // Also for someone who got a spot just before they could leave the waitlist.
    haptics.success();
    void announceJoin(activity);
  } else if (state === 'waiting') {
    toast.success(
      activity.approval
        ? 'Request sent. We will tell you the answer.'
        : `You are number ${waitlistPosition} on the waitlist.`,
    );
  } else if (move === 'leave') {
    toast.info(`You left “${activity.title}”.`);
  } else {
    toast.info(activity.approval ? 'You withdrew your request.' : 'You left the waitlist.');
  }
}

function leavingCosts(activity: Activity, me: Traits | null) {
  if (me && unmetRestriction(activity, me)) {
    return 'You no longer meet its restrictions, so you could not join again.';
  }
  if (activity.approval) return 'To come after all, you would have to ask again.';
  const mayBeTaken = activity.joinedCount >= activity.spots && !isLastCall(activity, Date.now());
  return mayBeTaken
    ? 'If someone is on the waitlist, your spot goes to them at once.'
    : 'You can join again for as long as there is a free spot.';
}

const STOP_WAITING = {
  title: 'Leave the waitlist?',
  message: 'You lose your place in line.',
  confirmLabel: 'Give up my place',
};

const WITHDRAW = {
  title: 'Withdraw your request?',
  message: 'You can ask again until it starts.',
  confirmLabel: 'Withdraw',
  cancelLabel: 'Keep asking',
};

export function useJoining(activity: Activity, held = false) {
  const { id } = activity;
  const me = useJoiner();
  const { run, underWay } = useWrite(makeMove, { onDone: announce });
  const make = (move: Move) => run({ id, move });

  async function makeIfConfirmed(move: Move, question: Parameters<typeof confirm>[0]) {
    if (await confirm({ cancelLabel: 'Stay', destructive: true, ...question })) make(move);
  }

  function enter(move: Move) {
    if (activity.hostMeetsRestrictions) return make(move);
    void makeIfConfirmed(move, {
      title: 'Before you join',
      message: `${describeRestrictions(activity)} ${HOST_IS_OUTSIDE}`,
      confirmLabel: 'Join anyway',
      cancelLabel: 'Not now',
      destructive: false,
    });
  }

  const disabled = !useOnline();
  const buttonFor = (move: Move, onPress: () => void) => ({
    disabled,
    held,
    // By id, so that a recycled card shows no other's spinner.
    busy: underWay.some((request) => request.id === id && request.move === move),
    onPress,
  });

  // Each is spread into a Button.
  return {
    join: buttonFor('join', () => enter('join')),
    wait: buttonFor('wait', () => enter('wait')),
    leave: buttonFor(
      'leave',
      () =>
        void makeIfConfirmed('leave', {
          title: 'Leave this activity?',
          message: `Leaving before the start does not count against you. ${leavingCosts(activity, me)}`,
          confirmLabel: 'Leave activity',
        }),
    ),
    stopWaiting: buttonFor(
      'stopWaiting',
      () => void makeIfConfirmed('stopWaiting', activity.approval ? WITHDRAW : STOP_WAITING),
    ),
  };
}
