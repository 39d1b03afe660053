// Choices on the review screen, kept on the device until they are sent or their window closes.
import { toMs } from '@nearby/core';
import { createAccountStore } from '@/store/accountStorage';
import { withDefaults } from '@/store/savedStore';
import { NO_CHOICES, type Draft } from './choices';

const useDrafts = createAccountStore<{ drafts: Record<string, Draft & { closesAt: string }> }>(
  'reviewDrafts',
  () => ({ drafts: {} }),
);

export const useDraft = (activityId: string): Draft =>
  withDefaults(
    useDrafts(({ drafts }) => drafts[activityId]),
    NO_CHOICES,
  );

export function changeDraft(activityId: string, closesAt: string, change: (draft: Draft) => Draft) {
  useDrafts.setState(({ drafts }) => {
    const open = Object.entries(drafts).filter(([, draft]) => toMs(draft.closesAt) > Date.now());
    const changed = { ...change(withDefaults(drafts[activityId], NO_CHOICES)), closesAt };
    return { drafts: { ...Object.fromEntries(open), [activityId]: changed } };
  });
}
