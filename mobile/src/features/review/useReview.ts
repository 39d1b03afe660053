// The review screen's state: who is left, what has been chosen, and the submit.
import { isNegative, toMs, type Review, type ReviewSheet } from '@nearby/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useOnline } from '@/api/connection';
import { ApiError, isRetryable } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import { toast } from '@/components';
import { useReader } from '@/device/clock';
import { haptics } from '@/device/haptics';
import { activityKeys } from '@/features/activity/activityKeys';
import { useActivity } from '@/features/activity/useActivity';
import { storeProfiles } from '@/features/profile/useProfile';
import { reviewSheetQuery, sendReviews } from './reviewApi';
import { changeDraft, choiceFor, useDraft, type Choice, type Draft } from './reviewDrafts';
import { timeLeft } from './reviewWindow';

/** Why the server takes no reviews from this person, if it said so. */
const refusalIn = (error: Error | null) =>
  error instanceof ApiError && [403, 404, 409].includes(error.status) ? error.message : undefined;

export function useReview(activityId: string) {
  const { now } = useReader();
  const online = useOnline();
  const title = useActivity(activityId).data?.title;
  const sheetQuery = reviewSheetQuery(activityId);
  const query = useQuery(sheetQuery);
  const draft = useDraft(activityId);

  const people = query.data?.items ?? [];
  const waiting = people.filter((person) => !person.reviewed);
  const done = people.filter((person) => person.reviewed);
  const chosen = waiting
    .map(({ id }) => ({ revieweeId: id, ...choiceFor(draft, id) }))
    .filter(({ stars }) => stars > 0);

  const submission = useMutation({
    mutationFn: (reviews: Review[]) => sendReviews(activityId, reviews),
    meta: { inlineErrors: true },
    async onSuccess(sheet: ReviewSheet, reviews) {
      await queryClient.cancelQueries(sheetQuery);
      queryClient.setQueryData(sheetQuery.queryKey, sheet);
      storeProfiles(sheet.items);
      haptics.success();
      toast.success(reviews.length === 1 ? 'Review saved.' : 'Reviews saved.');
    },
    onError: () => void queryClient.invalidateQueries(sheetQuery),
    // After a failure too: the batch may have been saved. Cards carry scores and review badges.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: activityKeys.all }),
  });

  const closesAt = query.data?.closesAt;
  const change = (edit: (current: Draft) => Draft) => {
    if (closesAt) changeDraft(activityId, closesAt, edit);
  };
  const expired = closesAt !== undefined && now >= toMs(closesAt);
  const { error } = submission;

  return {
    query,
    subtitle: [title, closesAt && timeLeft(closesAt, now)].filter(Boolean).join(' · '),
    refusal: refusalIn(query.error) ?? (expired ? 'The time for reviews has run out.' : undefined),
    waiting,
    done,
    ratedLow: done.filter(({ id }) => {
      const { stars } = choiceFor(draft, id);
      return stars > 0 && isNegative(stars);
    }),
    draft,
    choose: (personId: string, choice: Partial<Choice>) =>
      change((old) => ({
        ...old,
        people: { ...old.people, [personId]: { ...old.people[personId], ...choice } },
      })),
    chooseForGroup: (groupStars: number) =>
      change((old) => {
        // Those who are done keep what they were given.
        const given = Object.fromEntries(done.map(({ id }) => [id, choiceFor(old, id)]));
        return { groupStars, people: { ...old.people, ...given } };
      }),
    chosenCount: chosen.length,
    online,
    submitting: submission.isPending,
    failure:
      error && chosen.length > 0
        ? `${isRetryable(error) ? 'Not sent yet.' : error.message} Your choices are kept.`
        : undefined,
    submit: () => submission.mutate(chosen),
  };
}

export type ReviewController = ReturnType<typeof useReview>;
