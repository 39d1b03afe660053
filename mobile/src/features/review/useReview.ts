// The review screen's state: who is left, what has been chosen, and the submit.
import { isNegative, isolated, toMs } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useOnline } from '@/api/connection';
import { ApiError, failureInWords } from '@/api/errors';
import { useFormWrite } from '@/api/useWrite';
import { toast } from '@/components';
import { timeLeft } from '@/components/activity/reviewWindow';
import { useActivity } from '@/data/activities';
import { isSaved, reviewSheetQuery, sendReviews } from '@/data/reviews';
import { useReader } from '@/device/clock';
import { haptics } from '@/device/haptics';
import { batchOf, NO_CHOICES, withChoice, type Choice, type Draft } from './choices';
import { changeDraft, useDraft } from './reviewDrafts';

/** Why the server takes no reviews from this person, if it said so. */
const refusalIn = (error: Error | null) =>
  error instanceof ApiError && [403, 404, 409].includes(error.status) ? error.message : undefined;

export function useReview(activityId: string) {
  const navigation = useNavigation();
  const { now } = useReader();
  const online = useOnline();
  const title = useActivity(activityId).data?.title;
  const query = useQuery(reviewSheetQuery(activityId));
  const draft = useDraft(activityId);
  const [savedCount, setSavedCount] = useState(0);
  const sheet = query.data;
  const batch = sheet && { id: activityId, ...batchOf(draft, sheet) };

  const { error, underWay, submit } = useFormWrite(sendReviews, () => batch, {
    // The screen shows `failure`.
    onRefused: () => undefined,
    onDone({ closesAt }) {
      changeDraft(activityId, closesAt, () => NO_CHOICES);
      setSavedCount((count) => count + 1);
      haptics.success();
      // On the screen itself, a toast would cover the notice that says so.
      if (!navigation.isFocused()) toast.success('Your answers are saved.');
    },
  });
  const submitting = underWay.some(({ id }) => id === activityId);

  const people = sheet?.items ?? [];
  const finished = !!batch && isSaved(batch, sheet);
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
    pausedUntil: sheet?.pausedUntil,
    went: batch?.went ?? true,
    open: batch?.went && !sheet?.pausedUntil ? people.filter(({ reviewed }) => !reviewed) : [],
    reviewed: people.filter(({ reviewed }) => reviewed),
    ratedLow: people.filter(({ stars }) => stars && isNegative(stars)),
    draft,
    choose: (personId: string, choice: Partial<Choice>) =>
      change((old) => withChoice(old, personId, choice)),
    answer: (answers: Partial<Omit<Draft, 'people'>>) => change((old) => ({ ...old, ...answers })),
    givesStars: !!batch?.reviews.length,
    /** The server holds all that the screen shows. */
    finished,
    savedCount,
    online,
    submitting,
    failure: error && !finished ? `${failureInWords(error)} Your choices are kept.` : undefined,
    submit,
  };
}

export type ReviewController = ReturnType<typeof useReview>;
