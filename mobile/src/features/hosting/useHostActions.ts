// Cancelling an activity and removing a guest. Both ask first, since neither can be undone.
import { countOf, isolated, type ActivityDetail, type PublicUser } from '@nearby/core';
import { useMutation } from '@tanstack/react-query';
import { confirm, toast } from '@/components';
import { refreshActivity, storeActivity } from '@/features/activity/activityCache';
import { cancelActivity, removeParticipant } from './hostingApi';

export function useHostActions(activity: ActivityDetail) {
  // A refusal means that the screen was out of date.
  const onError = () => void refreshActivity(activity.id);
  const cancellation = useMutation({
    mutationFn: () => cancelActivity(activity.id),
    onError,
    onSuccess(cancelled) {
      storeActivity(cancelled);
      toast.success('Your activity is cancelled.');
    },
  });
  const removal = useMutation({
    mutationFn: (guest: PublicUser) => removeParticipant(activity.id, guest.id),
    onError,
    onSuccess(changed, guest) {
      storeActivity(changed);
      toast.success(`${isolated(guest.displayName)} was removed.`);
    },
  });

  async function cancel() {
    const people = activity.joinedCount - 1 + activity.waitlistCount;
    const told = people
      ? `${countOf(people, 'person', 'people')} will be told.`
      : 'Nobody has joined yet.';
    const agreed = await confirm({
      title: 'Cancel this activity?',
      message: `${told} This cannot be undone.`,
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (agreed) cancellation.mutate();
  }

  async function remove(guest: PublicUser, onSuccess: () => void) {
    const agreed = await confirm({
      title: `Remove ${guest.displayName}?`,
      message: 'They will be told, and cannot join this activity again.',
      confirmLabel: 'Yes, remove',
      cancelLabel: 'Keep them',
      destructive: true,
    });
    if (agreed) removal.mutate(guest, { onSuccess });
  }

  return {
    cancel,
    cancelling: cancellation.isPending,
    remove,
    removingId: removal.isPending ? removal.variables.id : undefined,
  };
}
