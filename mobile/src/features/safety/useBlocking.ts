// Blocking and unblocking one person, each after a question.
import { isolated, type BlockedPerson } from '@nearby/core';
import { useWrite } from '@/api/useWrite';
import { confirm, toast } from '@/components';
import { block, unblock, useBlocked } from '@/data/blocks';

const BLOCK = {
  verb: 'Block',
  consequence:
    'You will no longer see each other’s profile or activities, and they are not told. An activity that you have both joined stays, so leave it if you do not want to meet. Your first block also makes you a private guest, which Settings explains.',
};

const UNBLOCK = {
  verb: 'Unblock',
  consequence: 'They can see your profile and join your activities again.',
};

export function useBlocking(person: BlockedPerson) {
  const blocked = useBlocked(person.id) !== undefined;
  const change = blocked ? UNBLOCK : BLOCK;
  const blocking = useWrite(block, {
    onDone: (_, { displayName }) => toast.success(`${isolated(displayName)} is blocked.`),
  });
  const unblocking = useWrite(unblock, {
    onDone: (_, { displayName }) => toast.success(`${isolated(displayName)} is unblocked.`),
  });
  const { run, underWay } = blocked ? unblocking : blocking;
  const busy = underWay.some(({ id }) => id === person.id);
  const label = `${change.verb} ${person.displayName}`;

  async function ask() {
    const agreed = await confirm({
      title: `${label}?`,
      message: change.consequence,
      confirmLabel: change.verb,
      destructive: !blocked,
    });
    if (agreed) run(person);
  }

  return { blocked, verb: change.verb, label, busy, toggle: () => void ask() };
}
