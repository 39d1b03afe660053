// A place to choose, with what tells it from its namesakes.
import { afterName, formatDistance, type Place } from '@nearby/core';
import { useReader } from '@/device/clock';
import type { IconName } from '@/theme';
import { Row } from './Row';

const ICONS: Record<Place['kind'], IconName> = {
  town: 'business',
  venue: 'location',
  street: 'trail-sign',
  address: 'home',
};

interface Props {
  place: Pick<Place, 'placeName' | 'address' | 'kind' | 'distanceKm'>;
  icon?: IconName;
  onPress: () => void;
}

export function PlaceRow({
  place: { placeName, address, kind, distanceKm },
  icon,
  onPress,
}: Props) {
  const { unit } = useReader();
  const details = [
    afterName(placeName, address),
    distanceKm !== undefined && formatDistance(distanceKm, unit),
  ].filter(Boolean);
  return (
    <Row
      haptic
      icon={icon ?? ICONS[kind]}
      title={placeName}
      subtitle={details.join(' · ')}
      aria-label={[placeName, ...details].join(', ')}
      trailing={null}
      onPress={onPress}
    />
  );
}
