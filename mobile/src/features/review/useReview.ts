// The review screen's state: who is left, what has been chosen, and the submit.
import { isNegative, isolated, toMs } from '@nearby/core';
import { useQuery } from '@tanstack/react-query';
import { useOnline } from '@/api/connection';
import { ApiError, failureInWords } from '@/api/errors';
import { useFormWrite } from '@/api/useWrite';
import { toast } from '@/components';
import { timeLeft } from '@/components/activity/reviewWindow';
import { useActivity } from '@/data/activities';
import { reviewSheetQuery, sendReviews } from '@/data/reviews';
import { useReader } from '@/device/clock';
import { haptics } from '@/device/haptics';
import {
  changeDraft,
  chosenReviews,
  pinChosenReviews,
  useDraft,
  type Choice,
  type Draft,
} from './reviewDrafts';

/** Why the server takes no reviews from this person, if it said so. */
const refusalIn = (error: Error | null) =>
  error instanceof ApiError && [403, 404, 409].includes(error.status) ? error.message : undefined;

export function useReview(activityId: string) {
  const { now } = useReader();
  const online = useOnline();
  const title = useActivity(activityId).data?.title;
  const query = useQuery(reviewSheetQuery(activityId));
  const draft = useDraft(activityId);
  const sheet = query.data;

  function readChoices() {
    const reviews = sheet ? pinChosenReviews(activityId, sheet) : [];
    return reviews.length > 0 ? { id: activityId, reviews } : undefined;
  }

  const { error, underWay, submit } = useFormWrite(sendReviews, readChoices, {
    // The screen shows `failure`.
    onRefused: () => undefined,
    onDone(_, { reviews }) {
      haptics.success();
      toast.success(reviews.length === 1 ? 'Review saved.' : 'Reviews saved.');
    },
  });
  const submitting = underWay.some(({ id }) => id === activityId);

  const people = sheet?.items ?? [];
  const done = people.filter((person) => person.reviewed);
  const chosenCount = sheet ? chosenReviews(draft, sheet).length : 0;
  const expired = sheet && now >= toMs(sheet.closesAt);
  const change = (edit: (current: Draft) => Draft) => {
    // Reviews are final, so what is being sent must stay what the screen shows.
    if (sheet && !submitting) changeDraft(activityId, sheet.closesAt, edit);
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
    submitting,
    failure:
      error && chosenCount > 0 ? `${failureInWords(error)} Your choices are kept.` : undefined,
    submit,
  };
}

export type ReviewController = ReturnType<typeof useReview>;
