// Choices on the review screen, kept on the device until their activity's window closes.
import { toMs, type Review, type ReviewSheet } from '@nearby/core';
import { createAccountStore } from '@/store/accountStorage';
import { withDefaults } from '@/store/savedStore';

/** No stars means that the person is skipped. */
export type Choice = Pick<Review, 'stars' | 'tags'>;

export interface Draft {
  /** Given to everyone who has no stars of their own. */
  groupStars: number;
  people: Record<string, Partial<Choice>>;
}

const BLANK: Draft = { groupStars: 0, people: {} };

const useDrafts = createAccountStore<{ drafts: Record<string, Draft & { closesAt: string }> }>(
  'reviewDrafts',
  () => ({ drafts: {} }),
);

export const useDraft = (activityId: string): Draft =>
  withDefaults(
    useDrafts(({ drafts }) => drafts[activityId]),
    BLANK,
  );

export const choiceFor = ({ groupStars, people }: Draft, personId: string): Choice => ({
  stars: people[personId]?.stars ?? groupStars,
  tags: people[personId]?.tags ?? [],
});

export function changeDraft(activityId: string, closesAt: string, change: (draft: Draft) => Draft) {
  useDrafts.setState(({ drafts }) => {
    const open = Object.entries(drafts).filter(([, draft]) => toMs(draft.closesAt) > Date.now());
    const changed = { ...change(withDefaults(drafts[activityId], BLANK)), closesAt };
    return { drafts: { ...Object.fromEntries(open), [activityId]: changed } };
  });
}

/** The reviews that a submit would send. */
export const chosenReviews = (draft: Draft, { items }: ReviewSheet): Review[] =>
  items
    .filter((person) => !person.reviewed)
    .map(({ id }) => ({ revieweeId: id, ...choiceFor(draft, id) }))
    .filter(({ stars }) => stars > 0);

/** Pins what is sent to each person, so that those who were skipped start afresh next time. */
export function pinChosenReviews(activityId: string, sheet: ReviewSheet) {
  const draft = withDefaults(useDrafts.getState().drafts[activityId], BLANK);
  const reviews = chosenReviews(draft, sheet);
  const people = Object.fromEntries([
    ...Object.entries(draft.people).filter(([, { stars }]) => stars !== 0),
    ...reviews.map(({ revieweeId, ...choice }) => [revieweeId, choice] as const),
  ]);
  changeDraft(activityId, sheet.closesAt, () => ({ groupStars: 0, people }));
  return reviews;
}
