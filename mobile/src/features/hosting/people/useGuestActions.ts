// Letting someone in, and sending someone away, which asks first since it cannot be undone.
import { isolated, type ActivityDetail, type PublicUser } from '@nearby/core';
import { useWrite } from '@/api/useWrite';
import { confirm, toast } from '@/components';
import { letIn, removeGuest } from '@/data/hosting';
import { haptics } from '@/device/haptics';

const REMOVAL = {
  verb: 'Remove',
  means: 'They will be told, and cannot join this activity again.',
};
const DECLINE = {
  verb: 'Decline',
  means: 'They will be told, with no reason, and cannot ask again.',
};

export function useGuestActions({ id, approval, waiting = [] }: ActivityDetail) {
  const nameOf = ({ guest }: { guest: PublicUser }) => isolated(guest.displayName);
  const admission = useWrite(letIn, {
    onDone(_, sent) {
      haptics.success();
      toast.success(`${nameOf(sent)} is in.`);
    },
    onRefused: (error, sent) => toast.error(`${nameOf(sent)} cannot be let in. ${error.message}.`),
  });
  const removal = useWrite(removeGuest, {
    onDone: (_, sent) => toast.success(`${nameOf(sent)} was removed.`),
  });
  const refusal = useWrite(removeGuest, {
    onDone: (_, sent) => toast.success(`${nameOf(sent)} was declined.`),
  });

  const hasAsked = (guest: PublicUser) =>
    approval && waiting.some((other) => other.id === guest.id);
  const dismissalOf = (guest: PublicUser) => (hasAsked(guest) ? DECLINE : REMOVAL);

  async function dismiss(guest: PublicUser) {
    const { verb, means } = dismissalOf(guest);
    const agreed = await confirm({
      title: `${verb} ${guest.displayName}?`,
      message: means,
      confirmLabel: `Yes, ${verb.toLowerCase()}`,
      cancelLabel: 'Keep them',
      destructive: true,
    });
    if (agreed) (hasAsked(guest) ? refusal : removal).run({ id, guest });
  }

  return {
    letIn: (guest: PublicUser) => admission.run({ id, guest }),
    dismiss,
    dismissalOf,
    isBusy: (guest: PublicUser) =>
      [...admission.underWay, ...removal.underWay].some(
        (sent) => sent.id === id && sent.guest.id === guest.id,
      ),
  };
}
