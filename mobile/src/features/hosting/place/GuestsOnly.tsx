// The switch that keeps an address for guests, and the warning about what stays public.
import { quotesAddress, type DraftPlace } from '@nearby/core';
import { useQuery } from '@tanstack/react-query';
import { Notice, SwitchRow } from '@/components';
import { placeAtQuery } from '@/data/places';
import type { StepProps } from '../useHostingForm';

/** For the card that others will see. The server adds the quarter. */
export function usePublicPlaceName({ placeVisibility, placeName, point }: DraftPlace) {
  const isPrivate = placeVisibility === 'guests';
  const town = useQuery(placeAtQuery(isPrivate ? point : null)).data?.town;
  return isPrivate ? `Near ${town ?? 'the pin'}` : placeName;
}

export function GuestsOnlySwitch({ form: { draft, change } }: StepProps) {
  return (
    <SwitchRow
      title="Address for guests only"
      subtitle="For a home. Others see the area."
      value={draft.placeVisibility === 'guests'}
      onChange={(isOn) =>
        change({ placeVisibility: isOn ? 'guests' : 'public', choseVisibility: true })
      }
    />
  );
}

export function PublicWordsNotice({ form: { draft } }: StepProps) {
  if (draft.placeVisibility !== 'guests') return null;
  return quotesAddress(`${draft.title} ${draft.description}`, draft.address) ? (
    <Notice
      tone="warning"
      message="The title and description are public, and give the address away."
    />
  ) : (
    <Notice
      icon="eye"
      message="The title and description are public. Keep the address out of them."
    />
  );
}
