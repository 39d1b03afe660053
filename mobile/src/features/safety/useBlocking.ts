// Blocking and unblocking one person, each after a question.
import { isolated, type BlockedPerson } from '@nearby/core';
import { useMutation } from '@tanstack/react-query';
import { api } from '@/api/client';
import { confirm, toast } from '@/components';
import { showBlock, showUnblock } from './blockCache';
import { useBlocked } from './blockedPeople';

const BLOCK = {
  verb: 'Block',
  consequence:
    'You will no longer see each other’s profile or activities, and they are not told. An activity that you have both joined stays, so leave it if you do not want to meet.',
  async run(person: BlockedPerson) {
    await api.post('/blocks', { userId: person.id });
    showBlock(person);
    toast.success(`${isolated(person.displayName)} is blocked.`);
  },
};

const UNBLOCK = {
  verb: 'Unblock',
  consequence: 'They can see your profile and join your activities again.',
  async run(person: BlockedPerson) {
    await api.delete(`/blocks/${person.id}`);
    showUnblock(person);
    toast.success(`${isolated(person.displayName)} is unblocked.`);
  },
};

export function useBlocking(person: BlockedPerson) {
  const blocked = useBlocked(person.id) !== undefined;
  const change = blocked ? UNBLOCK : BLOCK;
  // Both are arguments, so that Retry repeats what failed, whatever the row shows by then.
  const { mutate, isPending } = useMutation({
    mutationFn: (asked: { change: typeof change; person: BlockedPerson }) =>
      asked.change.run(asked.person),
  });
  const label = `${change.verb} ${person.displayName}`;

  async function ask() {
    const agreed = await confirm({
      title: `${label}?`,
      message: change.consequence,
      confirmLabel: change.verb,
      destructive: !blocked,
    });
    if (agreed) mutate({ change, person });
  }

  return { blocked, verb: change.verb, label, busy: isPending, toggle: () => void ask() };
}
