// What the review screen says above its cards: offline, finished, or not yet allowed to review.
import { dateIn, formatShortDate } from '@nearby/core';
import { Notice, OfflineBanner } from '@/components';
import { useReader } from '@/device/clock';
import type { ReviewController } from './useReview';

function thanks({ open, reviewed }: ReviewController) {
  if (open.some(({ mark }) => !mark))
    return 'Thank you. You can add the others until reviews close.';
  return open.length === 0 && reviewed.length > 0
    ? 'You have reviewed everyone. Thank you.'
    : 'Your answers are saved. Thank you.';
}

export function ReviewNotices({ review }: { review: ReviewController }) {
  const { pausedUntil, finished } = review;
  const resumes = useReader(
    ({ now, timeZone }) =>
      pausedUntil && formatShortDate(dateIn(pausedUntil, timeZone), dateIn(now, timeZone)),
  );
  return (
    <>
      <OfflineBanner message="Your choices are kept. Submit them when you are back online." />
      {finished && <Notice tone="success" message={thanks(review)} />}
      {!!resumes && (
        <Notice
          title={`You can review people from ${resumes}`}
          message="An account on your number was deleted lately, and its reviews still count."
        />
      )}
    </>
  );
}
