// The activity that was published last, until its host has dismissed the offer to spread the word.
import { createAccountStore } from '@/store/accountStorage';

interface JustPublished {
  id: string | null;
  /** The activity that it repeats, while that one's guests can still be told. */
  pastId: string | null;
}

export const useJustPublished = createAccountStore<JustPublished>('justPublished', () => ({
  id: null,
  pastId: null,
}));
