// Deletes the account, after saying what goes and what is kept.
import { LIMITS } from '@nearby/core';
import { useWrite } from '@/api/useWrite';
import { deleteAccount } from '@/data/account';
import { confirm } from './confirm';

const { formerNumberDays, reportCopyDays } = LIMITS;

const NUMBER_KEPT = `A scrambled form of your number is kept for ${formerNumberDays} days, in which a new account on it cannot write reviews. It stays longer while a block, report, suspension or low score stands against it.`;

const QUESTIONS = {
  account: {
    title: 'Delete your account?',
    cancelLabel: 'Keep my account',
    consequences: [
      'Erased: your number, profile, trust score, photos, messages and the words of your activities. Upcoming ones that you host are cancelled, and your spots are freed.',
      `Kept: the reviews and reports that you wrote, without your name. A report about you keeps its copy until ${reportCopyDays} days after it is decided.`,
    ],
  },
  signUp: {
    title: 'Delete your sign-up?',
    cancelLabel: 'Keep it',
    consequences: ['Your number, your answers and any photo are erased.'],
  },
};

export function useAccountDeletion(what: keyof typeof QUESTIONS) {
  const { run, busy } = useWrite(deleteAccount);

  async function ask() {
    const { consequences, ...question } = QUESTIONS[what];
    const agreed = await confirm({
      ...question,
      message: [...consequences, NUMBER_KEPT, 'This cannot be undone.'].join('\n\n'),
      confirmLabel: 'Delete for good',
      destructive: true,
    });
    if (agreed) run(null);
  }

  return { busy, ask: () => void ask() };
}
