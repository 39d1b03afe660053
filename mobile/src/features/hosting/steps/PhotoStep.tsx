// The optional photo.
import { FieldError, PhotoField, Text } from '@/components';
import type { StepProps } from '../useHostingForm';

export function PhotoStep({ form: { photo, problems } }: StepProps) {
  return (
    <>
      <PhotoField photo={photo} />
      <FieldError message={problems.photoUrl} />
      <Text variant="caption">
        Optional. Without a photo, the card has its category’s colours. Where a photo was taken is
        never shared.
      </Text>
    </>
  );
}
