// Submits the chosen reviews, and shows their effect wherever a score or a badge is drawn.
import { useMutation } from '@tanstack/react-query';
import { queryClient } from '@/api/queryClient';
import { toast } from '@/components';
import { haptics } from '@/device/haptics';
import { activityKeys } from '@/features/activity/activityKeys';
import { storeProfiles } from '@/features/profile/useProfile';
import { reviewSheetQuery, sendReviews } from './reviewApi';
import { pinChosenReviews } from './reviewDrafts';

/** Reads the choices as it runs: reviews are final, so Retry must not send ones changed since. */
async function submitChosen(activityId: string) {
  const { queryKey } = reviewSheetQuery(activityId);
  const known = queryClient.getQueryData(queryKey);
  const reviews = known ? pinChosenReviews(activityId, known) : [];
  if (reviews.length === 0) return;

  const sheet = await sendReviews(activityId, reviews);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, sheet);
  storeProfiles(sheet.items);
  haptics.success();
  toast.success(reviews.length === 1 ? 'Review saved.' : 'Reviews saved.');
}

export const useSubmitReviews = (activityId: string) =>
  useMutation({
    mutationFn: () => submitChosen(activityId),
    meta: { inlineErrors: true },
    // A failed submit may have been saved all the same, so both outcomes refresh.
    onError: () => void queryClient.invalidateQueries(reviewSheetQuery(activityId)),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: activityKeys.all }),
  });
