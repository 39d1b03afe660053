// The new activity's draft. It stays on the device until it is published, or until sign-out.
import {
  draftToRepeat,
  EMPTY_DRAFT,
  statusAt,
  type ActivityDetail,
  type ActivityDraft,
} from '@nearby/core';
import { AT_ONCE, queryClient } from '@/api/queryClient';
import { underWay } from '@/api/useWrite';
import { confirm, toast } from '@/components';
import { publishActivity, publishedQuery } from '@/data/hosting';
import { abandonUpload } from '@/data/photos';
import { currentReader } from '@/device/clock';
import { createAccountStore } from '@/store/accountStorage';
import { currentSignIn } from '@/store/session';
import type { Progress } from './stepOrder';

interface SavedDraft {
  draft: ActivityDraft;
  progress: Progress;
  /** The Idempotency-Key, from the first Publish on. */
  publishKey: string | null;
  /** The activity that it repeats, if that one has guests to tell. */
  pastId: string | null;
}

const BLANK: SavedDraft = {
  draft: EMPTY_DRAFT,
  progress: { step: 'category', returnTo: null },
  publishKey: null,
  pastId: null,
};

export const useDraftStore = createAccountStore<SavedDraft>('draft', () => BLANK);

/** What the draft's photo upload goes by. */
export const NEW_DRAFT = 'new';

export function clearDraft() {
  abandonUpload(NEW_DRAFT);
  useDraftStore.setState(BLANK);
}

/** Every later step comes after the category. */
export const isBegun = (draft: ActivityDraft) => draft.category !== null;

/** It only has to differ from this host's other keys. */
export function publishKey() {
  const key =
    useDraftStore.getState().publishKey ?? `${Date.now()}-${Math.random().toString(36).slice(2)}`;
  useDraftStore.setState({ publishKey: key });
  return key;
}

/** A draft that has been sent may be live, so the server is asked before it is thrown away. */
export async function fateOfDraft() {
  const { publishKey: key, draft } = useDraftStore.getState();
  if (!key) return 'unpublished';
  const { isOver } = currentSignIn();
  const published =
    underWay(publishActivity).length > 0
      ? undefined
      : await queryClient.fetchQuery({ ...publishedQuery(key), ...AT_ONCE }).catch(() => undefined);
  if (published !== undefined) return published ? 'published' : 'unpublished';
  if (!isOver())
    toast.error(`“${draft.title}” may have been published. It stays until the server answers.`);
  return 'unknown';
}

/** Drafts a copy of the activity for the next week. Resolves to whether to open the steps. */
export async function draftAgain(activity: ActivityDetail) {
  const { draft } = useDraftStore.getState();
  const fate = await fateOfDraft();
  // If it is live, the steps say so and offer to open it.
  if (fate !== 'unpublished') return fate === 'published';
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
  clearDraft();
  const { now } = currentReader();
  const hasGroup = statusAt(activity, now) === 'completed' && activity.joinedCount > 1;
  useDraftStore.setState({
    draft: draftToRepeat(activity, now),
    pastId: hasGroup && !activity.guestsInvited ? activity.id : null,
    progress: { step: 'time', returnTo: 'preview' },
  });
  return true;
}
