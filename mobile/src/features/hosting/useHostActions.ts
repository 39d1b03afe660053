// Cancelling an activity and removing a guest. Both ask first, since neither can be undone.
import { countOf, isolated, type ActivityDetail, type PublicUser } from '@nearby/core';
import { useWrite } from '@/api/useWrite';
import { confirm, toast } from '@/components';
import { cancelActivity, removeGuest } from '@/data/hosting';

export function useHostActions(activity: ActivityDetail, onRemoved: () => void) {
  const { id } = activity;
  const cancellation = useWrite(cancelActivity, {
    onDone: () => toast.success('Your activity is cancelled.'),
  });
  const removal = useWrite(removeGuest, {
    onDone(_, { guest }) {
      toast.success(`${isolated(guest.displayName)} was removed.`);
      onRemoved();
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
    if (agreed) cancellation.run({ id });
  }

  async function remove(guest: PublicUser) {
    const agreed = await confirm({
      title: `Remove ${guest.displayName}?`,
      message: 'They will be told, and cannot join this activity again.',
      confirmLabel: 'Yes, remove',
      cancelLabel: 'Keep them',
      destructive: true,
    });
    if (agreed) removal.run({ id, guest });
  }

  return {
    cancel,
    cancelling: cancellation.underWay.some((other) => other.id === id),
    remove,
    removingId: removal.underWay.find((other) => other.id === id)?.guest.id,
  };
}
