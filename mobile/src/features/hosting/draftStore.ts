// The new activity's draft. It stays on the device until it is published, or until sign-out.
import { draftToRepeat, EMPTY_DRAFT, type Activity, type ActivityDraft } from '@nearby/core';
import { confirm } from '@/components';
import { createAccountStore } from '@/store/accountStorage';
import type { Progress } from './stepOrder';

interface SavedDraft {
  draft: ActivityDraft;
  progress: Progress;
  /** The Idempotency-Key, from the first Publish on. */
  publishKey: string | null;
}

const BLANK: SavedDraft = {
  draft: EMPTY_DRAFT,
  progress: { step: 'category', returnTo: null },
  publishKey: null,
};

export const useDraftStore = createAccountStore<SavedDraft>('draft', () => BLANK);

export const clearDraft = () => void useDraftStore.setState(BLANK);

/** Every later step comes after the category. */
export const isBegun = (draft: ActivityDraft) => draft.category !== null;

/** It only has to differ from this host's other keys. */
export function publishKey() {
  const key =
    useDraftStore.getState().publishKey ?? `${Date.now()}-${Math.random().toString(36).slice(2)}`;
  useDraftStore.setState({ publishKey: key });
  return key;
}

/** Drafts a copy of the activity, which needs only a date. False if the old draft is kept. */
export async function draftAgain(activity: Activity) {
  const { draft } = useDraftStore.getState();
  const replace =
    !draft.title ||
    (await confirm({
      title: 'Replace your draft?',
      message: `You have not published “${draft.title}” yet.`,
      confirmLabel: 'Replace draft',
      cancelLabel: 'Keep it',
      destructive: true,
    }));
  if (!replace) return false;
  useDraftStore.setState({
    ...BLANK,
    draft: draftToRepeat(activity),
    progress: { step: 'time', returnTo: 'preview' },
  });
  return true;
}
