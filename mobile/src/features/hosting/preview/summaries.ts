// Each step's answer in words, for the rows of the preview.
import {
  CATEGORY_LABELS,
  describeRestrictions,
  formatDuration,
  formatStart,
  REPEAT_LABELS,
  type ActivityDraft,
  type Reader,
  type ResolvedStart,
} from '@nearby/core';
import { categoryLooks, type IconName } from '@/theme';
import type { StepName } from '../stepOrder';
import { describeSpots } from '../steps/SpotsStep';

export interface Summary {
  step: StepName;
  label: string;
  icon: IconName;
  answer: string;
  detail?: string;
}

export function summarise(
  draft: ActivityDraft,
  { startAt, timezone, choices }: ResolvedStart,
  reader: Reader,
): Summary[] {
  const category = draft.category ?? 'other';
  const isPrivate = draft.placeVisibility === 'guests';
  const spots = draft.spots ?? 0;
  const occurrence =
    choices.length === 0
      ? ''
      : `, ${startAt === choices[0] ? 'before' : 'after'} the clocks go back`;
  const repeats = draft.repeat ? [REPEAT_LABELS[draft.repeat]] : [];
  return [
    {
      step: 'category',
      label: 'Category',
      icon: categoryLooks[category].icon,
      answer: CATEGORY_LABELS[category],
    },
    {
      step: 'about',
      label: 'Title and description',
      icon: 'document-text',
      answer: draft.title,
      detail: draft.description || 'No description',
    },
    {
      step: 'time',
      label: 'Time',
      icon: 'calendar',
      answer: startAt ? formatStart(startAt, timezone, reader) + occurrence : 'When is it?',
      detail: [`Lasts ${formatDuration(draft.durationMin ?? 0)}`, ...repeats].join(' · '),
    },
    {
      step: 'place',
      label: 'Place',
      icon: isPrivate ? 'lock-closed' : 'location',
      answer: draft.placeName || (draft.point ? 'At the pin' : 'Where do you meet?'),
      detail: [draft.address, isPrivate && 'For guests only'].filter(Boolean).join(' · '),
    },
    {
      step: 'spots',
      label: 'Spots',
      icon: 'people',
      answer: `${spots} spots`,
      detail: describeSpots(spots) + (draft.approval ? ' · You approve each guest' : ''),
    },
    {
      step: 'restrictions',
      label: 'Who can join',
      icon: 'options',
      answer: describeRestrictions(draft),
    },
    {
      step: 'photo',
      label: 'Photo',
      icon: 'image',
      answer: draft.photoUrl ? 'Your photo' : 'No photo',
    },
  ];
}
