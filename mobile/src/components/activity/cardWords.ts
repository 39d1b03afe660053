// What a card knows of an activity, and how it says so.
import {
  countOf,
  formatDistance,
  formatDuration,
  formatRoughDistance,
  formatStart,
  formatStartUnder,
  REPEAT_LABELS,
  type Activity,
  type DistanceUnit,
  type Reader,
  type Restrictions,
} from '@nearby/core';
import type { ComponentProps } from 'react';
import type { Avatar } from '../Avatar';
import type { TrustBadge } from '../TrustBadge';
import type { Pictured } from './ActivityArt';
import { HOST_IS_OUTSIDE, isCancelled, isOpen, type Occupancy } from './activityWords';

export type CardFacts = Pictured &
  Occupancy &
  Restrictions &
  Pick<
    Activity,
    | 'durationMin'
    | 'repeat'
    | 'approval'
    | 'timezone'
    | 'placeName'
    | 'placeVisibility'
    | 'distanceKm'
  > & {
    hostMeetsRestrictions?: boolean;
    host: ComponentProps<typeof Avatar>['person'] & ComponentProps<typeof TrustBadge>['person'];
  };

function spotsInWords(activity: Occupancy, { now }: Reader) {
  const { spots, joinedCount } = activity;
  if (!isOpen(activity, now)) return isCancelled(activity) ? null : `${joinedCount} joined`;
  return joinedCount < spots ? `${countOf(spots - joinedCount, 'spot')} left` : 'Full';
}

/** `day` is the date of the heading above the card, which then need not repeat it. */
export function cardWords(
  activity: CardFacts,
  reader: Reader & { unit: DistanceUnit },
  day?: string,
) {
  const { startAt, timezone, durationMin, distanceKm } = activity;
  const start = day
    ? formatStartUnder(day, startAt, timezone, reader)
    : formatStart(startAt, timezone, reader);
  const distanceOf = activity.placeVisibility === 'guests' ? formatRoughDistance : formatDistance;
  const repeats = activity.repeat ? [REPEAT_LABELS[activity.repeat]] : [];
  const when = (from: string) => [from, formatDuration(durationMin), ...repeats].join(' · ');
  return {
    when: when(start),
    /** With its day, for someone who hears the card alone. */
    spokenWhen: when(formatStart(startAt, timezone, reader)),
    distance: distanceKm === undefined ? null : distanceOf(distanceKm, reader.unit),
    spots: spotsInWords(activity, reader),
    warning: activity.hostMeetsRestrictions === false ? HOST_IS_OUTSIDE : null,
  };
}

export type CardWords = ReturnType<typeof cardWords>;
