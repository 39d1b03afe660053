// An activity's review sheet, the activities that wait for one, and sending reviews.
import type { Mark, ReviewBatch, ReviewSheet } from '@nearby/core';
import { queryOptions } from '@tanstack/react-query';
import { useEffect } from 'react';
import { read } from '@/api/client';
import { hasCode } from '@/api/errors';
import { cachedUnder, queryClient, readAgain } from '@/api/queryClient';
import { defineWrite } from '@/api/write';
import { activityKeys } from './activityKeys';
import { inboxQuery } from './inbox';
import { storeProfiles } from './people';

export const REVIEWS_KEY = ['reviews'];

const readSheet = (id: string) => read('GET /activities/:id/reviews', { params: { id } });

export const reviewSheetQuery = (activityId: string) =>
  queryOptions({
    queryKey: [...REVIEWS_KEY, activityId],
    queryFn: () => readSheet(activityId),
    staleTime: 0,
  });

/** For a control that leads to the sheet, so that it opens without a wait. */
export function useSheetAhead(activityId: string | undefined) {
  useEffect(() => {
    if (!activityId) return;
    void queryClient.prefetchQuery({ ...reviewSheetQuery(activityId), staleTime: Infinity });
  }, [activityId]);
}

export const peopleOnSheets = () =>
  cachedUnder<ReviewSheet>(REVIEWS_KEY).flatMap(({ data }) => data.items);

export const waitingReviewsQuery = queryOptions({
  queryKey: activityKeys.toReview,
  queryFn: ({ signal }) => read('GET /me/reviews', { signal }),
});

/** The batch without what the sheet already holds, and without those who are no longer on it. */
function restOf(batch: ReviewBatch, { items }: ReviewSheet): ReviewBatch {
  const lacks = (id: string, mark?: Mark) =>
    items.some((person) => person.id === id && !person.reviewed && person.mark !== mark);
  return {
    ...batch,
    reviews: batch.reviews.filter(({ revieweeId }) => lacks(revieweeId)),
    absent: batch.absent.filter((id) => lacks(id, 'absent')),
    notMet: batch.notMet.filter((id) => lacks(id, 'notMet')),
  };
}

export function isSaved(batch: ReviewBatch, sheet: ReviewSheet) {
  const { reviews, absent, notMet, went, done } = restOf(batch, sheet);
  return (
    [...reviews, ...absent, ...notMet].length === 0 && went === sheet.went && done === sheet.done
  );
}

/** Activities show scores and what is left to review, and the inbox asks for reviews. */
function reloadPrompts() {
  void queryClient.invalidateQueries({ queryKey: activityKeys.all });
  void readAgain(inboxQuery);
}

export const sendReviews = defineWrite<Required<ReviewBatch> & { id: string }, ReviewSheet>({
  name: 'sendReviews',
  subject: ({ id }) => id,
  async send({ id, ...batch }, call) {
    const post = (body: ReviewBatch) =>
      call('POST /activities/:id/reviews', { params: { id }, body });
    try {
      return await post(batch);
    } catch (error) {
      if (!hasCode(error, 'already_reviewed', 'reviewee_not_participant')) throw error;
      // Some were saved from another device or without an answer, or an account has been deleted.
      return post(restOf(batch, await readSheet(id)));
    }
  },
  async findOut({ id, ...batch }) {
    const sheet = await readSheet(id);
    return isSaved(batch, sheet) && sheet;
  },
  store(sheet, { id }) {
    const { queryKey } = reviewSheetQuery(id);
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, sheet);
    storeProfiles(sheet.items);
    reloadPrompts();
  },
  reload({ id }) {
    void queryClient.invalidateQueries(reviewSheetQuery(id));
    reloadPrompts();
  },
});
