// Reads an activity's review sheet and sends reviews, so that a lost answer loses nothing.
import type { Review, ReviewSheet } from '@nearby/core';
import { queryOptions } from '@tanstack/react-query';
import { api } from '@/api/client';
import { ApiError, isRetryable } from '@/api/errors';

const pathOf = (activityId: string) => `/activities/${encodeURIComponent(activityId)}/reviews`;

const fetchSheet = (activityId: string) => api.get<ReviewSheet>(pathOf(activityId));

export const reviewSheetQuery = (activityId: string) =>
  queryOptions({
    queryKey: ['reviews', activityId],
    queryFn: () => fetchSheet(activityId),
    staleTime: 0,
    meta: { persist: true },
  });

const unsaved = (reviews: Review[], { items }: ReviewSheet) =>
  reviews.filter(({ revieweeId }) => !items.some((p) => p.id === revieweeId && p.reviewed));

/** A batch may have been saved although its answer never came. The sheet tells which were. */
export async function sendReviews(activityId: string, reviews: Review[]): Promise<ReviewSheet> {
  try {
    return await api.post<ReviewSheet>(pathOf(activityId), { reviews });
  } catch (error) {
    const repeated = error instanceof ApiError && error.code === 'already_reviewed';
    if (!repeated && !isRetryable(error)) throw error;
    const sheet = await fetchSheet(activityId).catch(() => Promise.reject(error));
    const rest = unsaved(reviews, sheet);
    if (rest.length === reviews.length) throw error;
    return rest.length === 0 ? sheet : sendReviews(activityId, rest);
  }
}
