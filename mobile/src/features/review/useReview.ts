// The review screen's state: who is left, what has been chosen, and the submit.
import { isNegative, isolated, toMs } from '@nearby/core';
import { useQuery } from '@tanstack/react-query';
import { useOnline } from '@/api/connection';
import { ApiError, isRetryable } from '@/api/errors';
import { timeLeft } from '@/components/activity/reviewWindow';
import { useReader } from '@/device/clock';
import { useActivity } from '@/features/activity/useActivity';
import { reviewSheetQuery } from './reviewApi';
import { changeDraft, chosenReviews, useDraft, type Choice, type Draft } from './reviewDrafts';
import { useSubmitReviews } from './useSubmitReviews';

/** Why the server takes no reviews from this person, if it said so. */
const refusalIn = (error: Error | null) =>
  error instanceof ApiError && [403, 404, 409].includes(error.status) ? error.message : undefined;

export function useReview(activityId: string) {
  const { now } = useReader();
  const online = useOnline();
  const title = useActivity(activityId).data?.title;
  const query = useQuery(reviewSheetQuery(activityId));
  const draft = useDraft(activityId);
  const { error, isPending, mutate } = useSubmitReviews(activityId);

  const sheet = query.data;
  const people = sheet?.items ?? [];
  const done = people.filter((person) => person.reviewed);
  const chosenCount = sheet ? chosenReviews(draft, sheet).length : 0;
  const expired = sheet && now >= toMs(sheet.closesAt);
  const change = (edit: (current: Draft) => Draft) => {
    if (sheet) changeDraft(activityId, sheet.closesAt, edit);
  };

  return {
    query,
    subtitle: [title && isolated(title), sheet && timeLeft(sheet.closesAt, now)]
      .filter(Boolean)
      .join(' · '),
    refusal: refusalIn(query.error) ?? (expired ? 'The time for reviews has run out.' : undefined),
    waiting: people.filter((person) => !person.reviewed),
    done,
    ratedLow: done.filter(({ id }) => {
      const stars = draft.people[id]?.stars;
      return stars && isNegative(stars);
    }),
    draft,
    choose: (personId: string, choice: Partial<Choice>) =>
      change((old) => ({
        ...old,
        people: { ...old.people, [personId]: { ...old.people[personId], ...choice } },
      })),
    chooseForGroup: (groupStars: number) => change((old) => ({ ...old, groupStars })),
    chosenCount,
    online,
    submitting: isPending,
    failure:
      error && chosenCount > 0
        ? `${isRetryable(error) ? 'Not sent yet.' : error.message} Your choices are kept.`
        : undefined,
    submit: () => mutate(),
  };
}

export type ReviewController = ReturnType<typeof useReview>;
