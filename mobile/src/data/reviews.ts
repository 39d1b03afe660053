// An activity's review sheet, and sending reviews.
import type { Review, ReviewSheet } from '@nearby/core';
import { queryOptions } from '@tanstack/react-query';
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

export const peopleOnSheets = () =>
  cachedUnder<ReviewSheet>(REVIEWS_KEY).flatMap(({ data }) => data.items);

const unsaved = (reviews: Review[], { items }: ReviewSheet) =>
  reviews.filter(({ revieweeId }) => !items.some((p) => p.id === revieweeId && p.reviewed));

/** Activities show scores and what is left to review, and the inbox asks for reviews. */
function reloadPrompts() {
  void queryClient.invalidateQueries({ queryKey: activityKeys.all });
  void readAgain(inboxQuery);
}

export const sendReviews = defineWrite<{ id: string; reviews: Review[] }, ReviewSheet>({
  name: 'sendReviews',
  subject: ({ id }) => id,
  async send({ id, reviews }, call) {
    const post = (batch: Review[]) =>
      call('POST /activities/:id/reviews', { params: { id }, body: { reviews: batch } });
    try {
      return await post(reviews);
    } catch (error) {
      if (!hasCode(error, 'already_reviewed')) throw error;
      // Some were saved before, from another device or without an answer. The sheet tells which.
      const sheet = await readSheet(id);
      const rest = unsaved(reviews, sheet);
      return rest.length === 0 ? sheet : post(rest);
    }
  },
  async findOut({ id, reviews }) {
    const sheet = await readSheet(id);
    return unsaved(reviews, sheet).length === 0 && sheet;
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
