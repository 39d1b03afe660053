// The pin on a map, so that a wrong one shows before it is published.
import { pinOf } from '@nearby/core';
import { Notice } from '@/components';
import { isMapAvailable, MapPreview } from '@/components/map';
import type { StepProps } from '../useHostingForm';
import { PublicWordsNotice } from './GuestsOnly';

export function PlacePreview({ form }: StepProps) {
  const { category, placeName } = form.draft;
  const pin = pinOf(form.draft);
  return (
    <>
      {pin && isMapAvailable && (
        <MapPreview point={pin} category={category ?? 'other'} label={placeName || 'the pin'} />
      )}
      <LookUpFailure form={form} />
      <PublicWordsNotice form={form} />
    </>
  );
}

export function LookUpFailure({ form: { lookUp } }: StepProps) {
  if (!lookUp.failure) return null;
  const action = { label: 'Try again', onPress: lookUp.retry };
  return (
    <Notice
      tone="danger"
      title="The pin has no address yet"
      message={lookUp.failure}
      action={action}
    />
  );
}
